import type { RefusalFacts } from '../../../domain/refusal';

/** An error from a frame is no instance of this page's classes, so it is read by its shape. */
export interface Failure {
  message: string;
  code?: string;
  details?: RefusalFacts;
}

const inEnglish = new Intl.RelativeTimeFormat('en');

const after = (seconds: number) =>
  seconds < 120
    ? inEnglish.format(seconds, 'second')
    : inEnglish.format(Math.ceil(seconds / 60), 'minute');

export function failureInWords({ message, code, details }: Failure): string {
  if (details?.retryAfterSec) {
    return `The server limits how often a number gets a code. Try again ${after(details.retryAfterSec)}.`;
  }
  if (details?.code === 'codeWrong' || details?.code === 'codeExpired') {
    return 'The code in the inbox was no longer valid. Try again.';
  }
  if (details) return `The server refused to sign this number in (${details.code}).`;
  if (code === 'functions/internal') {
    return 'The emulators did not answer. Check that npm run dev is still running.';
  }
  return message;
}
