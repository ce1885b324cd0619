import type { Billing, StorePayment } from '../../functions/src/ports';
import { verifyPayload } from './signedPayload';
import { CUSTOMER_REFUND_PREFIX, listTransactions, saveTransaction } from './storeApi';

export const createServerBilling = (origin: string): Billing => ({
  async verifyReceipt(receipt) {
    const payment = verifyPayload<StorePayment>(receipt);
    const transaction = (await listTransactions(origin)).find(
      ({ id }) => id === payment?.storeTxnId,
    );
    return transaction?.status === 'paid' || transaction?.status === 'finished' ? payment : null;
  },
  async refund(id) {
    if (id.startsWith(CUSTOMER_REFUND_PREFIX)) return 'customerMustAsk';
    await saveTransaction(origin, { id, status: 'refunded' });
    return 'refunded';
  },
  verifyNotice: async body => verifyPayload(body),
});
