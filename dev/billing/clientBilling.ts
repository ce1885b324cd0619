import { nanoid } from '@reduxjs/toolkit';
import type { Billing } from '../../src/services/vendors';
import { showPaymentSheet } from './PaymentSheet';
import {
  CUSTOMER_REFUND_PREFIX,
  listTransactions,
  SAMPLE_PRICE,
  saveTransaction,
} from './storeApi';

/** Needs a `PaymentSheet` rendered beside the app. */
export const createClientBilling = (origin: string, deviceId: string): Billing => ({
  price: async () => SAMPLE_PRICE,
  async buy(_listingId, accountToken) {
    const choice = await showPaymentSheet();
    if (choice === 'cancel') return { status: 'cancelled' };
    if (choice === 'fail') throw new Error('The stand-in store declined the payment.');
    const id = (choice === 'payAtApple' ? CUSTOMER_REFUND_PREFIX : 'google-') + nanoid(10);
    const status = choice === 'pend' ? 'pending' : 'paid';
    const { receipt } = await saveTransaction(origin, { id, deviceId, accountToken, status });
    return status === 'paid' ? { status, receipt } : { status };
  },
  async unfinished() {
    const transactions = await listTransactions(origin);
    return transactions
      .filter(each => each.deviceId === deviceId && each.status === 'paid')
      .map(each => each.receipt);
  },
  async finish(receipt) {
    const transaction = (await listTransactions(origin)).find(each => each.receipt === receipt);
    if (transaction?.status === 'paid')
      await saveTransaction(origin, { id: transaction.id, status: 'finished' });
  },
});
