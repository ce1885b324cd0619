import { Refusal } from '../../../../domain/refusal';
import { ORDER_TIMEOUT } from '../../../../domain/titleReport/purchase';
import { readRows } from '../../helpers/buildQuery';
import type { Context } from '../../helpers/context';
import { logFailure } from '../../helpers/failure';
import { processEach } from '../../helpers/processEach';
import { readCurrentFindings } from './currentFindings';
import {
  acceptPurchase,
  failPurchase,
  fulfilPurchase,
  recordRefund,
  type StoredPurchase,
} from './purchaseTransitions';

async function advanceOrder(context: Context, purchase: StoredPurchase): Promise<void> {
  if (context.ports.now() - purchase.paidAt.toMillis() >= ORDER_TIMEOUT)
    return failPurchase(context, purchase.id, 'timedOut');
  // A payment can be recorded while its account is being deleted.
  const buyer = (await context.collections.users.doc(purchase.userId).get()).data();
  if (!buyer || buyer.deletedAt) return failPurchase(context, purchase.id, 'accountDeleted');
  const findings = purchase.listingId && (await readCurrentFindings(context, purchase.listingId));
  if (findings) await fulfilPurchase(context, purchase, findings);
}

async function requestRefund(context: Context, { id, storeTxnId }: StoredPurchase): Promise<void> {
  if (!context.ports.billing) throw new Refusal('billingUnavailable');
  if ((await context.ports.billing.refund(storeTxnId)) === 'refunded')
    return recordRefund(context, storeTxnId);
  await context.collections.purchases.doc(id).update({ refundStep: 'customer' });
}

/** Takes a purchase as far as it can go now. */
export async function advancePurchase(context: Context, id: string): Promise<void> {
  const readPurchase = async (): Promise<StoredPurchase | undefined> =>
    (await context.collections.purchases.doc(id).get()).data();

  if ((await readPurchase())?.state === 'pending') await acceptPurchase(context, id);
  const accepted = await readPurchase();
  if (accepted?.state === 'paid') await advanceOrder(context, accepted);
  const settled = await readPurchase();
  if (settled?.refundStep === 'server') await requestRefund(context, settled);
}

/** Never rejects, since `advanceOpenPurchases` retries whatever is left. */
export const tryAdvancePurchase = (context: Context, purchaseId: string): Promise<void> =>
  advancePurchase(context, purchaseId).catch(error =>
    logFailure('purchaseAdvanceFailed', error, { purchaseId }),
  );

export async function advanceOpenPurchases(context: Context): Promise<void> {
  const { purchases } = context.collections;
  const queries = [
    purchases.where('state', '==', 'pending'),
    purchases.where('state', '==', 'paid'),
    purchases.where('refundStep', '==', 'server'),
  ];
  const open = (await Promise.all(queries.map(readRows))).flat();
  await processEach(open, ({ id }) => advancePurchase(context, id));
}
