import {
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type Timestamp,
} from 'firebase-admin/firestore';
import type { Listing } from '../../../../domain/listing/listing';
import { getExactRate, getMarketKey } from '../../../../domain/pricing/marketRates';
import type { Context } from '../../helpers/context';

/** A transaction or a batch. */
export interface Writer {
  update(ref: DocumentReference, data: DocumentData): unknown;
  set(ref: DocumentReference, data: DocumentData, options: { merge: true }): unknown;
}

function writeRate(
  { collections }: Context,
  writer: Writer,
  listing: Listing<Timestamp>,
  rate: number | FieldValue,
): void {
  const key = getMarketKey(listing);
  writer.set(
    collections.marketRates.doc(key),
    { key, rates: { [listing.id]: rate } },
    { merge: true },
  );
}

export function addMarketRate(context: Context, writer: Writer, listing: Listing<Timestamp>): void {
  writeRate(context, writer, listing, getExactRate(listing));
}

/** Call it in the commit that changes a listing's status, with the listing as it was before. */
export function removeMarketRate(
  context: Context,
  writer: Writer,
  listing: Listing<Timestamp>,
): void {
  if (listing.status === 'live') writeRate(context, writer, listing, FieldValue.delete());
}
