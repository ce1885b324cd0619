import { FirebaseError } from 'firebase/app';
import { Refusal, REFUSAL_CODES, type RefusalCode, type RefusalFacts } from '../../domain/refusal';

const FIREBASE_CODES: Record<string, RefusalCode> = {
  'permission-denied': 'forbidden',
  'resource-exhausted': 'tryLater',
  unauthenticated: 'signedOut',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'network-request-failed': 'unreachable',
  // A callable says this when it cannot connect. The server's own faults carry their facts.
  internal: 'unreachable',
};

function isRefusalFacts(value: unknown): value is RefusalFacts {
  return REFUSAL_CODES.includes(Object(value).code);
}

/** Reduces any failure to facts that Redux can keep and `wordRefusal` can word. */
export function factsOf(error: unknown): RefusalFacts {
  if (error instanceof Refusal) return error.facts;
  if (error instanceof FirebaseError) {
    if ('details' in error && isRefusalFacts(error.details)) return error.details;
    return { code: FIREBASE_CODES[error.code.replace(/^\w+\//, '')] ?? 'unexpected' };
  }
  return isRefusalFacts(error) ? error : { code: 'unexpected' };
}
