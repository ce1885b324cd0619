import type { ReportOffer } from '../../domain/calls/reportCalls';
import { Refusal } from '../../domain/refusal';
import { callServer } from './callServer';
import { withDeadline } from './deadline';
import { factsOf } from './refusals';
import type { Services } from './services';
import type { Billing, PaymentOutcome } from './vendors';

function requireBilling({ vendors }: Services): Billing {
  if (!vendors.billing) throw new Refusal('billingUnavailable');
  return vendors.billing;
}

/** Finishes a payment only once the server has recorded it, so that the store keeps any other. */
async function redeemReceipt(services: Services, receipt: string): Promise<void> {
  await callServer(services.firebase, 'submitReceipt', { receipt });
  await requireBilling(services).finish(receipt);
}

/** Redeems payments that settled late or were interrupted. Resolves to whether one is still unrecorded. */
export async function recoverPayments(services: Services): Promise<boolean> {
  const receipts = (await services.vendors.billing?.unfinished().catch(() => [])) ?? [];
  const results = await Promise.allSettled(
    receipts.map(receipt => redeemReceipt(services, receipt)),
  );
  // An invalid receipt belongs to another user of this phone.
  return results.some(
    result => result.status === 'rejected' && factsOf(result.reason).code !== 'receiptInvalid',
  );
}

export async function readPricedOffer(
  services: Services,
  listingId: string,
): Promise<ReportOffer & { price: string }> {
  const billing = requireBilling(services);
  const [offer, price] = await Promise.all([
    callServer(services.firebase, 'getReportOffer', { listingId }),
    withDeadline(billing.price()).catch(() => Promise.reject(new Refusal('billingUnavailable'))),
  ]);
  return { ...offer, price };
}

export async function buyReport(
  services: Services,
  listingId: string,
): Promise<PaymentOutcome['status']> {
  const hasUnrecordedPayment = await withDeadline(recoverPayments(services));
  if (hasUnrecordedPayment) throw new Refusal('receiptUnsent');
  const { accountToken, isAlreadyBought } = await callServer(services.firebase, 'getReportOffer', {
    listingId,
  });
  if (isAlreadyBought) return 'paid';

  const outcome = await requireBilling(services)
    .buy(listingId, accountToken)
    .catch(() => Promise.reject(new Refusal('paymentFailed')));
  if (outcome.status === 'paid') {
    await redeemReceipt(services, outcome.receipt).catch(() =>
      Promise.reject(new Refusal('receiptUnsent')),
    );
  }
  return outcome.status;
}
