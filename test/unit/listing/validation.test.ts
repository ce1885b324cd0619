import fc from 'fast-check';
import { ValidationError } from 'yup';
import {
  DETAIL_FIELDS,
  detailsSchema,
  MODES,
  PROPERTY_TYPES,
} from '../../../domain/listing/details';
import { deriveFields } from '../../../domain/listing/listing';
import { papersMissing, submissionSchema } from '../../../domain/listing/submission';
import { localityByName } from '../../../domain/localities/localities';
import { retyped } from '../../support/typedText';
import { FLAT, LAUNCH, paper, photo, PLOT, RENTAL, SUBMISSION, video } from './examples';

const STRICT = { strict: true };

/** The first problem of each field. Any other kind of error fails the test. */
function problemsOf(schema, value, options = {}) {
  try {
    schema.validateSync(value, { abortEarly: false, ...options });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]).reverse());
  }
}

describe('a form, which casts', () => {
  test('reads figures however they are typed', () => {
    const typed = fc.record({
      price: retyped('₹ 60 lakh'),
      areaSqft: retyped('1,200 sq ft'),
      bhk: retyped('2'),
    });
    fc.assert(
      fc.property(typed, figures => {
        expect(detailsSchema.validateSync({ ...FLAT, ...figures })).toEqual(FLAT);
      }),
    );
  });

  test('produces what the server takes, whatever was typed before the type changed', () => {
    const everything = {
      ...LAUNCH,
      reraId: 'p999 0000 0001',
      title: ' Corner flat ',
      deposit: '60k',
      furnishing: 'semi',
      areaBasis: 'carpet',
      floor: '3rd',
      ageYears: '4',
      parking: '1',
    };
    const shapes = fc.record({
      type: fc.constantFrom(...PROPERTY_TYPES),
      mode: fc.constantFrom(...MODES),
      isNewLaunch: fc.boolean(),
    });
    fc.assert(
      fc.property(shapes, shape => {
        const cast = detailsSchema.validateSync({ ...everything, ...shape });
        expect(problemsOf(detailsSchema, cast, STRICT)).toEqual({});
        expect(detailsSchema.validateSync(cast)).toEqual(cast);
      }),
    );
  });

  test.each([
    ['areaSqft', '49', 'areaRange', FLAT],
    ['areaSqft', '10,00,001', 'areaRange', FLAT],
    ['areaSqft', '2 bigha', 'areaRegionalUnit', FLAT],
    ['price', '', 'required', FLAT],
    ['price', '1.5', 'priceNeedsUnit', FLAT],
    ['price', 0, 'priceRange', FLAT],
    ['bhk', null, 'choose', FLAT],
    ['floor', '2.5', 'notWholeNumber', FLAT],
    ['locality', 'Whitefield, Bengaluru', 'unknownLocality', FLAT],
    ['pin', { lat: 12.97, lng: 77.59 }, 'pinFarFromLocality', FLAT],
    ['title', '  ', 'required', FLAT],
    ['description', 'Call 90000 00002', 'hasPhoneNumber', FLAT],
    ['furnishing', null, 'choose', RENTAL],
    ['reraId', '', 'required', LAUNCH],
    ['reraId', 'A99900000001', 'reraIsAgentNumber', LAUNCH],
    ['possessionDate', '2029-02-30', 'dateUnreadable', LAUNCH],
    ['configurations', [], 'choose', LAUNCH],
  ])('%s of %j is %s', (field, value, problem, listing) => {
    expect(problemsOf(detailsSchema, { ...listing, [field]: value })).toEqual({ [field]: problem });
  });
});

describe('the server, which does not cast', () => {
  test.each([FLAT, RENTAL, LAUNCH, { ...PLOT, areaSqft: 50 }, { ...PLOT, areaSqft: 10_00_000 }])(
    'takes a clean $type for $mode of $areaSqft sq ft',
    details => {
      expect(problemsOf(submissionSchema, { ...SUBMISSION, details }, STRICT)).toEqual({});
    },
  );

  test.each([
    ['price', '6000000', FLAT],
    ['title', ' Corner flat ', FLAT],
    ['reraId', 'p99900000001', FLAT],
    ['facing', undefined, FLAT],
    ['deposit', 50_000, FLAT],
    ['bhk', 2, PLOT],
    ['reraId', 'P99900000001', RENTAL],
    ['floor', 3, LAUNCH],
  ])('refuses %s of %j', (field, value, listing) => {
    const problems = problemsOf(detailsSchema, { ...listing, [field]: value }, STRICT);
    expect(Object.keys(problems)).toEqual([field]);
  });

  test('refuses a field of its own', () => {
    expect(detailsSchema.isValidSync({ ...FLAT, viewCount: 9 }, STRICT)).toBe(false);
  });

  test('answers any JSON in any field with a verdict, never a crash', () => {
    const values = fc.oneof(fc.constantFrom(undefined, null, [null], {}, 7), fc.jsonValue());
    fc.assert(
      fc.property(values, value => {
        const submissions = [
          ...DETAIL_FIELDS.map(field => ({ details: { ...LAUNCH, [field]: value } })),
          ...Object.keys(SUBMISSION).map(part => ({ [part]: value })),
        ];
        for (const change of submissions) {
          const check = () => problemsOf(submissionSchema, { ...SUBMISSION, ...change }, STRICT);
          expect(check).not.toThrow();
        }
      }),
      { numRuns: 40 },
    );
  });

  const many = (count, make) => Array.from({ length: count }, (_, at) => make(`${make.name}${at}`));
  test.each([
    ['the most of each', { media: [...many(30, photo), ...many(3, video)] }, {}],
    ['no photo', { media: many(1, video) }, { media: 'photoCount' }],
    ['31 photos', { media: many(31, photo) }, { media: 'photoCount' }],
    ['4 videos', { media: [photo('a'), ...many(4, video)] }, { media: 'videoCount' }],
    ['one photo twice', { media: [photo('a'), photo('a')] }, { media: 'fileRepeated' }],
    ['20 papers', { papers: many(20, paper) }, {}],
    ['21 papers', { papers: many(21, paper) }, { papers: 'paperCount' }],
  ])('counts files: %s', (_, files, problems) => {
    expect(problemsOf(submissionSchema, { ...SUBMISSION, ...files }, STRICT)).toEqual(problems);
  });
});

test.each([
  ['owner', ['taxReceipt'], FLAT, [['saleDeed']]],
  ['owner', ['taxReceipt'], RENTAL, []],
  ['agent', ['saleDeed'], FLAT, [['ownerAuthority']]],
  ['builder', ['developmentAgreement'], LAUNCH, [['reraCertificate']]],
])('the papers that an %s with %j still needs', (sellerKind, kinds, listing, missing) => {
  const papers = kinds.map(kind => ({ kind }));
  expect(papersMissing(listing, sellerKind, papers)).toEqual(missing);
});

test('the price per square foot and the position follow from the details', () => {
  const pin = { lat: 17.45, lng: 78.36 };
  expect(deriveFields({ ...FLAT, pin })).toMatchObject({ ...pin, pricePerSqft: 5000 });
  const { lat, lng } = localityByName(FLAT.locality);
  expect(deriveFields(FLAT)).toMatchObject({ lat, lng });
});
