import { MAX_CLIP_SEC } from '../../../domain/advisor/voiceClip';

export const MODEL_SAMPLE_RATE = 16_000;

/** A recorder stops slightly later than the app's timer fires. */
const DURATION_TOLERANCE_SEC = 1;
export const MAX_DURATION_SEC = MAX_CLIP_SEC + DURATION_TOLERANCE_SEC;

const MIN_SAMPLE_RATE = 8_000;
const MAX_SAMPLE_RATE = 48_000;
const MAX_CHANNEL_COUNT = 2;

export class DurationLimitError extends Error {}

export function assertDurationWithinLimit(durationSec: number): void {
  if (durationSec > MAX_DURATION_SEC) {
    throw new DurationLimitError(`durationSec ${durationSec} exceeds ${MAX_DURATION_SEC}.`);
  }
}

export function assertSupportedFormat(sampleRate: number, channelCount: number): void {
  const isSupported =
    sampleRate >= MIN_SAMPLE_RATE &&
    sampleRate <= MAX_SAMPLE_RATE &&
    channelCount <= MAX_CHANNEL_COUNT;
  if (!isSupported) {
    throw new Error(`Unsupported format: sampleRate ${sampleRate}, channelCount ${channelCount}.`);
  }
}
