import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { Millis } from '../../domain/time';
import type { StackAddress } from '../stack/addresses';
import { localPath } from '../stack/paths';

export interface Clock {
  now: () => Millis;
  setOffset: (offset: number) => void;
}

/** Real time plus an offset. Each function runs in its own process, so the offset is in a file. */
export function clockOf(stack: StackAddress): Clock {
  const file = localPath(stack, 'clock-offset');
  return {
    now: () => Date.now() + Number(readFileSync(file, 'utf8')),
    setOffset(offset) {
      // Renamed into place, so that no reader finds it half written.
      writeFileSync(`${file}.next`, String(offset));
      renameSync(`${file}.next`, file);
    },
  };
}
