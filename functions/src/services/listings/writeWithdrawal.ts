import type { DocumentData, DocumentReference, Timestamp } from 'firebase-admin/firestore';
import { TRANSITIONS } from '../../../../domain/listing/lifecycle';
import type { Listing } from '../../../../domain/listing/listing';
import { timestampNow, type Context } from '../../helpers/context';

/** A transaction or a batch. */
export interface Writer {
  update(ref: DocumentReference, data: DocumentData): unknown;
  set(ref: DocumentReference, data: DocumentData, options: { merge: true }): unknown;
}

export function writeWithdrawal(
  context: Context,
  writer: Writer,
  listing: Listing<Timestamp>,
  fields: Partial<Listing<Timestamp>>,
): void {
  writer.update(context.collections.listings.doc(listing.id), {
    ...fields,
    status: TRANSITIONS.withdraw.to,
    updatedAt: timestampNow(context),
  });
}
