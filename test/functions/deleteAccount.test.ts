import { createAccountToken } from '../../functions/src/helpers/accountToken';
import { writeInBatches } from '../../functions/src/helpers/writeInBatches';
import { resumeDeletions } from '../../functions/src/services/deletion/deleteAccount';
import { refusalOf, testBackend } from '../support/backend';
import { listingSteps } from '../support/backendListings';
import { purchaseReport, submitFindings } from '../support/backendReports';
import { createThread } from '../support/backendThreads';
import { injectCommitFailures } from '../support/injectFailure';

const backend = testBackend();
const { addUser, billing, call, collections, media, read, readAll } = backend;
const { liveListing, pendingListing, decide } = listingSteps(backend);

const requestDeletion = user => call('deleteAccount', { confirmation: 'DELETE' }, user);

/** Commit 0 counts the call and commit 1 sets `deletedAt`. */
async function interruptDeletion(user, firstFailingIndex) {
  const restoreCommits = injectCommitFailures(index => index >= firstFailingIndex);
  await requestDeletion(user);
  restoreCommits();
}

test('the other party keeps the text, with the name gone and phone numbers masked', async () => {
  const { threadId, buyer, sendMessage, readThread } = await createThread(backend);
  await sendMessage(buyer, 'Offer ₹1,20,00,000. Call +91 ౯౮౭౬౫-43210');
  await requestDeletion(buyer);
  const text = 'Offer ₹1,20,00,000. Call ••••••••••';
  expect(await readThread()).toMatchObject({ names: { buyer: null }, lastMessage: { text } });
  expect(await readAll(`threads/${threadId}/messages`)).toMatchObject([{ text }]);
});

test('a thread goes once both parties have', async () => {
  const { threadId, buyer, seller, sendMessage } = await createThread(backend);
  await sendMessage(buyer);
  await requestDeletion(buyer);
  await requestDeletion(seller);
  expect(await readAll(`threads/${threadId}/messages`)).toEqual([]);
});

test('an unfulfilled report is refunded', async () => {
  const [{ input }, buyer] = [await liveListing(), await addUser()];
  const { receipt } = await purchaseReport(backend, buyer, input.listingId);
  await requestDeletion(buyer);
  expect(billing.isRefunded(receipt)).toBe(true);
});

test('a fulfilled purchase keeps only its accounting fields', async () => {
  const [{ input }, buyer] = [await liveListing(), await addUser()];
  const { id, readPurchase } = await purchaseReport(backend, buyer, input.listingId);
  await submitFindings(backend, input.listingId);
  await requestDeletion(buyer);
  const keptFields = Object.entries(await readPurchase())
    .filter(([, value]) => value !== null)
    .map(([field]) => field);
  expect(keptFields.sort()).toEqual(['id', 'paidAt', 'state', 'storeTxnId', 'userId']);
  expect(await read(`purchases/${id}/files/pdf`)).toBeUndefined();
});

test('a file that was uploaded but never submitted is removed', async () => {
  const user = await addUser();
  const path = media.upload(user, 'paper');
  await requestDeletion(user);
  expect(media.has(path)).toBe(false);
});

test('the old token cannot recreate the profile', async () => {
  const user = await addUser();
  await requestDeletion(user);
  const profile = { name: 'Meera', role: 'seeker', lang: 'en', acceptsTerms: true };
  expect(await refusalOf(call('createProfile', profile, user))).toEqual({ code: 'signedOut' });
});

test('the number signs in as a new user even if the Auth user survived', async () => {
  const { id, phone } = await addUser();
  jest.spyOn(backend.auth, 'deleteUser').mockRejectedValueOnce(new Error('HTTP 503'));
  await requestDeletion({ id });
  await call('requestCode', { phone, lang: 'en' });
  await call('verifyCode', { phone, code: backend.sms.codeFor(phone) });
  expect((await backend.auth.getUserByPhoneNumber(phone)).uid).not.toBe(id);
});

test('an interrupted deletion of 500 listings and 10,000 messages finishes by itself', async () => {
  const { threadId, buyer, seller, sendMessage, readListing } = await createThread(backend);
  await sendMessage(buyer);
  const listing = await readListing();
  const messages = collections.getMessages(threadId);
  await writeInBatches(backend, [...Array(500).keys()], (batch, index) =>
    batch.set(collections.listings.doc(`bulk-${index}`), { ...listing, id: `bulk-${index}` }),
  );
  await writeInBatches(backend, [...Array(10_000).keys()], (batch, index) =>
    batch.set(messages.doc(`bulk-${index}`), {
      id: `bulk-${index}`,
      senderId: seller.id,
      text: '9876543210',
      sentAt: listing.createdAt,
    }),
  );

  await interruptDeletion(seller, 3);
  expect(await readAll('listings', { sellerId: seller.id, status: 'live' })).not.toEqual([]);
  await resumeDeletions(backend);

  expect(await readAll('listings', { sellerId: seller.id, status: 'live' })).toEqual([]);
  expect(await readAll(messages.path, { text: '9876543210' })).toEqual([]);
  expect(await read(`users/${seller.id}`)).toBeUndefined();
}, 90_000);

test('a payment that settles after the deletion is refunded', async () => {
  const [{ input }, user] = [await liveListing(), await addUser()];
  const receipt = billing.createPayment(createAccountToken(user.id, input.listingId));
  await requestDeletion(user);
  await call('submitReceipt', { receipt }, await addUser());
  expect(billing.isRefunded(receipt)).toBe(true);
});

test("a reviewer's note on a listing that was deleted earlier is erased", async () => {
  const { seller, input } = await pendingListing();
  await decide(await backend.addReviewer(), input, {
    verdict: 'reject',
    note: 'Meera is not the owner.',
  });
  await call('deleteListing', { listingId: input.listingId }, seller);
  await requestDeletion(seller);
  expect(await readAll('auditLog', { subjectId: input.listingId })).toMatchObject([{ note: '' }]);
});
