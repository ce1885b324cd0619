import type { CallInput } from '../../../../domain/calls/contract';
import { Refusal } from '../../../../domain/refusal';
import type { Context } from '../../helpers/context';
import type { Member } from '../accounts';
import { writeWithdrawal } from './writeWithdrawal';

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
    if (listing.status === 'draft') throw new Refusal('wrongStatus');
    writeWithdrawal(context, transaction, listing, { withdrawReason: reason });
  });
}
