import type { CallInput, CallResult } from '../../../../domain/calls/contract';
import { MAX_NEW_THREADS_PER_DAY } from '../../../../domain/messaging/message';
import { createListingSnapshot } from '../../../../domain/messaging/thread';
import { Refusal } from '../../../../domain/refusal';
import { DAY } from '../../../../domain/time';
import type { Context } from '../../helpers/context';
import { deriveId } from '../../helpers/deriveId';
import { allowance } from '../../helpers/throttle';
import type { Member } from '../accounts';
import { isEitherBlocked } from './isEitherBlocked';

export async function openThread(
  context: Context,
  buyer: Member,
  { listingId }: CallInput<'openThread'>,
): Promise<CallResult<'openThread'>> {
  const { threads, listings } = context.collections;
  const threadRef = threads.doc(deriveId(listingId, buyer.id));
  const dailyLimit = allowance(context, `${buyer.id}_newThreads`, MAX_NEW_THREADS_PER_DAY, DAY);

  await context.db.runTransaction(async transaction => {
    const existing = (await transaction.get(threadRef)).data();
    if (existing?.lastMessage) return;
    // Read outside the transaction, so that buyers do not lock a popular listing.
    const listing = (await listings.doc(listingId).get()).data();
    if (listing?.status !== 'live') throw new Refusal('listingNotLive');
    if (listing.sellerId === buyer.id) throw new Refusal('ownListing');
    if (existing) return;
    if (await isEitherBlocked(context, buyer.id, listing.sellerId)) throw new Refusal('blocked');
    const usage = (await transaction.get(dailyLimit.ref)).data();
    if (dailyLimit.waitAfter(usage) > 0) throw new Refusal('threadLimit');

    transaction.set(dailyLimit.ref, dailyLimit.oneUse, { merge: true });
    transaction.create(threadRef, {
      id: threadRef.id,
      listingId,
      listing: createListingSnapshot(listing),
      buyerId: buyer.id,
      sellerId: listing.sellerId,
      names: { buyer: buyer.name, seller: listing.sellerName },
      visibleTo: [],
      lastMessage: null,
      lastMessageAt: null,
      unreadCounts: { buyer: 0, seller: 0 },
      visit: null,
      visitReminderAt: null,
    });
  });
  return { threadId: threadRef.id };
}
