import type { Timestamp } from 'firebase-admin/firestore';
import { TRANSITIONS } from '../../../../domain/listing/lifecycle';
import type { Listing } from '../../../../domain/listing/listing';
import { timestampNow, type Context } from '../../helpers/context';
import { removeMarketRate, type Writer } from './marketRates';

export function writeWithdrawal(
  context: Context,
  writer: Writer,
  listing: Listing<Timestamp>,
  fields: Partial<Listing<Timestamp>>,
): void {
  removeMarketRate(context, writer, listing);
  writer.update(context.collections.listings.doc(listing.id), {
    ...fields,
    status: TRANSITIONS.withdraw.to,
    updatedAt: timestampNow(context),
  });
}
