import type { Timestamp } from 'firebase-admin/firestore';
import type { Listing, SellerListing } from '../../../../domain/listing/listing';
import { Refusal } from '../../../../domain/refusal';

/** The listing, if `reviewerId` may judge it and `revision` is the one that it is at. */
export function requireReviewable(
  listing: SellerListing<Timestamp> | undefined,
  reviewerId: string,
  revision: number,
): Listing<Timestamp> {
  if (!listing || listing.status === 'draft') throw new Refusal('notFound');
  if (listing.sellerId === reviewerId) throw new Refusal('ownCase');
  if (listing.revision !== revision) throw new Refusal('stale');
  return listing;
}
