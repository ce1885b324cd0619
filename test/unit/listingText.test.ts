import { inventLightListings } from '../../dev/seed/plant/plantLightListings';
import { MAX_DRAFT_NOTES_LENGTH } from '../../domain/advisor/listingDraft';
import { LANGUAGES } from '../../domain/language';
import { DETAIL_FIELDS, detailsSchema } from '../../domain/listing/details';
import { composeListingText } from '../../domain/wording/listingText';

const FACTS = {
  ...Object.fromEntries(DETAIL_FIELDS.map(field => [field, null])),
  type: 'apartment',
  mode: 'sale',
  locality: 'Kondapur',
  address: 'Botanical Garden Road',
  areaSqft: 1200,
  price: 60_00_000,
  bhk: 2,
};

test('a draft states the given facts and notes, and nothing else', () => {
  expect(
    composeListingText(
      { ...FACTS, facing: 'east', floor: 0, parking: 0 },
      '- near the metro\n\nnew paint!',
      'en',
    ),
  ).toEqual({
    title: 'East-facing 2 BHK apartment for sale in Kondapur',
    description:
      'This 2 BHK apartment is for sale at Botanical Garden Road, Kondapur. It measures 1,200 sq ft and faces east. It is on the ground floor.\n\nNear the metro. New paint!',
  });
});

test.each(LANGUAGES)('every draft in %s can be submitted as it is', lang => {
  for (const { details } of inventLightListings(200)) {
    const draft = composeListingText(details, 'x'.repeat(MAX_DRAFT_NOTES_LENGTH), lang);
    expect(detailsSchema.isValidSync({ ...details, ...draft }, { strict: true })).toBe(true);
    expect(draft.title + draft.description).not.toMatch(/null|undefined|false/);
  }
});
