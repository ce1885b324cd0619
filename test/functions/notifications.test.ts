import { testBackend } from '../support/backend';
import { listingSteps } from '../support/backendListings';

const backend = testBackend();
const { addReviewer, collections, push, readAll } = backend;
const { pendingListing, decide } = listingSteps(backend);

async function approveListing(profileChange = { lang: 'en' }) {
  const listing = await pendingListing();
  await collections.users.doc(listing.seller.id).update(profileChange);
  await decide(await addReviewer(), listing.input);
  return listing;
}

test("a decision is pushed in the recipient's language, with a link", async () => {
  const { seller, input } = await approveListing({ lang: 'hi' });
  expect(push.getMessages(seller)).toMatchObject([
    { title: 'आपकी लिस्टिंग लाइव है', url: `pakka://listing/${input.listingId}` },
  ]);
});

test('a retried decision is pushed once', async () => {
  const [{ seller, input }, reviewer] = [await pendingListing(), await addReviewer()];
  await decide(reviewer, input);
  await decide(reviewer, input);
  expect(push.getMessages(seller)).toHaveLength(1);
});

test('a muted topic is not pushed', async () => {
  const { seller } = await approveListing({ mutedTopics: ['reviews'] });
  expect(push.getMessages(seller)).toEqual([]);
});

test('a failing push does not fail the decision', async () => {
  jest.spyOn(push, 'send').mockRejectedValue(new Error('HTTP 503'));
  expect((await (await approveListing()).stored()).status).toBe('live');
});

test('an unregistered token is deleted', async () => {
  jest.spyOn(push, 'send').mockResolvedValue('unregistered');
  const { seller } = await approveListing();
  expect(await readAll(`users/${seller.id}/pushTokens`)).toEqual([]);
});

test("a seller's verification is pushed", async () => {
  const user = await backend.addUser();
  const proofs = [{ kind: 'photoId', storagePath: backend.media.upload(user, 'paper') }];
  await backend.call(
    'applyAsSeller',
    { sellerKind: 'owner', name: 'Meera', idKind: 'pan', agentReraId: null, proofs },
    user,
  );
  await backend.call(
    'decideSeller',
    { userId: user.id, revision: 1, verdict: 'verify', reason: '' },
    await addReviewer(),
  );
  expect(push.getMessages(user)).toMatchObject([
    { title: 'You are a verified seller', url: 'pakka://verification' },
  ]);
});
