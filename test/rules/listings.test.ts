import { serverTimestamp } from 'firebase/firestore';
import {
  AREA_BASES,
  DETAIL_FIELDS,
  FACINGS,
  FURNISHINGS,
  MAX_AREA_SQFT,
  MAX_BHK,
  MAX_LENGTH,
  MAX_PRICE,
  MODES,
  PROPERTY_TYPES,
} from '../../domain/listing/details';
import { as, isAllowed, seedDocuments, write } from './support/database';
import { draftDocument, EARLIER, mediaDocument, text, without } from './support/documents';
import { describeAccess, list, testFieldValues, update } from './support/matrix';

const PATH = 'listings/flat';
const READ = ['read', 'list'];
const SUBMITTED = ['pending', 'live', 'rejected', 'withdrawn'];

const listing = (status, listedBy, allowed) => ({
  path: PATH,
  data: draftDocument({ status }),
  change: { title: 'Corner flat', status: 'draft', updatedAt: serverTimestamp() },
  listedBy,
  allowed,
});

describeAccess(
  'a draft',
  listing('draft', { sellerId: 'owner' }, { owner: [...READ, 'create', 'update', 'delete'] }),
);

describe('a deleted draft that awaits its purge', () => {
  beforeEach(() => seedDocuments({ [PATH]: draftDocument({ deletedAt: EARLIER }) }));

  test.each([
    ['overwritten', { [PATH]: draftDocument() }],
    ['deleted', { [PATH]: null }],
    ['given new media', { [`${PATH}/media/cover`]: mediaDocument() }],
  ])('cannot be %s by its seller', async (_, documents) => {
    expect(await isAllowed(write(as('owner'), documents))).toBe(false);
  });
});

describeAccess(
  'a live listing',
  listing('live', { status: 'live' }, { stranger: READ, owner: READ, reviewer: READ }),
);

for (const status of ['pending', 'rejected', 'withdrawn']) {
  describeAccess(
    `a ${status} listing`,
    listing(status, { status }, { owner: ['read'], reviewer: READ }),
  );
}

describe('queries', () => {
  test('a seller lists their own listings in every status', async () => {
    for (const status of ['draft', ...SUBMITTED]) {
      await seedDocuments({ [`listings/${status}`]: draftDocument({ status }) });
    }
    expect((await list(as('owner'), 'listings', { sellerId: 'owner' })).size).toBe(5);
  });

  test.each([
    ['stranger', {}],
    ['reviewer', {}],
    ['reviewer', { status: 'draft' }],
  ])('%s may not list by %j', async (actor, filters) => {
    expect(await isAllowed(list(as(actor), 'listings', filters))).toBe(false);
  });
});

const choice = values => ({ takes: [null, ...values], refuses: ['other', 1] });
const words = max => ({ takes: [null, '', 'అ'.repeat(max)], refuses: [text(max + 1), 1, ['x']] });
const count = max => ({ takes: [null, 0, max], refuses: [-1, max + 1, 1.5, '1'] });

const DETAILS = {
  type: choice(PROPERTY_TYPES),
  mode: choice(MODES),
  isNewLaunch: choice([false, true]),
  locality: words(100),
  address: words(MAX_LENGTH.address),
  pin: {
    takes: [null, { lat: 17.44, lng: 78.35 }],
    refuses: [
      'Gachibowli',
      { lat: 17.44 },
      { lat: '17', lng: 78 },
      { lat: 17, lng: null },
      { lat: 91, lng: 78 },
      { lat: -91, lng: 78 },
      { lat: 17, lng: 181 },
      { lat: 17, lng: -181 },
      { lat: 17, lng: 78, note: 'x' },
    ],
  },
  areaSqft: {
    takes: [null, 1076.39, MAX_AREA_SQFT],
    refuses: [-1, MAX_AREA_SQFT + 1, NaN, '1200', true],
  },
  price: count(MAX_PRICE),
  bhk: count(MAX_BHK),
  reraId: words(64),
  builderName: words(MAX_LENGTH.builderName),
  possessionDate: words(10),
  configurations: {
    takes: [null, [], Array.from({ length: MAX_BHK }, (_, index) => index + 1)],
    refuses: ['2', '', {}, { 2: 2 }, ['2'], [0], [MAX_BHK + 1], Array(MAX_BHK + 1).fill(2)],
  },
  deposit: count(MAX_PRICE),
  furnishing: choice(FURNISHINGS),
  areaBasis: choice(AREA_BASES),
  floor: count(99),
  ageYears: count(99),
  parking: count(99),
  facing: choice(FACINGS),
  title: words(MAX_LENGTH.title),
  description: words(MAX_LENGTH.description),
};

const SERVER_ONLY = {
  revision: 1,
  sellerName: 'Srinivas Reddy',
  sellerKind: 'owner',
  media: [],
  checks: { reraStatus: 'pass' },
  rejection: null,
  rejectReason: null,
  withdrawReason: null,
  viewCount: 0,
  enquiryCount: 0,
  submittedAt: serverTimestamp(),
  publishedAt: serverTimestamp(),
  lat: 17.44,
  lng: 78.35,
  pricePerSqft: 5000,
  bhkBand: 2,
};

const FIELDS = {
  ...DETAILS,
  ...Object.fromEntries(
    Object.entries(SERVER_ONLY).map(([field, value]) => [field, { refuses: [value] }]),
  ),
  id: { takes: ['flat'], refuses: ['villa'] },
  sellerId: { takes: ['owner'], refuses: ['stranger'] },
  status: { takes: ['draft'], refuses: SUBMITTED },
  createdAt: { takes: [serverTimestamp()], refuses: [new Date(0), null] },
  updatedAt: { takes: [serverTimestamp()], refuses: [EARLIER, null] },
};

describe('a new draft', () => {
  testFieldValues(async change => {
    await seedDocuments({ [PATH]: null });
    await write(as('owner'), { [PATH]: draftDocument(change) });
  }, FIELDS);

  test.each(Object.keys(draftDocument()))('needs %s', async field => {
    const partial = without(draftDocument(), field);
    expect(await isAllowed(write(as('owner'), { [PATH]: partial }))).toBe(false);
  });

  test('cannot reuse a retired id', async () => {
    await seedDocuments({ 'retiredListings/flat': {} });
    expect(await isAllowed(write(as('owner'), { [PATH]: draftDocument() }))).toBe(false);
  });

  test('has a case above for every detail', () => {
    expect(Object.keys(DETAILS).sort()).toEqual([...DETAIL_FIELDS].sort());
  });
});

describe('an edited draft', () => {
  const saved = draftDocument({ createdAt: EARLIER, updatedAt: EARLIER });

  testFieldValues(async change => {
    await seedDocuments({ [PATH]: saved });
    await update(as('owner'), PATH, { updatedAt: serverTimestamp(), ...change });
  }, FIELDS);

  test('cannot be taken over by a stranger', async () => {
    await seedDocuments({ [PATH]: saved });
    const theirs = draftDocument({ sellerId: 'stranger' });
    expect(await isAllowed(write(as('stranger'), { [PATH]: theirs }))).toBe(false);
  });

  test('stays within the limit on expressions with every field filled', async () => {
    const filled = Object.entries(DETAILS).map(([field, { takes }]) => [field, takes.at(-1)]);
    await seedDocuments({ [PATH]: saved });
    const full = draftDocument({ ...Object.fromEntries(filled), createdAt: EARLIER });
    await expect(write(as('owner'), { [PATH]: full })).resolves.toBeUndefined();
  });
});
