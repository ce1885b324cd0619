import { Timestamp, type Query, type Transaction } from 'firebase-admin/firestore';
import { createListingSnapshot } from '../../../../domain/messaging/thread';
import type { TitleFindings } from '../../../../domain/titleReport/findings';
import {
  REPORT_TURNAROUND,
  type FailureReason,
  type PurchaseState,
  type ReportPurchase,
} from '../../../../domain/titleReport/purchase';
import { computeTrustScore } from '../../../../domain/titleReport/trustScore';
import {
  createReportReadyNotification,
  REPORT_FAILED_NOTIFICATION,
} from '../../../../domain/wording/notifications';
import { formatSections } from '../../../../domain/wording/reportText';
import { recordDecision, type Decision } from '../../helpers/auditLog';
import { timestampNow, type Context } from '../../helpers/context';
import { deriveId } from '../../helpers/deriveId';
import { renderReportPdf } from '../../pdf/renderReportPdf';
import { notifyUser } from '../notifications';

/* Each transition checks the state inside its transaction, so any of them is safe to repeat. */

export type StoredPurchase = ReportPurchase<Timestamp>;

export const NO_REPORT = { pdfPath: null, trustScore: null, sections: null, findings: null };

export const queryPurchases = (
  { collections }: Context,
  userId: string,
  listingId: string | null,
): Query<StoredPurchase> =>
  collections.purchases.where('userId', '==', userId).where('listingId', '==', listingId);

/** Resolves to the changed purchase, or to null if it was in none of `fromStates`. */
function transitionPurchase(
  { db, collections }: Context,
  purchaseId: string,
  fromStates: PurchaseState[],
  getChange: (
    transaction: Transaction,
    purchase: StoredPurchase,
  ) => Promise<Partial<StoredPurchase>>,
): Promise<StoredPurchase | null> {
  const ref = collections.purchases.doc(purchaseId);
  return db.runTransaction(async transaction => {
    const purchase = (await transaction.get(ref)).data();
    if (!purchase || !fromStates.includes(purchase.state)) return null;
    const changed = { ...purchase, ...(await getChange(transaction, purchase)) };
    transaction.set(ref, changed);
    if (purchase.state === 'paid') transaction.delete(collections.reportOrders.doc(purchaseId));
    return changed;
  });
}

const toFailure = (failureReason: FailureReason): Partial<StoredPurchase> => ({
  state: 'failed',
  failureReason,
  refundStep: 'server',
});

async function notifyIfFailed(context: Context, purchase: StoredPurchase | null): Promise<void> {
  if (purchase?.state === 'failed')
    await notifyUser(context, purchase.userId, REPORT_FAILED_NOTIFICATION);
}

/** Opens an order for a recorded payment, or fails it if no report is owed for it. */
export async function acceptPurchase(context: Context, id: string): Promise<void> {
  const { listings, reportOrders } = context.collections;
  const changed = await transitionPurchase(
    context,
    id,
    ['pending'],
    async (transaction, { userId, listingId, paidAt }) => {
      const { docs } = await transaction.get(queryPurchases(context, userId, listingId));
      if (docs.some(doc => ['paid', 'ready'].includes(doc.data().state)))
        return toFailure('duplicate');
      const listing = listingId
        ? (await transaction.get(listings.doc(listingId))).data()
        : undefined;
      if (listing?.status !== 'live') return toFailure('listingUnavailable');

      transaction.create(reportOrders.doc(id), {
        id,
        buyerId: userId,
        listingId: listing.id,
        sellerId: listing.sellerId,
        listing: createListingSnapshot(listing),
        dueAt: Timestamp.fromMillis(paidAt.toMillis() + REPORT_TURNAROUND),
      });
      return { state: 'paid' };
    },
  );
  await notifyIfFailed(context, changed);
}

export async function fulfilPurchase(
  context: Context,
  { id, userId }: StoredPurchase,
  { findings, property, listingId }: TitleFindings<Timestamp>,
): Promise<void> {
  const lang = (await context.collections.users.doc(userId).get()).data()?.lang ?? 'en';
  const pdf = await renderReportPdf({
    reference: id,
    issuedAt: context.ports.now(),
    lang,
    property,
    findings,
  });
  const fileRef = context.collections.getReportFile(id);

  const changed = await transitionPurchase(context, id, ['paid'], async transaction => {
    transaction.set(fileRef, { base64: pdf.toString('base64') });
    return {
      state: 'ready',
      pdfPath: fileRef.path,
      trustScore: computeTrustScore(findings),
      sections: formatSections(findings, lang),
      findings,
    };
  });
  if (changed)
    await notifyUser(
      context,
      userId,
      createReportReadyNotification({ ...property, id: listingId }),
    );
}

export async function failPurchase(
  context: Context,
  id: string,
  reason: FailureReason,
  decision?: Decision,
): Promise<void> {
  const changed = await transitionPurchase(context, id, ['pending', 'paid'], async transaction => {
    if (decision) recordDecision(context, transaction, decision, timestampNow(context));
    return toFailure(reason);
  });
  await notifyIfFailed(context, changed);
}

/** A store may refund a delivered report too, which withdraws it. */
export async function recordRefund(context: Context, storeTxnId: string): Promise<void> {
  const id = deriveId(storeTxnId);
  await transitionPurchase(
    context,
    id,
    ['pending', 'paid', 'ready', 'failed'],
    async transaction => {
      transaction.update(context.collections.payments.doc(id), {
        refundedAt: timestampNow(context),
      });
      transaction.delete(context.collections.getReportFile(id));
      return { ...NO_REPORT, state: 'refunded', refundStep: null };
    },
  );
}
