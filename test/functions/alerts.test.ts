import fc from 'fast-check';
import { PROPERTY_TYPES } from '../../domain/listing/details';
import { buildMatchingSearchesQuery } from '../../domain/queries/alertQueries';
import { NO_FILTERS } from '../../domain/search/filters';
import { createSavedSearch } from '../../domain/search/savedSearch';
import { searchPage } from '../../domain/search/searchPage';
import { readEntities } from '../../functions/src/helpers/buildQuery';
import { sendAlerts } from '../../functions/src/services/sendAlerts';
import { testBackend } from '../support/backend';
import { listingSteps } from '../support/backendListings';

const backend = testBackend();
const { addUser, addReviewer, call, db, push, read, readAll } = backend;
const { liveListing, decide } = listingSteps(backend);

const saveSearch = (user, id, filters, change = {}) =>
  db
    .doc(`users/${user.id}/savedSearches/${id}`)
    .set({ ...createSavedSearch(user.id, id, { ...NO_FILTERS, ...filters }), ...change });

async function deliverEvents({ input }) {
  for (const event of await readAll('listingEvents', { listingId: input.listingId }))
    await sendAlerts(backend, event);
}

async function approvePrice({ input, seller }, price) {
  await call('submitListing', { ...input, details: { ...input.details, price } }, seller);
  await decide(await addReviewer(), input, { revision: 2 });
}

test('two matching searches, a repeated event and a re-approval give one push', async () => {
  const user = await addUser();
  await saveSearch(user, '0', { localities: ['Kondapur'] });
  await saveSearch(user, '1', { bhk: [2] });
  const listing = await liveListing();
  await deliverEvents(listing);
  await approvePrice(listing, 59_00_000);
  await deliverEvents(listing);
  expect(push.getMessages(user)).toHaveLength(1);
});

test('a muted search gives no push', async () => {
  const user = await addUser();
  await saveSearch(user, '0', {}, { isMuted: true });
  await deliverEvents(await liveListing());
  expect(push.getMessages(user)).toEqual([]);
});

test.each([
  [55_00_000, 1],
  [65_00_000, 0],
])('a shortlisted ₹60 lakh listing approved at %i gives %i pushes', async (price, expected) => {
  const [user, listing] = [await addUser(), await liveListing()];
  const { listingId } = listing.input;
  await db.doc(`users/${user.id}/shortlist/${listingId}`).set({ userId: user.id, listingId });
  await approvePrice(listing, price);
  await deliverEvents(listing);
  expect(push.getMessages(user)).toHaveLength(expected);
});

test('a saved search matches a listing exactly when the same search finds it', async () => {
  const [user, listing] = [await addUser(), await (await liveListing()).stored()];
  const price = fc.constantFrom(null, null, 59_99_999, 60_00_000, 60_00_001);
  const anyFilters = fc.record({
    types: fc.subarray([...PROPERTY_TYPES]),
    localities: fc.subarray(['Kondapur', 'Uppal']),
    bhk: fc.subarray([2, 3]),
    minPrice: price,
    maxPrice: price,
  });
  await fc.assert(
    fc.asyncProperty(anyFilters, async filters => {
      await saveSearch(user, '0', filters);
      const searches = await readEntities(backend, buildMatchingSearchesQuery(listing));
      const { items } = await searchPage(
        spec => readEntities(backend, spec),
        { filters: { ...NO_FILTERS, ...filters }, sort: 'newest' },
        null,
      );
      expect(searches.some(({ userId }) => userId === user.id)).toBe(
        items.some(({ id }) => id === listing.id),
      );
    }),
    { numRuns: 30 },
  );
});

test.each([
  [
    'withdrawn',
    ({ input, seller }) =>
      call('withdrawListing', { listingId: input.listingId, reason: 'sold' }, seller),
  ],
  ['deleted', ({ input, seller }) => call('deleteListing', { listingId: input.listingId }, seller)],
  [
    'moved to another locality',
    ({ input, seller }) =>
      call('submitListing', { ...input, details: { ...input.details, locality: 'Uppal' } }, seller),
  ],
])('a listing leaves the market rates when it is %s', async (_, changeListing) => {
  const listing = await liveListing();
  const readRate = async () =>
    (await read('marketRates/sale_apartment_Kondapur')).rates[listing.input.listingId];
  expect(await readRate()).toBe(5000);
  await changeListing(listing);
  expect(await readRate()).toBeUndefined();
});
