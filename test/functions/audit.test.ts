import { runAudit } from '../../functions/src/ops/audit/runAudit';
import { testBackend } from '../support/backend';
import { purchaseReport } from '../support/backendReports';
import { createThread } from '../support/backendThreads';

const backend = testBackend();
const { db } = backend;

let paths;

beforeAll(async () => {
  const { threadId, listingId, buyer, sendMessage } = await createThread(backend);
  await sendMessage(buyer);
  await backend.call('countView', { listingId }, buyer);
  const { id } = await purchaseReport(backend, buyer, listingId);
  const duplicate = await purchaseReport(backend, buyer, listingId);
  paths = {
    listing: `listings/${listingId}`,
    verification: `verifications/${listingId}_1`,
    thread: `threads/${threadId}`,
    payment: `payments/${id}`,
    order: `reportOrders/${id}`,
    file: `purchases/${id}/files/pdf`,
    duplicate: `purchases/${duplicate.id}`,
  };
});

test('consistent data passes', async () => {
  expect(await runAudit(backend)).toBe('The audit found no problems.');
});

test.each([
  ['has viewCount 9', 'listing', { viewCount: 9 }],
  ['has viewCount 0', 'listing', { viewCount: 0 }],
  ['no passing check of revision 2', 'listing', { revision: 2 }],
  ['no passing check of revision 1', 'verification', { ownershipStatus: 'fail' }],
  ['has enquiryCount 2 and 1 threads', 'listing', { enquiryCount: 2 }],
  ['matches no live listing', 'listing', { status: 'withdrawn' }],
  ['has unreadCounts.seller 0 and 1 unread', 'thread', { unreadCounts: { seller: 0 } }],
  ['has no report, order or refund', 'order', null],
  ['has an open order and a refund', 'payment', { refundedAt: new Date() }],
  ['has a report and an open order', 'file', { base64: '' }],
  ['has no payment', 'payment', null],
  ['repeats another purchase', 'duplicate', { state: 'paid' }],
])('finds "%s" after the %s is corrupted', async (expected, documentName, change) => {
  const ref = db.doc(paths[documentName]);
  const original = (await ref.get()).data();
  await (change ? ref.set(change, { merge: true }) : ref.delete());
  const output = await runAudit(backend).catch(error => error.message);
  await (original ? ref.set(original) : ref.delete());
  expect(output).toContain(expected);
});
