import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import type { CallInput } from '../../../../domain/calls/contract';
import type { SellerListing } from '../../../../domain/listing/listing';
import { buildDeletedListingsQuery } from '../../../../domain/queries/maintenanceQueries';
import { Refusal } from '../../../../domain/refusal';
import { buildQuery } from '../../helpers/buildQuery';
import { timestampNow, type Context } from '../../helpers/context';
import { processEach } from '../../helpers/processEach';
import type { Member } from '../accounts';
import { dropFiles, removeDroppedFiles } from '../attachments';
import { deleteParts, readParts } from './listingParts';
import { writeWithdrawal } from './writeWithdrawal';

/** An id is never used again, or a new listing would inherit the old one's threads and reports. */
export async function wasDeleted(
  { collections }: Context,
  transaction: Transaction,
  listingId: string,
  stored: SellerListing<Timestamp> | undefined,
): Promise<boolean> {
  if (stored && stored.status !== 'draft') return stored.deletedAt !== null;
  return (await transaction.get(collections.retiredListings.doc(listingId))).exists;
}

/** Removes a listing with its parts and their files, unless a paid report is waiting on it. */
export async function purgeListing(context: Context, listingId: string): Promise<void> {
  const { listings, retiredListings, reportOrders, titleFindings, fingerprints, lastReviews } =
    context.collections;
  const ref = listings.doc(listingId);
  // No order can be added after this check, because the listing is no longer live.
  if (!(await reportOrders.where('listingId', '==', listingId).limit(1).get()).empty) return;

  const sellerId = await context.db.runTransaction(async transaction => {
    const listing = (await transaction.get(ref)).data();
    if (!listing?.deletedAt) return undefined;
    const parts = await readParts(context, transaction, listingId);
    const paths = [
      ...parts.media.flatMap(item => [item.storagePath, item.thumbPath ?? []].flat()),
      ...parts.papers.map(paper => paper.storagePath),
    ];
    await dropFiles(context, transaction, {
      holder: ref.path,
      uploaderId: listing.sellerId,
      paths,
    });
    deleteParts(context, transaction, listingId, parts);
    transaction.delete(ref);
    for (const records of [titleFindings, fingerprints, lastReviews])
      transaction.delete(records.doc(listingId));
    if (listing.status !== 'draft') transaction.set(retiredListings.doc(listingId), {});
    return listing.sellerId;
  });
  if (sellerId) await removeDroppedFiles(context, sellerId);
}

export async function deleteListing(
  context: Context,
  seller: Member,
  { listingId }: CallInput<'deleteListing'>,
): Promise<void> {
  const ref = context.collections.listings.doc(listingId);
  await context.db.runTransaction(async transaction => {
    const listing = (await transaction.get(ref)).data();
    if (listing && listing.sellerId !== seller.id) throw new Refusal('forbidden');
    if (listing?.status === 'draft') transaction.update(ref, { deletedAt: timestampNow(context) });
    else if (listing)
      writeWithdrawal(context, transaction, listing, { deletedAt: timestampNow(context) });
  });
  await purgeListing(context, listingId);
}

export async function purgeDeletedListings(context: Context): Promise<void> {
  const { docs } = await buildQuery(context, buildDeletedListingsQuery()).select().get();
  await processEach(docs, ({ id }) => purgeListing(context, id), 1);
}
