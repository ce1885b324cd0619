/** Every way in which an action can fail. The app has one sentence for each. */
export const REFUSAL_CODES = [
  'unreachable',
  'unexpected',
  'signedOut',
  'forbidden',
  'notFound',
  'invalid',
  'tooLarge',
  'tryLater',
  'phoneInvalid',
  'phoneNotIndian',
  'smsUnavailable',
  'codeWrong',
  'codeExpired',
  'mediaUnavailable',
  'fileRefused',
  'videoTooLong',
  'sellerNotVerified',
  'wrongStatus',
  'stale',
  'ownCase',
  'shortlistFull',
  'noLocation',
  'cameraFailed',
  'ownListing',
  'listingNotLive',
  'blocked',
  'threadLimit',
  'clipTooLong',
  'clipUnreadable',
  'clipSilent',
  'clipNotUnderstood',
  'voiceUnavailable',
  'microphoneFailed',
  'billingUnavailable',
  'paymentFailed',
  'receiptInvalid',
  'receiptUnsent',
  'visitTimeInvalid',
  'savedSearchLimit',
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

/** What travels from the server to the app, and what Redux keeps of a failure. */
export interface RefusalFacts {
  code: RefusalCode;
  retryAfterSec?: number;
  triesLeft?: number;
  /** With `invalid`: the first field at fault, and what is wrong with it. */
  field?: string;
  problem?: string;
}

export class Refusal extends Error {
  readonly facts: RefusalFacts;

  constructor(code: RefusalCode, more: Omit<RefusalFacts, 'code'> = {}) {
    super(code);
    this.name = 'Refusal';
    this.facts = { code, ...more };
  }
}
