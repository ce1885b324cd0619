import type { Timestamp } from 'firebase-admin/firestore';
import type { CallInput } from '../../../../domain/calls/contract';
import type { ReportOffer } from '../../../../domain/calls/reportCalls';
import type { Listing } from '../../../../domain/listing/listing';
import { createListingSnapshot } from '../../../../domain/messaging/thread';
import { Refusal } from '../../../../domain/refusal';
import { isActivePurchase } from '../../../../domain/titleReport/purchase';
import { createAccountToken, getBillingKey, parseAccountToken } from '../../helpers/accountToken';
import { readRows } from '../../helpers/buildQuery';
import { timestampNow, type Context } from '../../helpers/context';
import { createOnce } from '../../helpers/createOnce';
import { deriveId } from '../../helpers/deriveId';
import type { Member } from '../accounts';
import { tryAdvancePurchase } from './advancePurchase';
import { readCurrentFindings } from './currentFindings';
import { NO_REPORT, queryPurchases } from './purchaseTransitions';

export async function getReportOffer(
  context: Context,
  user: Member,
  { listingId }: CallInput<'getReportOffer'>,
): Promise<ReportOffer> {
  if (!context.ports.billing) throw new Refusal('billingUnavailable');
  const [listing, purchases, findings] = await Promise.all([
    context.collections.listings.doc(listingId).get(),
    readRows(queryPurchases(context, user.id, listingId)),
    readCurrentFindings(context, listingId),
  ]);
  const isAlreadyBought = purchases.some(isActivePurchase);
  if (listing.data()?.status !== 'live' && !isAlreadyBought) throw new Refusal('listingNotLive');
  return {
    accountToken: createAccountToken(user.id, listingId),
    isAlreadyBought,
    findingsRecordedAt: findings?.recordedAt.toMillis() ?? null,
  };
}

/** Finds none for a deleted account's payment, which is then refunded. Refuses anyone else's. */
async function findPaidListing(
  { collections }: Context,
  userId: string,
  accountToken: string,
): Promise<Listing<Timestamp> | undefined> {
  const { userKey, listingKey } = parseAccountToken(accountToken);
  if (userKey === getBillingKey(userId)) {
    return (await readRows(collections.listings.where('billingKey', '==', listingKey))).find(
      listing => listing.status !== 'draft',
    );
  }
  const isRetired = !!userKey && (await collections.retiredBillingKeys.doc(userKey).get()).exists;
  if (!isRetired) throw new Refusal('receiptInvalid');
  return undefined;
}

export async function submitReceipt(
  context: Context,
  { id: userId }: Member,
  { receipt }: CallInput<'submitReceipt'>,
): Promise<void> {
  const { collections, ports } = context;
  if (!ports.billing) throw new Refusal('billingUnavailable');
  const payment = await ports.billing.verifyReceipt(receipt);
  if (!payment) throw new Refusal('receiptInvalid');
  const listing = await findPaidListing(context, userId, payment.accountToken);
  const { storeTxnId, price } = payment;
  const id = deriveId(storeTxnId);
  const paidAt = timestampNow(context);
  // Two single writes, because racing batches lock each other. A retry completes the second.
  await createOnce(collections.payments.doc(id), {
    storeTxnId,
    price,
    userId,
    paidAt,
    refundedAt: null,
  });
  const wasRecordedNow = await createOnce(collections.purchases.doc(id), {
    ...NO_REPORT,
    id,
    userId,
    storeTxnId,
    paidAt,
    listingId: listing?.id ?? null,
    listing: listing ? createListingSnapshot(listing) : null,
    state: 'pending',
    failureReason: null,
    refundStep: null,
  });

  if (wasRecordedNow) await tryAdvancePurchase(context, id);
}
