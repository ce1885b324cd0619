import { FieldValue, type Timestamp } from 'firebase-admin/firestore';
import { maskPhoneNumbers } from '../../../../domain/contactDetails';
import { createPreview } from '../../../../domain/messaging/message';
import { getCounterpart, getParty, type Thread } from '../../../../domain/messaging/thread';
import { readRows } from '../../helpers/buildQuery';
import type { Context } from '../../helpers/context';
import { processEach } from '../../helpers/processEach';
import { deleteMatching, writeInBatches } from '../../helpers/writeInBatches';

async function anonymizeThread(
  context: Context,
  thread: Thread<Timestamp>,
  userId: string,
): Promise<void> {
  const { collections } = context;
  const threadRef = collections.threads.doc(thread.id);
  if (!thread.lastMessage || getCounterpart(thread, userId).name === null) {
    await deleteMatching(context, collections.getMessages(thread.id));
    await threadRef.delete();
    return;
  }

  const messages = await readRows(
    collections.getMessages(thread.id).where('senderId', '==', userId),
  );
  const unmasked = messages.filter(({ text }) => maskPhoneNumbers(text) !== text);
  await writeInBatches(context, unmasked, (batch, { id, text }) =>
    batch.update(collections.getMessages(thread.id).doc(id), { text: maskPhoneNumbers(text) }),
  );

  // Rebuilt from the message, because the preview may end in the middle of a number.
  const previewed = messages.find(({ sentAt }) => thread.lastMessageAt?.isEqual(sentAt));
  await threadRef.update({
    [`names.${getParty(thread, userId)}`]: null,
    visibleTo: FieldValue.arrayRemove(userId),
    visit: null,
    visitReminderAt: null,
    ...(previewed && { 'lastMessage.text': createPreview(maskPhoneNumbers(previewed.text)) }),
  });
}

export async function anonymizeThreads(context: Context, userId: string): Promise<void> {
  const { threads } = context.collections;
  const results = await Promise.all(
    ['buyerId', 'sellerId'].map(field => readRows(threads.where(field, '==', userId))),
  );
  await processEach(results.flat(), thread => anonymizeThread(context, thread, userId));
}
