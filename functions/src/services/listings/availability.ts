import type { Timestamp } from 'firebase-admin/firestore';
import type { CallInput } from '../../../../domain/calls/contract';
import { CONFIRMATION_INTERVAL, LISTING_EXPIRY } from '../../../../domain/listing/lifecycle';
import type { Listing } from '../../../../domain/listing/listing';
import { buildUnconfirmedListingsQuery } from '../../../../domain/queries/maintenanceQueries';
import { Refusal } from '../../../../domain/refusal';
import { createDashboardNotification } from '../../../../domain/wording/notifications';
import { buildQuery, readRows } from '../../helpers/buildQuery';
import { timestampNow, type Context } from '../../helpers/context';
import { processEach } from '../../helpers/processEach';
import type { Member } from '../accounts';
import { notifyUser } from '../notifications';
import { writeWithdrawal } from './writeWithdrawal';

export function confirmAvailability(
  context: Context,
  seller: Member,
  { listingId }: CallInput<'confirmAvailability'>,
): Promise<void> {
  const ref = context.collections.listings.doc(listingId);
  return context.db.runTransaction(async transaction => {
    const listing = (await transaction.get(ref)).data();
    if (listing?.sellerId !== seller.id) throw new Refusal('notFound');
    if (listing.status !== 'live') throw new Refusal('wrongStatus');
    transaction.update(ref, { confirmedAt: timestampNow(context), isConfirmationDue: false });
  });
}

async function remindOrExpire(context: Context, unconfirmed: Listing<Timestamp>): Promise<void> {
  const ref = context.collections.listings.doc(unconfirmed.id);
  const event = await context.db.runTransaction(async transaction => {
    const listing = (await transaction.get(ref)).data();
    if (listing?.status !== 'live' || !listing.confirmedAt.isEqual(unconfirmed.confirmedAt))
      return null;
    if (!listing.isConfirmationDue) {
      transaction.update(ref, { isConfirmationDue: true });
      return 'confirmationDue';
    }
    if (context.ports.now() - listing.confirmedAt.toMillis() < LISTING_EXPIRY) return null;
    writeWithdrawal(context, transaction, listing, { withdrawReason: 'expired' });
    return 'expired';
  });
  if (event)
    await notifyUser(
      context,
      unconfirmed.sellerId,
      createDashboardNotification(event, unconfirmed),
    );
}

export async function processUnconfirmedListings(context: Context): Promise<void> {
  const spec = buildUnconfirmedListingsQuery(context.ports.now() - CONFIRMATION_INTERVAL);
  await processEach(await readRows(buildQuery<Listing<Timestamp>>(context, spec)), listing =>
    remindOrExpire(context, listing),
  );
}
