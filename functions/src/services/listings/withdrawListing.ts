import type { CallInput } from '../../../../domain/calls/contract';
import { statusAfter } from '../../../../domain/listing/lifecycle';
import { Refusal } from '../../../../domain/refusal';
import { timestampNow, type Context } from '../../helpers/context';
import type { Member } from '../accounts';

export function withdrawListing(
  context: Context,
  seller: Member,
  { listingId, reason }: CallInput<'withdrawListing'>,
): Promise<void> {
  const ref = context.collections.listings.doc(listingId);
  return context.db.runTransaction(async transaction => {
    const listing = (await transaction.get(ref)).data();
    if (!listing) throw new Refusal('notFound');
    if (listing.sellerId !== seller.id) throw new Refusal('forbidden');
    if (listing.status === 'withdrawn') return;
    const status = statusAfter(listing.status, 'withdraw');
    if (!status) throw new Refusal('wrongStatus');
    transaction.update(ref, { status, withdrawReason: reason, updatedAt: timestampNow(context) });
  });
}
