import type { ListingDetails } from '../../../domain/listing/details';
import type { ListingStatus, WithdrawReason } from '../../../domain/listing/lifecycle';
import type { Checks } from '../../../domain/listing/review';
import type { Millis } from '../../../domain/time';
import type { SampleAccount } from '../accounts';
import type { Picture } from '../catalogue/gallery';

export const passedChecks = ({ reraId }: ListingDetails): Checks => ({
  reraStatus: reraId ? 'pass' : 'na',
  waterBodyStatus: 'clear',
  ownershipStatus: 'pass',
});

export interface ListingPlan {
  id: string;
  /** A verified seller, already planted. */
  seller: SampleAccount;
  status: ListingStatus;
  details: ListingDetails;
  /** The cover comes first. */
  pictures: Picture[];
  hasVideo?: boolean;
  /** When it reached its status. */
  at: Millis;
  /** The revision that this submission creates. Defaults to 1. */
  revision?: number;
  /** What the reviewer found, where not everything passed. */
  review?: Partial<Checks> & { note?: string };
  withdrawReason?: WithdrawReason;
}
