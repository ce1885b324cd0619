import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import type { CallInput } from '../../../../domain/calls/contract';
import { lastWeek, VIEW_WINDOW } from '../../../../domain/listing/views';
import { indianDay } from '../../../../domain/time';
import type { Context } from '../../helpers/context';
import type { Member } from '../accounts';

export async function countView(
  { db, collections, ports }: Context,
  { id: userId }: Member,
  { listingId }: CallInput<'countView'>,
): Promise<void> {
  // Read outside the transaction, or every viewer of one listing would wait for the others.
  const ref = collections.listings.doc(listingId);
  const listing = (await ref.get()).data();
  if (listing?.status !== 'live' || listing.sellerId === userId) return;

  const now = ports.now();
  const [firstKept = ''] = lastWeek(now);
  const outdated = Object.keys(listing.dailyViews).filter(day => day < firstKept);
  const marker = collections.viewMarkers.doc(`${userId}.${listingId}`);
  await db.runTransaction(async transaction => {
    const counted = (await transaction.get(marker)).data();
    if (counted && counted.expiresAt.toMillis() > now) return;
    transaction.set(marker, { userId, expiresAt: Timestamp.fromMillis(now + VIEW_WINDOW) });
    transaction.update(ref, {
      viewCount: FieldValue.increment(1),
      [`dailyViews.${indianDay(now)}`]: FieldValue.increment(1),
      ...Object.fromEntries(outdated.map(day => [`dailyViews.${day}`, FieldValue.delete()])),
    });
  });
}
