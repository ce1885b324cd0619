import { HOUR } from '../../domain/time';
import { sendVisitReminders } from '../../functions/src/services/messaging/visits';
import { refusalOf, testBackend } from '../support/backend';
import { createThread } from '../support/backendThreads';

const backend = testBackend();
const { call, clock, push } = backend;

async function createAcceptedVisit() {
  const thread = await createThread(backend);
  await thread.sendMessage(thread.buyer);
  const startsAt = clock.now() + 5 * HOUR;
  const sendCommand = (action, user) =>
    call('updateVisit', { threadId: thread.threadId, action, startsAt }, user);
  await sendCommand('propose', thread.buyer);
  await sendCommand('accept', thread.seller);
  return { ...thread, sendCommand };
}

async function countRemindersAfter(delay, { buyer, seller }) {
  clock.advance(delay);
  await sendVisitReminders(backend);
  return [buyer, seller].map(
    user => push.getMessages(user).filter(({ title }) => title.includes('coming up')).length,
  );
}

test('both parties are reminded once, two hours before', async () => {
  const visit = await createAcceptedVisit();
  expect(await countRemindersAfter(2 * HOUR, visit)).toEqual([0, 0]);
  expect(await countRemindersAfter(HOUR, visit)).toEqual([1, 1]);
  expect(await countRemindersAfter(HOUR, visit)).toEqual([1, 1]);
});

test.each([
  [
    'the listing is withdrawn',
    ({ listingId, seller }) => call('withdrawListing', { listingId, reason: 'sold' }, seller),
  ],
  ['the visit is cancelled', visit => visit.sendCommand('cancel', visit.buyer)],
  [
    'a party deletes their account',
    visit => call('deleteAccount', { confirmation: 'DELETE' }, visit.buyer),
  ],
])('nobody is reminded once %s', async (_, endVisit) => {
  const visit = await createAcceptedVisit();
  await endVisit(visit);
  expect(await countRemindersAfter(4 * HOUR, visit)).toEqual([0, 0]);
});

test('a blocked user cannot propose a visit', async () => {
  const { buyer, seller, sendCommand } = await createAcceptedVisit();
  await backend.collections.getBlocks(seller.id).doc(buyer.id).set({ blockedId: buyer.id });
  expect(await refusalOf(sendCommand('propose', buyer))).toEqual({ code: 'blocked' });
});
