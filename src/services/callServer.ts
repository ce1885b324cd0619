import { httpsCallable } from 'firebase/functions';
import type { CallInput, CallName, CallResult } from '../../domain/calls/contract';
import { DEADLINE, withDeadline } from './deadline';
import type { Firebase } from './firebase';

// Leaves room for a function's cold start.
const CALL_DEADLINE = 2 * DEADLINE;

export async function callServer<Name extends CallName>(
  { functions }: Firebase,
  name: Name,
  input: CallInput<Name>,
): Promise<CallResult<Name>> {
  const callable = httpsCallable<CallInput<Name>, CallResult<Name>>(functions, name);
  return (await withDeadline(callable(input), CALL_DEADLINE)).data;
}
