import { object, type InferType } from 'yup';
import { choiceField, idField, problem, textField } from './fields';
import { MAX_REASON_LENGTH } from './listing/review';
import { isOneOf } from './lists';
import type { Millis } from './time';

export const FLAG_REASONS = {
  listing: ['sold', 'wrongPrice', 'notOwner', 'fraud'],
  thread: ['fraud', 'abuse', 'spam'],
  answer: ['misunderstood', 'inaccurate', 'offensive'],
} as const;

export type FlagKind = keyof typeof FLAG_REASONS;
export type FlagReason = (typeof FLAG_REASONS)[FlagKind][number];

const ALL_REASONS: FlagReason[] = Object.values(FLAG_REASONS).flat();

export const flagSchema = object({
  kind: choiceField(Object.keys(FLAG_REASONS) as FlagKind[]),
  subjectId: idField(),
  reason: choiceField(ALL_REASONS).test('kind', problem('choose'), (reason, { parent }) =>
    isOneOf(FLAG_REASONS[parent.kind as FlagKind] ?? [], reason),
  ),
  note: textField(MAX_REASON_LENGTH),
});

export type FlagInput = InferType<typeof flagSchema>;

export interface FlagEvidence {
  accusedId: string | null;
  /** Set if the accused is that listing's seller. */
  listingId: string | null;
  /** A copy, oldest first, because reviewers cannot read the conversation itself. */
  excerpt: { isFromReporter: boolean; text: string }[];
}

/** `flags/{id}`: a user's report to the reviewers, until one of them resolves it. */
export interface Flag<Time = Millis> extends FlagInput, FlagEvidence {
  id: string;
  reporterId: string;

  submittedAt: Time;
}
