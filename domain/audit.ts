import type { Millis } from './time';

export type AuditAction =
  | 'listingApproved'
  | 'listingRejected'
  | 'sellerVerified'
  | 'sellerRefused'
  | 'findingsRecorded'
  | 'orderDeclined'
  | 'reviewerGranted'
  | 'reviewerRevoked';

/** The actor of whatever is done from the command line. */
export const OPERATOR = 'operator';

/** `auditLog/{id}`: one staff decision. */
export interface AuditEntry<Time = Millis> {
  id: string;
  action: AuditAction;
  actorId: string;
  /** The listing or the user that the decision is about. */
  subjectId: string;
  note: string;
  createdAt: Time;
}
