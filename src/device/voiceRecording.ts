import { CachesDirectoryPath, readFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { Sound, type AudioSet } from 'react-native-nitro-sound';
import type { VoiceRecording } from '../services/device';
import { removeIfThere } from './paths';

/** A fixed path, so that the next recording overwrites a file left by a terminated process. */
const CLIP_PATH = `${CachesDirectoryPath}/voice.m4a`;

const ANDROID_AUDIO_OPTIONS: AudioSet = {
  AudioSamplingRate: 16_000,
  AudioChannels: 1,
  AudioEncodingBitRate: 48_000,
};

let lastOperation: Promise<unknown> = Promise.resolve();
let isRecording = false;

/** The native recorder has no locking: an overlapping start and stop can leave the microphone on. */
function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation);
  lastOperation = Promise.allSettled([result]);
  return result;
}

async function startRecorder(): Promise<void> {
  if (isRecording) throw new Error('A voice recording is already in progress.');
  // Nitro can corrupt the options in iOS release builds, so iOS uses the default, 48 kHz stereo.
  const options = Platform.OS === 'android' ? ANDROID_AUDIO_OPTIONS : undefined;
  try {
    await Sound.startRecorder(CLIP_PATH, options);
    isRecording = true;
  } catch (error) {
    // A failed start keeps the native recorder and its file.
    await Promise.allSettled([stopRecorder()]);
    throw error;
  }
}

async function stopRecorder(): Promise<string> {
  try {
    await Sound.stopRecorder();
    return await readFile(CLIP_PATH, 'base64');
  } finally {
    isRecording = false;
    await removeIfThere(CLIP_PATH);
  }
}

export async function startVoiceRecording(): Promise<VoiceRecording> {
  await enqueueOperation(startRecorder);
  let clip: Promise<string> | undefined;
  return { stop: () => (clip ??= enqueueOperation(stopRecorder)) };
}
