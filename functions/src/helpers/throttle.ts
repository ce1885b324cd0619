import {
  FieldValue,
  Timestamp,
  type DocumentReference,
  type WithFieldValue,
} from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/refusal';
import { SECOND, type Millis } from '../../../domain/time';
import type { Throttle } from './collections';
import type { Context } from './context';

export interface Allowance {
  ref: DocumentReference<Throttle>;
  /** How long to wait, given what `ref` holds. Zero while there is room. */
  waitAfter(used: Throttle | undefined): Millis;
  /** Merge this into `ref` to count one use. */
  oneUse: WithFieldValue<Throttle>;
}

/** At most `limit` uses in each fixed window. Read it in a transaction where it must be exact. */
export function allowance(context: Context, key: string, limit: number, window: Millis): Allowance {
  const now = context.ports.now();
  const endsAt = now - (now % window) + window;
  return {
    ref: context.collections.throttles.doc(`${key}_${window}_${endsAt}`),
    waitAfter: used => (used && used.count >= limit ? endsAt - now : 0),
    oneUse: { count: FieldValue.increment(1), expiresAt: Timestamp.fromMillis(endsAt) },
  };
}

export const tryLater = (wait: Millis): Refusal =>
  new Refusal('tryLater', { retryAfterSec: Math.ceil(wait / SECOND) });
