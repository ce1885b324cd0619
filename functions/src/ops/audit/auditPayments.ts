import { isActivePurchase } from '../../../../domain/titleReport/purchase';
import { readRows } from '../../helpers/buildQuery';
import type { Payment } from '../../helpers/collections';
import type { Context } from '../../helpers/context';
import { processEach } from '../../helpers/processEach';
import type { StoredPurchase } from '../../services/reports/purchaseTransitions';

async function listOutcomes(
  { collections }: Context,
  id: string,
  payment: Payment,
  purchase: StoredPurchase | undefined,
): Promise<string[]> {
  const [file, order] = await Promise.all([
    collections.getReportFile(id).get(),
    collections.reportOrders.doc(id).get(),
  ]);
  // Deleting an account removes its delivered reports and their listing ids.
  const wasDelivered = purchase?.state === 'ready' && purchase.listingId === null;
  const outcomes = {
    'a report': file.exists || wasDelivered,
    'an open order': order.exists,
    'a refund': payment.refundedAt !== null || purchase?.state === 'failed',
  };
  return Object.entries(outcomes)
    .filter(([, exists]) => exists)
    .map(([name]) => name);
}

export async function auditPayments(context: Context): Promise<string[]> {
  const [payments, purchases] = await Promise.all([
    context.collections.payments.get(),
    readRows(context.collections.purchases),
  ]);
  const unmatchedPurchases = new Map(purchases.map(purchase => [purchase.id, purchase]));
  const problems: string[] = [];

  await processEach(payments.docs, async doc => {
    const outcomes = await listOutcomes(
      context,
      doc.id,
      doc.data(),
      unmatchedPurchases.get(doc.id),
    );
    unmatchedPurchases.delete(doc.id);
    if (outcomes.length !== 1)
      problems.push(
        `payments/${doc.id} has ${outcomes.join(' and ') || 'no report, order or refund'}`,
      );
  });
  for (const id of unmatchedPurchases.keys()) problems.push(`purchases/${id} has no payment`);

  const boughtReports = new Set<string>();
  for (const { id, userId, listingId } of purchases.filter(isActivePurchase)) {
    const key = `${userId}/${listingId}`;
    if (listingId && boughtReports.has(key))
      problems.push(`purchases/${id} repeats another purchase and is not refunded`);
    boughtReports.add(key);
  }
  return problems;
}
