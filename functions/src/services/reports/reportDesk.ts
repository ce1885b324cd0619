import { isDeepStrictEqual } from 'node:util';
import type { Timestamp } from 'firebase-admin/firestore';
import type { CallInput } from '../../../../domain/calls/contract';
import { problem } from '../../../../domain/fields';
import { statusAfter } from '../../../../domain/listing/lifecycle';
import type { Listing } from '../../../../domain/listing/listing';
import { Refusal } from '../../../../domain/refusal';
import { TITLE_CHECKS } from '../../../../domain/titleReport/checks';
import { hasSeriousFinding, isRecentDate } from '../../../../domain/titleReport/findings';
import { computeTrustScore, MAX_TRUST_SCORE } from '../../../../domain/titleReport/trustScore';
import { createDashboardNotification } from '../../../../domain/wording/notifications';
import { recordDecision } from '../../helpers/auditLog';
import { readRows } from '../../helpers/buildQuery';
import { timestampNow, type Context } from '../../helpers/context';
import { processEach } from '../../helpers/processEach';
import type { Member } from '../accounts';
import { removeMarketRate } from '../listings/marketRates';
import { requireReviewable } from '../listings/requireReviewable';
import { createNextRevision } from '../listings/submitListing';
import { notifyUser } from '../notifications';
import { tryAdvancePurchase } from './advancePurchase';
import { computePropertyHash, readCurrentFindings } from './currentFindings';
import { failPurchase } from './purchaseTransitions';

/** Resolves to the listing if a serious finding sent it back to review. */
function storeFindings(
  context: Context,
  reviewerId: string,
  { listingId, revision, findings }: CallInput<'recordFindings'>,
): Promise<Listing<Timestamp> | null> {
  const listingRef = context.collections.listings.doc(listingId);
  return context.db.runTransaction(async transaction => {
    const listing = requireReviewable(
      (await transaction.get(listingRef)).data(),
      reviewerId,
      revision,
    );
    const { type, bhk, locality, address, areaSqft, reraId } = listing;
    const now = timestampNow(context);
    transaction.set(context.collections.titleFindings.doc(listingId), {
      listingId,
      findings,
      reviewerId,
      property: { type, bhk, locality, address, areaSqft, reraId },
      propertyHash: await computePropertyHash(context, listing),
      recordedAt: now,
    });
    const note = `${computeTrustScore(findings)} / ${MAX_TRUST_SCORE}`;
    recordDecision(
      context,
      transaction,
      {
        action: 'findingsRecorded',
        actorId: reviewerId,
        subjectId: listingId,
        sellerId: listing.sellerId,
        note,
      },
      now,
    );

    if (!hasSeriousFinding(findings) || !statusAfter(listing.status, 'reopen')) return null;
    transaction.set(listingRef, {
      ...listing,
      ...createNextRevision(listing, now),
      updatedAt: now,
    });
    removeMarketRate(context, transaction, listing);
    return listing;
  });
}

export async function recordFindings(
  context: Context,
  reviewer: Member,
  input: CallInput<'recordFindings'>,
): Promise<void> {
  const { listingId, findings } = input;
  const outdatedCheck = TITLE_CHECKS.find(
    check => !isRecentDate(findings[check].checkedOn, context.ports.now()),
  );
  if (outdatedCheck)
    throw new Refusal('invalid', {
      field: `findings.${outdatedCheck}.checkedOn`,
      problem: problem('dateNotRecent'),
    });

  const orders = await readRows(
    context.collections.reportOrders.where('listingId', '==', listingId),
  );
  if (orders.some(order => order.buyerId === reviewer.id)) throw new Refusal('ownCase');

  const isRetry = isDeepStrictEqual(
    (await readCurrentFindings(context, listingId))?.findings,
    findings,
  );
  const reopened = !isRetry && (await storeFindings(context, reviewer.id, input));
  if (reopened)
    await notifyUser(context, reopened.sellerId, createDashboardNotification('reopened', reopened));
  await processEach(orders, ({ id }) => tryAdvancePurchase(context, id));
}

export async function declineOrder(
  context: Context,
  reviewer: Member,
  { orderId, reason }: CallInput<'declineOrder'>,
): Promise<void> {
  const order = (await context.collections.reportOrders.doc(orderId).get()).data();
  if (!order) throw new Refusal('wrongStatus');
  if ([order.buyerId, order.sellerId].includes(reviewer.id)) throw new Refusal('ownCase');
  await failPurchase(context, orderId, 'unfulfillable', {
    action: 'orderDeclined',
    actorId: reviewer.id,
    subjectId: order.listingId,
    sellerId: order.sellerId,
    note: reason,
  });
  await tryAdvancePurchase(context, orderId);
}
