import { SECOND } from '../../../domain/time';
import type { PickedFile, Recording } from '../../../src/services/device';
import { asPicked } from './pickers';

export const closeStream = (stream: MediaStream): void =>
  stream.getTracks().forEach(track => track.stop());

export function recordStream(stream: MediaStream, options?: MediaRecorderOptions): Recording {
  const recorder = new MediaRecorder(stream, options);
  const startedAt = Date.now();
  const finished = new Promise<PickedFile>((resolve, reject) => {
    recorder.onerror = reject;
    recorder.ondataavailable = ({ data }) =>
      resolve({ ...asPicked(data), durationSec: (Date.now() - startedAt) / SECOND });
  });
  recorder.start();
  return { finished, stop: () => recorder.stop() };
}
