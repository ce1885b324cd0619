import { HOUR } from '../../domain/time';
import { refusalOf, testBackend } from '../support/backend';
import { ALL_CLEAR, listingSteps } from '../support/backendListings';

const backend = testBackend();
const { call, clock, addSeller, addReviewer, read, readAll, timestamp } = backend;
const { submissionBy, decide, pendingListing, liveListing } = listingSteps(backend);

const repriced = input => ({ ...input, details: { ...input.details, price: 66_00_000 } });

let reviewer;
beforeAll(async () => {
  reviewer = await addReviewer();
});

test('approval publishes, records who checked, and may be retried', async () => {
  const { input, stored } = await pendingListing();
  const { listingId } = input;
  const checks = { ...ALL_CLEAR, checkedAt: timestamp() };
  expect(await decide(reviewer, input)).toEqual({ status: 'live' });
  clock.advance(1000);
  expect(await decide(reviewer, input)).toEqual({ status: 'live' });

  expect(await stored()).toMatchObject({ status: 'live', checks, publishedAt: checks.checkedAt });
  expect(await read(`verifications/${listingId}_1`)).toEqual({
    ...checks,
    listingId,
    revision: 1,
    reviewerId: reviewer.id,
  });
  expect(await readAll('auditLog', { subjectId: listingId })).toMatchObject([
    { action: 'listingApproved', actorId: reviewer.id },
  ]);
});

test.each([
  [{ reraStatus: 'fail' }, /^RERA check failed/],
  [{ waterBodyStatus: 'restricted' }, /^Water-body check failed/],
  [{ ownershipStatus: 'fail' }, /^Ownership check failed/],
])('%j rejects, even on Approve', async (failed, reason) => {
  const { input, stored } = await pendingListing();
  expect(await decide(reviewer, input, { checks: { ...ALL_CLEAR, ...failed } })).toEqual({
    status: 'rejected',
  });
  expect(await stored()).toMatchObject({
    status: 'rejected',
    rejectReason: expect.stringMatching(reason),
    publishedAt: null,
  });
});

test('a rejection needs a reason, and a new launch needs RERA', async () => {
  const { input, stored } = await pendingListing({
    isNewLaunch: true,
    reraId: 'P02400001234',
    builderName: 'Stone Homes',
    possessionDate: '2031-06-30',
    configurations: [2, 3],
  });
  const problemWith = async review => (await refusalOf(decide(reviewer, input, review))).problem;
  expect(await problemWith({ verdict: 'reject' })).toBe('reasonNeeded');
  expect(await problemWith({ checks: { ...ALL_CLEAR, reraStatus: 'na' } })).toBe('launchNeedsRera');
  expect((await stored()).status).toBe('pending');
});

test('a decision on a revision that was since edited is stale', async () => {
  const { seller, input } = await pendingListing();
  await call('submitListing', repriced(input), seller);
  expect(await refusalOf(decide(reviewer, input))).toEqual({ code: 'stale' });
});

test('a second approval does not make a listing newer', async () => {
  const { seller, input, stored } = await liveListing();
  const publishedAt = timestamp();
  clock.advance(HOUR);
  await call('submitListing', repriced(input), seller);
  await decide(reviewer, input, { revision: 2 });
  expect(await stored()).toMatchObject({ status: 'live', pricePerSqft: 5500, publishedAt });
});

test('a withdrawn or missing listing cannot be approved', async () => {
  const { seller, input } = await pendingListing();
  await call('withdrawListing', { listingId: input.listingId, reason: 'sold' }, seller);
  expect(await refusalOf(decide(reviewer, input))).toEqual({ code: 'wrongStatus' });
  expect(await refusalOf(decide(reviewer, { listingId: 'missing' }))).toEqual({ code: 'notFound' });
});

test('nobody reviews their own listing', async () => {
  const both = await addSeller({ roles: ['seeker', 'seller', 'reviewer'] });
  const input = submissionBy(both);
  await call('submitListing', input, both);
  expect(await refusalOf(decide(both, input))).toEqual({ code: 'ownCase' });
});

test('of two reviewers at once, one decides', async () => {
  const [{ input, stored }, other] = [await pendingListing(), await addReviewer()];
  const outcomes = await Promise.all([
    refusalOf(decide(reviewer, input)),
    refusalOf(decide(other, input, { verdict: 'reject', note: 'Unreadable deed' })),
  ]);
  expect(outcomes.filter(Boolean)).toEqual([{ code: 'wrongStatus' }]);
  const [winner, status] = outcomes[0] ? [other, 'rejected'] : [reviewer, 'live'];
  expect((await stored()).status).toBe(status);
  expect(await readAll('auditLog', { subjectId: input.listingId })).toMatchObject([
    { actorId: winner.id },
  ]);
});
