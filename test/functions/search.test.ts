import fc from 'fast-check';
import { closeSeedContext } from '../../dev/seed/plant/context';
import { inventLightListings, plantLightListings } from '../../dev/seed/plant/plantLightListings';
import { MODES, PROPERTY_TYPES } from '../../domain/listing/details';
import { BHK_BANDS, NO_FILTERS } from '../../domain/search/filters';
import { searchPage } from '../../domain/search/searchPage';
import { cursorAt, SORT_ORDERS } from '../../domain/search/sortOrders';
import { readQuery } from '../../src/services/documents';
import { newClient } from '../support/client';
import { emptyDatabase } from '../support/stack';

const PLACES = ['Kondapur', 'Gachibowli', 'Miyapur', 'Uppal'];
const PRICES = [25_000, 40_00_000, 60_00_000, 1_20_00_000];

// Few places, prices and times, so that pages end in the middle of ties.
const catalogue = inventLightListings(240).map(({ id, details }, index) => ({
  id,
  details: {
    ...details,
    pin: null,
    locality: PLACES[index % 4],
    price: PRICES[Math.floor(index / 7) % 4],
  },
}));
let client;

beforeAll(async () => {
  await emptyDatabase();
  client = await newClient();
  const options = { seller: client.account, newestAt: Date.UTC(2030, 0, 1) };
  await plantLightListings(catalogue.slice(0, 120), options);
  await plantLightListings(catalogue.slice(120), options);
});
afterAll(() => Promise.all([client.close(), closeSeedContext()]));

async function everyPage(search) {
  const found = [];
  for (let hasMore = true; hasMore;) {
    const after = found.length > 0 ? cursorAt(found.at(-1)) : null;
    const page = await searchPage(spec => readQuery(client.firebase, spec), search, after);
    found.push(...page.items);
    hasMore = page.hasMore;
  }
  return found;
}

const allows = (chosen, value) => chosen.length === 0 || chosen.includes(value);
const meets = (filters, { mode, type, locality, bhk, price, isNewLaunch }) =>
  mode === filters.mode &&
  allows(filters.types, type) &&
  allows(filters.localities, locality) &&
  allows(filters.bhk, Math.min(bhk, 5)) &&
  price >= (filters.minPrice ?? 0) &&
  price <= (filters.maxPrice ?? Infinity) &&
  (isNewLaunch || !filters.launchesOnly);

const RANKS = {
  newest: listing => -listing.publishedAt,
  priceLow: listing => listing.price,
  priceHigh: listing => -listing.price,
  rateLow: listing => listing.pricePerSqft,
};

test('paged results equal a brute-force filter, in order, with no repeats or gaps', async () => {
  const anySearch = fc.record({
    sort: fc.constantFrom(...SORT_ORDERS),
    filters: fc.record({
      mode: fc.constantFrom(...MODES),
      types: fc.subarray([...PROPERTY_TYPES]),
      localities: fc.subarray(PLACES),
      bhk: fc.subarray(BHK_BANDS),
      minPrice: fc.constantFrom(null, PRICES[0], PRICES[1]),
      maxPrice: fc.constantFrom(null, PRICES[2], PRICES[3]),
      launchesOnly: fc.constantFrom(false, false, false, true),
    }),
  });
  const sixtyDisjunctions = {
    ...NO_FILTERS,
    types: PROPERTY_TYPES.slice(0, 3),
    localities: PLACES,
    bhk: BHK_BANDS,
  };
  let longest = 0;
  await fc.assert(
    fc.asyncProperty(anySearch, async search => {
      const found = await everyPage(search);
      const expected = catalogue.filter(({ details }) => meets(search.filters, details));
      expect(found.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
      const ranks = found.map(RANKS[search.sort]);
      expect(ranks).toEqual(ranks.toSorted((a, b) => a - b));
      longest = Math.max(longest, found.length);
    }),
    { numRuns: 40, examples: SORT_ORDERS.map(sort => [{ sort, filters: sixtyDisjunctions }]) },
  );
  expect(longest).toBeGreaterThan(60);
});
