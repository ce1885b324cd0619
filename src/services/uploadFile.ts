import { Refusal } from '../../domain/refusal';
import { SECOND } from '../../domain/time';
import type { MediaStore, Upload } from './vendors';

export const STALL_LIMIT = 30 * SECOND;

/** One try at an upload. It ends on `signal` or after a silence, even if the store never answers. */
export function uploadFile(
  store: MediaStore,
  { signal, ...file }: Upload,
  onProgress: (fraction: number) => void,
): Promise<string> {
  const attempt = new AbortController();
  const giveUp = (): void => attempt.abort();
  let watchdog = setTimeout(giveUp, STALL_LIMIT);
  signal.addEventListener('abort', giveUp);

  return new Promise<string>((resolve, reject) => {
    attempt.signal.addEventListener('abort', () => reject(new Refusal('unreachable')));
    store
      .put({ ...file, signal: attempt.signal }, fraction => {
        if (attempt.signal.aborted) return;
        clearTimeout(watchdog);
        watchdog = setTimeout(giveUp, STALL_LIMIT);
        onProgress(fraction);
      })
      // An answer that crossed with the abort names a file that nobody is waiting for.
      .then(path => (attempt.signal.aborted ? store.remove(path) : resolve(path)))
      .catch(reject);
  }).finally(() => {
    clearTimeout(watchdog);
    signal.removeEventListener('abort', giveUp);
  });
}
