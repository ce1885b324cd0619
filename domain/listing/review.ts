import { array, object, type InferType } from 'yup';
import { choiceField, textField, type Problem, type Reading } from '../fields';
import type { Millis } from '../time';
import { isWaterFlagged, type WaterResult } from '../water/screening';

export const RERA_STATUSES = ['pass', 'fail', 'na'] as const;
export const WATER_BODY_STATUSES = ['clear', 'restricted'] as const;
export const OWNERSHIP_STATUSES = ['pass', 'fail'] as const;
/** Reasons to reject that the seller reads in their own language. */
export const STOCK_REASONS = [
  'papersUnreadable',
  'papersMissing',
  'detailsMismatch',
  'photosUnsuitable',
  'duplicate',
] as const;

export const MAX_REASON_LENGTH = 500;

const checksSchema = object({
  reraStatus: choiceField(RERA_STATUSES),
  waterBodyStatus: choiceField(WATER_BODY_STATUSES),
  ownershipStatus: choiceField(OWNERSHIP_STATUSES),
}).exact();
export type Checks = InferType<typeof checksSchema>;

/** What a reviewer enters, and the button that they press. */
export const reviewSchema = object({
  checks: checksSchema.required(),
  note: textField(MAX_REASON_LENGTH),
  stockReasons: array(choiceField(STOCK_REASONS)).max(STOCK_REASONS.length),
  verdict: choiceField(['approve', 'reject'] as const),
});
export type Review = InferType<typeof reviewSchema>;

/** `verifications/{listingId}_{revision}` */
export interface Verification<Time = Millis> extends Checks {
  listingId: string;
  revision: number;
  reviewerId: string;
  checkedAt: Time;
}

export type RejectionGround =
  'rera' | 'waterBody' | 'ownership' | 'reported' | (typeof STOCK_REASONS)[number];

export interface Rejection {
  grounds: RejectionGround[];
  note: string;
}

export function failedChecks(checks: Partial<Checks>): RejectionGround[] {
  const failed: RejectionGround[] = [];
  if (checks.reraStatus === 'fail') failed.push('rera');
  if (checks.waterBodyStatus === 'restricted') failed.push('waterBody');
  if (checks.ownershipStatus === 'fail') failed.push('ownership');
  return failed;
}

/** The rejection that a review amounts to, or null to publish. A failed check always rejects. */
export function judge(
  { checks, note, verdict, stockReasons = [] }: Review,
  listing: { isNewLaunch: boolean; water: WaterResult | null },
): Reading<Rejection | null> {
  const grounds = [...failedChecks(checks), ...new Set(stockReasons)];
  if (grounds.length > 0) return { value: { grounds, note } };
  if (verdict === 'reject')
    return note ? { value: { grounds, note } } : { problem: 'reasonNeeded' };
  if (listing.isNewLaunch && checks.reraStatus !== 'pass') return { problem: 'launchNeedsRera' };
  if (isWaterFlagged(listing.water) && !note) return { problem: 'waterReasonNeeded' };
  return { value: null };
}

/** The field of a review that a problem from `judge` is about. */
export const getProblemField = (code: Problem): 'checks.reraStatus' | 'note' =>
  code === 'launchNeedsRera' ? 'checks.reraStatus' : 'note';
