import type { CheckedPart } from './lifecycle';
import type { Checks } from './review';
import type { Submission } from './submission';

export type SignalKind =
  | 'sameProperty'
  | 'samePhoto'
  | 'reraConflict'
  | 'manyListings'
  | 'earlierRejections'
  | 'seriousFinding'
  | 'priceOutlier';

/** Something for the reviewer to look into. A signal decides nothing. */
export interface Signal {
  kind: SignalKind;
  /** For `priceOutlier`, the rate as a percentage of the median. */
  count: number;
  /** The other listings involved. */
  listingIds: string[];
}

export interface PreviousReview extends Pick<Submission, 'details' | 'ownership'> {
  checks: Partial<Checks>;
  note: string;
  changedParts: CheckedPart[];
}

export interface ReviewContext {
  signals: Signal[];
  previous: PreviousReview | null;
}
