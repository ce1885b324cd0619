import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { info } from 'firebase-functions/logger';
import { CALLS, FUNCTIONS_REGION, type CallName } from '../../../domain/calls/contract';
import { Refusal, type RefusalCode } from '../../../domain/refusal';
import type { Context } from '../helpers/context';
import { logFailure } from '../helpers/failure';
import { refuseOversized, validated } from '../helpers/input';
import { SIGN_IN_CODE_KEY } from '../helpers/settings';
import { admit } from './admit';
import { CALL_HANDLERS, type CallerOf } from './callHandlers';

export type Callable = CallableFunction<unknown, Promise<unknown>>;

const OPTIONS: Partial<Record<CallName, CallableOptions>> = {
  requestCode: { secrets: [SIGN_IN_CODE_KEY] },
  verifyCode: { secrets: [SIGN_IN_CODE_KEY] },
  deleteAccount: { timeoutSeconds: 540 },
  // These two hold the water layer in memory, and the next two render PDFs.
  submitListing: { memory: '512MiB' },
  relistListing: { memory: '512MiB' },
  submitReceipt: { memory: '512MiB' },
  recordFindings: { memory: '512MiB' },
  // docs/voice.md gives the basis of these estimates.
  transcribeVoice: { memory: '2GiB', concurrency: 1, timeoutSeconds: 120 },
};

/** The app reads a refusal's details. The status is for monitoring. */
const STATUSES: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  unexpected: 'internal',
  signedOut: 'unauthenticated',
  forbidden: 'permission-denied',
  notFound: 'not-found',
  invalid: 'invalid-argument',
  tooLarge: 'invalid-argument',
  tryLater: 'resource-exhausted',
  smsUnavailable: 'unavailable',
  mediaUnavailable: 'unavailable',
};

async function answer<Name extends CallName>(
  context: Context,
  name: Name,
  request: CallableRequest<unknown>,
): Promise<unknown> {
  const { access, perHour, maxBytes } = CALLS[name];
  refuseOversized(request.data, request.rawRequest.rawBody.length, maxBytes);
  const caller = (await admit(context, { name, access, perHour }, request)) as CallerOf<Name>;
  const input = validated<(typeof CALLS)[Name]['input']>(CALLS[name].input, request.data);
  return (await CALL_HANDLERS[name](context, caller, input)) ?? null;
}

const toHttpsError = ({ facts }: Refusal): HttpsError =>
  new HttpsError(STATUSES[facts.code] ?? 'failed-precondition', facts.code, facts);

export function createCallable(context: Context, name: CallName): Callable {
  return onCall({ region: FUNCTIONS_REGION, ...OPTIONS[name] }, async request => {
    try {
      return await answer(context, name, request);
    } catch (error) {
      const facts = { call: name, userId: request.auth?.uid };
      if (error instanceof Refusal) {
        info('callRefused', { ...facts, refusal: error.facts.code, field: error.facts.field });
        throw toHttpsError(error);
      }
      logFailure('callFailed', error, facts);
      throw toHttpsError(new Refusal('unexpected'));
    }
  });
}
