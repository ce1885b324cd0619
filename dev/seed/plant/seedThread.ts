import { Timestamp } from 'firebase-admin/firestore';
import type { Message } from '../../../domain/messaging/message';
import { MINUTE, type Millis } from '../../../domain/time';
import { writeInBatches } from '../../../functions/src/helpers/writeInBatches';
import type { Member } from '../../../functions/src/services/accounts';
import { openThread } from '../../../functions/src/services/messaging/openThread';
import { processMessage } from '../../../functions/src/services/messaging/processMessage';
import { seedContext } from './context';

interface ThreadPlan {
  buyer: Member;
  listingId: string;
  /** Oldest first. The parties alternate, starting with the buyer. */
  texts: string[];
  /** Defaults to the current time. */
  endedAt?: Millis;
}

/** Stores a conversation in which only the last message is unread, and returns its id. */
export async function seedThread({
  buyer,
  listingId,
  texts,
  endedAt,
}: ThreadPlan): Promise<string> {
  const context = seedContext(endedAt);
  const { collections, ports } = context;
  const { threadId } = await openThread(context, buyer, { listingId });
  const sellerId: string = (await collections.threads.doc(threadId).get()).get('sellerId');
  const now = ports.now();

  const messages = texts.map((text, index): Message<Timestamp> => {
    const sentAt = Timestamp.fromMillis(now - (texts.length - index) * MINUTE);
    const [senderId, recipientId] = index % 2 ? [sellerId, buyer.id] : [buyer.id, sellerId];
    const message = { id: `message-${index}`, threadId, senderId, recipientId, text, sentAt };
    return index < texts.length - 1
      ? { ...message, readAt: sentAt, isProcessed: true }
      : { ...message, readAt: null };
  });
  await writeInBatches(context, messages, (batch, message) =>
    batch.set(collections.getMessages(threadId).doc(message.id), message),
  );
  const lastMessage = messages.at(-1);
  if (lastMessage) await processMessage(context, lastMessage);
  return threadId;
}
