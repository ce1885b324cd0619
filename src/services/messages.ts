import { serverTimestamp } from 'firebase/firestore';
import type { Message } from '../../domain/messaging/message';
import { readDocument, writeDocuments } from './documents';
import type { Firebase } from './firebase';
import { factsOf } from './refusals';

export type NewMessage = Omit<Message, 'sentAt' | 'readAt' | 'isProcessed'>;

/** Safe to repeat with the same `id`. */
export async function writeMessage(
  firebase: Firebase,
  { id, threadId, senderId, recipientId, text }: NewMessage,
): Promise<void> {
  const path = `threads/${threadId}/messages/${id}`;
  const message = {
    id,
    threadId,
    senderId,
    recipientId,
    text,
    sentAt: serverTimestamp(),
    readAt: null,
  };
  try {
    await writeDocuments(firebase, { [path]: message });
  } catch (error) {
    // The rules deny a second write, so a denial may mean that an earlier attempt arrived.
    const wasStored = factsOf(error).code === 'forbidden' && (await readDocument(firebase, path));
    if (!wasStored) throw error;
  }
}
