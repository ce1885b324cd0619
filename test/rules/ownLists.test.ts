import { serverTimestamp } from 'firebase/firestore';
import { MAX_PRICE, PROPERTY_TYPES } from '../../domain/listing/details';
import { BHK_BANDS, NO_FILTERS } from '../../domain/search/filters';
import { createSavedSearch, MAX_SAVED_SEARCHES } from '../../domain/search/savedSearch';
import { as, isAllowed, write } from './support/database';
import { EARLIER, text } from './support/documents';
import { describeAccess, testFieldValues } from './support/matrix';

const EVERYTHING = ['read', 'list', 'create', 'update', 'delete'];

function describeOwnList(name, path, data, fields) {
  describeAccess(name, { path, data, change: data, allowed: { owner: EVERYTHING } });
  describe(`the fields of ${name}`, () => {
    testFieldValues(change => write(as('owner'), { [path]: { ...data, ...change } }), {
      ...fields,
      stray: { refuses: [1] },
    });
  });
}

describeOwnList(
  'a shortlist entry',
  'users/owner/shortlist/flat',
  { userId: 'owner', listingId: 'flat', addedAt: serverTimestamp() },
  {
    userId: { takes: ['owner'], refuses: ['stranger'] },
    listingId: { refuses: ['villa'] },
    addedAt: { refuses: [EARLIER] },
  },
);

describeOwnList(
  'a block',
  'users/owner/blocks/stranger',
  { blockedId: 'stranger', name: 'Ravi' },
  {
    blockedId: { refuses: ['reviewer'] },
    name: { takes: [text(80)], refuses: [text(81), null] },
  },
);

describeOwnList(
  'a push token',
  'users/owner/pushTokens/abc',
  { token: 'abc', updatedAt: serverTimestamp() },
  {
    token: { takes: [text(500)], refuses: ['', text(501), 7] },
    updatedAt: { refuses: [EARLIER] },
  },
);

const listFilters = changes => changes.map(change => ({ ...NO_FILTERS, ...change }));

describeOwnList(
  'a saved search',
  'users/owner/savedSearches/19',
  createSavedSearch('owner', '19', NO_FILTERS),
  {
    id: { refuses: ['0'] },
    userId: { refuses: ['stranger'] },
    isMuted: { takes: [true], refuses: [1] },
    matchKeys: {
      takes: [Array(150).fill(text(100))],
      refuses: [[text(20_001)], [{ nested: text(20_001) }], 'key'],
    },
    minPrice: { refuses: [null] },
    maxPrice: { refuses: ['1'] },
    filters: {
      takes: listFilters([
        {
          mode: 'rent',
          types: PROPERTY_TYPES,
          localities: ['Kondapur'],
          bhk: BHK_BANDS,
          minPrice: 1,
          maxPrice: MAX_PRICE,
        },
      ]),
      refuses: listFilters([
        { mode: 'lease' },
        { types: ['castle'] },
        { localities: [text(1001)] },
        { localities: [{ nested: text(1001) }] },
        { bhk: [6] },
        { minPrice: -1 },
        { minPrice: MAX_PRICE + 1 },
        { maxPrice: '1' },
        { maxPrice: MAX_PRICE + 1 },
        { launchesOnly: null },
        { stray: 1 },
      ]),
    },
  },
);

test('a user cannot save more searches than the limit', async () => {
  const id = String(MAX_SAVED_SEARCHES);
  expect(
    await isAllowed(
      write(as('owner'), {
        [`users/owner/savedSearches/${id}`]: createSavedSearch('owner', id, NO_FILTERS),
      }),
    ),
  ).toBe(false);
});
