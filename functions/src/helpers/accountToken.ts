import { deriveId } from './deriveId';

/*
 * A store keeps one UUID with each payment. Half of it is a hash of the user's id and half a hash
 * of the listing's, so a receipt names both although nothing is recorded before payment.
 */

const KEY_LENGTH = 15;

export const getBillingKey = (id: string): string => deriveId('billing', id).slice(0, KEY_LENGTH);

/** A version 8 UUID. */
export function createAccountToken(userId: string, listingId: string): string {
  const userKey = getBillingKey(userId);
  const listingKey = getBillingKey(listingId);
  return [
    userKey.slice(0, 8),
    userKey.slice(8, 12),
    `8${userKey.slice(12)}`,
    `8${listingKey.slice(0, 3)}`,
    listingKey.slice(3),
  ].join('-');
}

export function parseAccountToken(token: string): { userKey: string; listingKey: string } {
  const hex = token.toLowerCase().replace(/[^\da-f]/g, '');
  return { userKey: hex.slice(0, 12) + hex.slice(13, 16), listingKey: hex.slice(17) };
}
