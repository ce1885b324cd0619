import { createAccountToken } from '../../functions/src/helpers/accountToken';
import { deriveId } from '../../functions/src/helpers/deriveId';
import { createFindings } from './findings';

/** Pays for a report and submits the receipt. */
export async function purchaseReport(backend, buyer, listingId) {
  const receipt = backend.billing.createPayment(createAccountToken(buyer.id, listingId));
  await backend.call('submitReceipt', { receipt }, buyer);
  const id = deriveId(receipt);
  return { id, receipt, readPurchase: () => backend.read(`purchases/${id}`) };
}

export async function submitFindings(backend, listingId, { changes, reviewer, revision = 1 } = {}) {
  const findings = createFindings(changes, backend.clock.now());
  return backend.call(
    'recordFindings',
    { listingId, revision, findings },
    reviewer ?? (await backend.addReviewer()),
  );
}
