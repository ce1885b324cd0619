import { SECOND } from '../../domain/time';
import type { Watch } from './documents';

export type Stop = () => void;
const LISTEN_AGAIN_AFTER = 5 * SECOND;

/** Firestore ends a listener for good when it fails. This starts another. */
export function keepWatching<Value>(
  watch: Watch<Value>,
  onValue: (value: Value) => void,
  onError?: (error: unknown) => void,
): Stop {
  let stop: Stop;
  const listen = (): void => {
    stop = watch(onValue, error => {
      onError?.(error);
      const timer = setTimeout(listen, LISTEN_AGAIN_AFTER);
      stop = () => clearTimeout(timer);
    });
  };
  listen();
  return () => stop();
}
