import type { ListingSnapshot } from '../messaging/thread';
import type { ListingKey } from '../queries/sellerQueries';
import { DAY, HOUR, type Millis } from '../time';
import type { ReportSection } from './checks';
import type { Findings } from './findings';

export const REPORT_TURNAROUND = 48 * HOUR;
export const ORDER_TIMEOUT = 7 * DAY;

export type PurchaseState = 'pending' | 'paid' | 'ready' | 'failed' | 'refunded';
export type FailureReason =
  'duplicate' | 'listingUnavailable' | 'unfulfillable' | 'timedOut' | 'accountDeleted';

/** `purchases/{id}`: one for each payment. Only its buyer reads it, and only the server writes it. */
export interface ReportPurchase<Time = Millis> {
  id: string;
  userId: string;
  /** Null if the payment matches no listing. */
  listingId: string | null;
  listing: ListingSnapshot | null;
  storeTxnId: string;
  state: PurchaseState;
  failureReason: FailureReason | null;
  /** Who has to act next on a failed purchase. */
  refundStep: 'server' | 'customer' | null;
  /** The path of the `ReportFile` document. */
  pdfPath: string | null;
  trustScore: number | null;
  /** Plain text, in the buyer's language. */
  sections: Record<ReportSection, string> | null;
  findings: Findings | null;
  paidAt: Time;
}

/** `purchases/{id}/files/pdf` */
export interface ReportFile {
  base64: string;
}

/** `reportOrders/{purchaseId}`: the reviewers' view of a purchase, for as long as it is `paid`. */
export interface ReportOrder<Time = Millis> extends ListingKey {
  id: string;
  buyerId: string;
  listing: ListingSnapshot;
  dueAt: Time;
}

export const isActivePurchase = ({ state }: Pick<ReportPurchase, 'state'>): boolean =>
  state !== 'failed' && state !== 'refunded';
