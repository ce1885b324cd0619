import { Refusal } from './refusal';

/** Rejects as `unreachable` after `timeoutMs`. The work may still finish later. */
export function runWithTimeout<Result>(work: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Refusal('unreachable')), timeoutMs);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
