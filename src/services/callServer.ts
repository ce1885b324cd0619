import { httpsCallable } from 'firebase/functions';
import type { CallInput, CallName, CallResult } from '../../domain/calls/contract';
import { MINUTE } from '../../domain/time';
import { DEADLINE, withDeadline } from './deadline';
import type { Firebase } from './firebase';

// Leaves room for a function's cold start.
const DEFAULT_TIMEOUT = 2 * DEADLINE;
const TIMEOUTS: Partial<Record<CallName, number>> = { transcribeVoice: MINUTE };

export async function callServer<Name extends CallName>(
  { functions }: Firebase,
  name: Name,
  input: CallInput<Name>,
): Promise<CallResult<Name>> {
  const callable = httpsCallable<CallInput<Name>, CallResult<Name>>(functions, name);
  return (await withDeadline(callable(input), TIMEOUTS[name] ?? DEFAULT_TIMEOUT)).data;
}
