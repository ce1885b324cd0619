import { SECOND } from '../../domain/time';
import { runWithTimeout } from '../../domain/timeout';

export const DEADLINE = 15 * SECOND;

/** On a silent network Firebase waits for minutes. */
export function withDeadline<Result>(work: Promise<Result>, limit = DEADLINE): Promise<Result> {
  return runWithTimeout(work, limit);
}
