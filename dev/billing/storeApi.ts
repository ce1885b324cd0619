import { postJson } from '../postJson';

export const SAMPLE_PRICE = '₹999';
/** As at Apple, the server cannot refund a transaction whose id starts with this. */
export const CUSTOMER_REFUND_PREFIX = 'apple-';

export interface StoreTransaction {
  id: string;
  deviceId: string;
  accountToken: string;
  status: 'pending' | 'paid' | 'finished' | 'refunded';
  /** The store adds it. */
  receipt: string;
}

export async function listTransactions(origin: string): Promise<StoreTransaction[]> {
  return (await fetch(`${origin}/stand-ins/store`)).json();
}

/** Creates the transaction `change.id`, or merges `change` into it. */
export async function saveTransaction(
  origin: string,
  change: Partial<StoreTransaction>,
): Promise<StoreTransaction> {
  return (await postJson(`${origin}/stand-ins/store`, change)).json();
}
