import { randomUUID } from 'node:crypto';
import { SECOND } from '../../domain/time';
import { processMessage } from '../../functions/src/services/messaging/processMessage';
import { listingSteps } from './backendListings';

/** Stores a message as the app would. The caller decides when and how often its trigger runs. */
export async function storeMessage(backend, { threadId, buyer, seller }, sender, text = 'Hello') {
  backend.clock.advance(SECOND);
  const message = {
    id: randomUUID(),
    threadId,
    senderId: sender.id,
    recipientId: sender === buyer ? seller.id : buyer.id,
    text,
    sentAt: backend.timestamp(),
    readAt: null,
  };
  await backend.collections.getMessages(threadId).doc(message.id).set(message);
  return message;
}

/** A thread with no messages, on a new live listing. */
export async function createThread(backend) {
  const listing = await listingSteps(backend).liveListing();
  const { listingId } = listing.input;
  const buyer = await backend.addUser({ name: 'Ananya' });
  const { threadId } = await backend.call('openThread', { listingId }, buyer);
  const thread = {
    threadId,
    listingId,
    buyer,
    seller: listing.seller,
    readListing: listing.stored,
    readThread: () => backend.read(`threads/${threadId}`),
    sendMessage: async (sender, text?) =>
      processMessage(backend, await storeMessage(backend, thread, sender, text)),
  };
  return thread;
}
