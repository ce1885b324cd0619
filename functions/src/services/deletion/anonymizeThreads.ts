import { maskPhoneNumbers } from '../../../../domain/contactDetails';
import { createPreview } from '../../../../domain/messaging/message';
import { getParty } from '../../../../domain/messaging/thread';
import { readRows } from '../../helpers/buildQuery';
import type { Context } from '../../helpers/context';
import { processEach } from '../../helpers/processEach';
import { deleteMatching, writeInBatches } from '../../helpers/writeInBatches';

async function anonymizeThread(context: Context, threadId: string, userId: string): Promise<void> {
  const threadRef = context.collections.threads.doc(threadId);
  const messages = context.collections.getMessages(threadId);
  const sentMessages = await readRows(messages.where('senderId', '==', userId));
  const unmasked = sentMessages.filter(({ text }) => maskPhoneNumbers(text) !== text);
  await writeInBatches(context, unmasked, (batch, { id, text }) =>
    batch.update(messages.doc(id), { text: maskPhoneNumbers(text) }),
  );

  const hasReader = await context.db.runTransaction(async transaction => {
    const thread = (await transaction.get(threadRef)).data();
    if (!thread) return false;
    const visibleTo = thread.visibleTo.filter(id => id !== userId);
    // Rebuilt from the message, because the preview may end in the middle of a number.
    const previewed = sentMessages.find(({ sentAt }) => thread.lastMessageAt?.isEqual(sentAt));
    transaction.update(threadRef, {
      [`names.${getParty(thread, userId)}`]: null,
      visibleTo,
      visit: null,
      visitReminderAt: null,
      ...(previewed && { 'lastMessage.text': createPreview(maskPhoneNumbers(previewed.text)) }),
    });
    return visibleTo.length > 0;
  });
  if (hasReader) return;
  await deleteMatching(context, messages);
  await threadRef.delete();
}

export async function anonymizeThreads(context: Context, userId: string): Promise<void> {
  const { threads } = context.collections;
  const results = await Promise.all(
    ['buyerId', 'sellerId'].map(field => readRows(threads.where(field, '==', userId))),
  );
  await processEach(results.flat(), ({ id }) => anonymizeThread(context, id, userId));
}
