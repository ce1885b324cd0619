import type { Millis } from './time';

export const LISTING_ACTIONS = [
  'listingApproved',
  'listingRejected',
  'listingTakenDown',
  'findingsRecorded',
  'orderDeclined',
] as const;

export const AUDIT_ACTIONS = [
  ...LISTING_ACTIONS,
  'sellerVerified',
  'sellerRefused',
  'sellerRevoked',
  'flagDismissed',
  'reviewerGranted',
  'reviewerRevoked',
] as const;

export type AuditAction = (typeof AUDIT_ACTIONS)[number];

/** The actor of whatever is done from the command line. */
export const OPERATOR = 'operator';

/** `auditLog/{id}`: one staff decision. */
export interface AuditEntry<Time = Millis> {
  id: string;
  action: AuditAction;
  actorId: string;
  /** The listing or the user that the decision is about. */
  subjectId: string;
  /** Set if the subject is a listing, since the entry outlives it. */
  sellerId?: string;
  note: string;
  createdAt: Time;
}
