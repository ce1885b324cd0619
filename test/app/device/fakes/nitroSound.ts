// The recorder of react-native-nitro-sound. Like the native code, it runs each call in the
// background without locking, and a start replaces the current recorder without releasing it.
import { writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

// A stop is slower than a start, so a start that does not wait overtakes it.
const START_DELAY_MS = 1;
const STOP_DELAY_MS = 10;

let currentRecorder = null;

export const microphone = {
  openRecorders: new Set(),
  audio: '',
  startError: null,
  stopError: null,
};

export function resetMicrophone() {
  currentRecorder = null;
  Object.assign(microphone, {
    openRecorders: new Set(),
    audio: '',
    startError: null,
    stopError: null,
  });
}

export const Sound = {
  startRecorder: jest.fn(async path => {
    await sleep(START_DELAY_MS);
    currentRecorder = { path, audio: microphone.audio };
    microphone.openRecorders.add(currentRecorder);
    writeFileSync(path, '');
    if (microphone.startError) throw microphone.startError;
    return encodeURI(`file://${path}`);
  }),

  async stopRecorder() {
    await sleep(STOP_DELAY_MS);
    if (!currentRecorder) throw new Error('No recorder instance');
    const { path, audio } = currentRecorder;
    microphone.openRecorders.delete(currentRecorder);
    currentRecorder = null;
    if (microphone.stopError) throw microphone.stopError;
    writeFileSync(path, audio);
    return encodeURI(`file://${path}`);
  },
};
