import { DAY, HOUR, indianDay, MINUTE } from '../../domain/time';
import { testBackend } from '../support/backend';
import { listingSteps } from '../support/backendListings';

const backend = testBackend();
const { addUser, call, clock } = backend;
const { liveListing, pendingListing } = listingSteps(backend);
const view = ({ input }, user) => call('countView', { listingId: input.listingId }, user);

test('a user counts once in any 24 hours, across midnight too', async () => {
  const [listing, user] = [await liveListing(), await addUser()];
  const counts = [];
  for (const pause of [0, MINUTE, DAY - 2 * MINUTE, MINUTE, HOUR]) {
    clock.advance(pause);
    await view(listing, user);
    counts.push((await listing.stored()).viewCount);
  }
  expect(counts).toEqual([1, 1, 1, 2, 2]);
});

test('the seller never counts, and neither does a listing that is not live', async () => {
  const [live, pending] = [await liveListing(), await pendingListing()];
  await view(live, live.seller);
  await view(pending, live.seller);
  expect([(await live.stored()).viewCount, (await pending.stored()).viewCount]).toEqual([0, 0]);
});

test('fifty viewers at once count fifty, and one viewer twice at once counts one', async () => {
  const listing = await liveListing();
  const viewers = await Promise.all(Array.from({ length: 50 }, () => addUser()));
  await Promise.all([...viewers, viewers[0]].map(viewer => view(listing, viewer)));
  expect(await listing.stored()).toMatchObject({
    viewCount: 50,
    dailyViews: { [indianDay(clock.now())]: 50 },
  });
});

test('days turn at midnight in India, and only the last seven are kept', async () => {
  const listing = await liveListing();
  const viewAfter = async pause => {
    clock.advance(pause);
    await view(listing, await addUser());
    return Object.keys((await listing.stored()).dailyViews).sort();
  };
  const [first] = await viewAfter(18 * HOUR + 29 * MINUTE);
  const [, second] = await viewAfter(MINUTE);
  expect(Date.parse(second) - Date.parse(first)).toBe(DAY);
  expect(await viewAfter(6 * DAY)).toEqual([second, indianDay(clock.now())]);
});
