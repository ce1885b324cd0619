import { Refusal } from '../../domain/refusal';
import { SECOND } from '../../domain/time';

export const DEADLINE = 15 * SECOND;

/** On a silent network Firebase waits for minutes. The work may still finish after this rejects. */
export function withDeadline<Result>(work: Promise<Result>, limit = DEADLINE): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Refusal('unreachable')), limit);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
