import { refusalOf, testBackend } from '../support/backend';
import { listingSteps } from '../support/backendListings';

const backend = testBackend();
const { addUser, addReviewer, call, readAll } = backend;
const { liveListing } = listingSteps(backend);

async function flagListing(subjectId, reporter) {
  await call('submitFlag', { kind: 'listing', subjectId, reason: 'fraud', note: '' }, reporter);
  return (await readAll('flags', { subjectId }))[0].id;
}

async function flagAndResolve(action, { reporter, reviewer } = {}) {
  const listing = await liveListing();
  const flagId = await flagListing(listing.input.listingId, reporter ?? (await addUser()));
  await call(
    'resolveFlag',
    { flagId, action, reason: 'Checked' },
    reviewer ?? (await addReviewer()),
  );
  return listing;
}

test.each([
  ['dismiss', 'live'],
  ['takeDown', 'rejected'],
  ['revokeSeller', 'withdrawn'],
])('%s closes the flag and leaves the listing %s', async (action, expected) => {
  const { stored, input } = await flagAndResolve(action);
  expect((await stored()).status).toBe(expected);
  expect(await readAll('flags', { subjectId: input.listingId })).toEqual([]);
});

test('a revoked seller cannot relist with the old token', async () => {
  const { seller, input } = await flagAndResolve('revokeSeller');
  expect(await refusalOf(call('relistListing', { listingId: input.listingId }, seller))).toEqual({
    code: 'sellerNotVerified',
  });
});

test('a reviewer cannot resolve their own report', async () => {
  const reviewer = await addReviewer();
  expect(await refusalOf(flagAndResolve('takeDown', { reporter: reviewer, reviewer }))).toEqual({
    code: 'ownCase',
  });
});

test('a listing that was edited after its report is still taken down', async () => {
  const { seller, input, stored } = await liveListing();
  const flagId = await flagListing(input.listingId, await addUser());
  await call('submitListing', { ...input, details: { ...input.details, price: 1_00_000 } }, seller);
  await call('resolveFlag', { flagId, action: 'takeDown', reason: 'Fraud' }, await addReviewer());
  expect((await stored()).status).toBe('rejected');
});
