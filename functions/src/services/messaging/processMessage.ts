import { FieldValue, type DocumentData, type Timestamp } from 'firebase-admin/firestore';
import { createPreview, type Message } from '../../../../domain/messaging/message';
import { getParty, type Thread } from '../../../../domain/messaging/thread';
import { createMessageNotification } from '../../../../domain/wording/notifications';
import type { Context } from '../../helpers/context';
import { logFailure } from '../../helpers/failure';
import { readRecipient, sendPush } from '../notifications';

/** Returns the thread as it was before `message`, or null if `message` was already recorded. */
function recordMessage(
  { db, collections }: Context,
  message: Message<Timestamp>,
): Promise<Thread<Timestamp> | null> {
  const threadRef = collections.threads.doc(message.threadId);
  const messageRef = collections.getMessages(message.threadId).doc(message.id);

  return db.runTransaction(async transaction => {
    const [threadDoc, messageDoc] = await transaction.getAll<DocumentData, DocumentData>(
      threadRef,
      messageRef,
    );
    const thread = threadDoc?.data() as Thread<Timestamp> | undefined;
    const stored = messageDoc?.data() as Message<Timestamp> | undefined;
    if (!thread || !stored || stored.isProcessed) return null;

    const { senderId, recipientId, text, sentAt, readAt } = stored;
    const updated = { ...thread, unreadCounts: { ...thread.unreadCounts } };
    if (!readAt) updated.unreadCounts[getParty(thread, recipientId)]++;
    // Triggers arrive in any order.
    if (!thread.lastMessageAt || sentAt > thread.lastMessageAt) {
      updated.lastMessage = { senderId, text: createPreview(text) };
      updated.lastMessageAt = sentAt;
    }
    if (!thread.lastMessage) {
      updated.visibleTo = [thread.buyerId, thread.sellerId];
      const listing = await collections.listings.doc(thread.listingId).get();
      if (listing.get('publishedAt'))
        transaction.update(listing.ref, { enquiryCount: FieldValue.increment(1) });
    }
    transaction.set(threadRef, updated);
    transaction.update(messageRef, { isProcessed: true });
    return thread;
  });
}

/** Updates the thread, counts an enquiry and notifies the recipient. Safe to repeat. */
export async function processMessage(context: Context, message: Message<Timestamp>): Promise<void> {
  const recipient = readRecipient(context, message.recipientId).catch(error =>
    logFailure('recipientReadFailed', error, { userId: message.recipientId }),
  );
  const [thread, loadedRecipient] = await Promise.all([recordMessage(context, message), recipient]);
  if (thread && loadedRecipient) {
    await sendPush(context, loadedRecipient, createMessageNotification(thread, message));
  }
}
