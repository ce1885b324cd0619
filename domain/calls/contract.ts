import type { InferType } from 'yup';
import { accountCalls } from './accountCalls';
import { advisorCalls } from './advisorCalls';
import { listingCalls } from './listingCalls';
import { messageCalls } from './messageCalls';
import { reportCalls } from './reportCalls';

export const FUNCTIONS_REGION = 'asia-south1';

/** Every callable function, as both the app and the server know it. */
export const CALLS = {
  ...accountCalls,
  ...advisorCalls,
  ...listingCalls,
  ...messageCalls,
  ...reportCalls,
};

export type CallName = keyof typeof CALLS;
export type CallInput<Name extends CallName> = InferType<(typeof CALLS)[Name]['input']>;
export type CallResult<Name extends CallName> = Exclude<(typeof CALLS)[Name]['result'], undefined>;
