import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { Listing } from '../../../../domain/listing/listing';
import { appendApprovedPrice } from '../../../../domain/pricing/priceHistory';
import { DAY } from '../../../../domain/time';
import type { AlertKind } from '../../../../domain/wording/alerts';
import type { Context } from '../../helpers/context';
import { addMarketRate } from './marketRates';

/** Longer than a failed trigger is retried for. */
const EVENT_LIFETIME = 8 * DAY;

function getAlertKind({
  publishedAt,
  priceHistory,
  price,
  mode,
}: Listing<Timestamp>): AlertKind | null {
  if (!publishedAt) return 'published';
  const lastApproved = priceHistory.at(-1);
  return lastApproved?.mode === mode && price < lastApproved.price ? 'priceDropped' : null;
}

/** Writes what follows from approving `listing`, and returns the fields to change on it. */
export function writePublication(
  context: Context,
  transaction: Transaction,
  listing: Listing<Timestamp>,
  now: Timestamp,
): Pick<Listing<Timestamp>, 'publishedAt' | 'priceHistory'> {
  const { id: listingId, revision, price, mode } = listing;
  addMarketRate(context, transaction, listing);
  const kind = getAlertKind(listing);
  if (kind) {
    const id = `${listingId}_${revision}`;
    transaction.set(context.collections.listingEvents.doc(id), {
      id,
      kind,
      listingId,
      expiresAt: Timestamp.fromMillis(now.toMillis() + EVENT_LIFETIME),
    });
  }
  return {
    publishedAt: listing.publishedAt ?? now,
    priceHistory: appendApprovedPrice(listing.priceHistory, { price, mode, approvedAt: now }),
  };
}
