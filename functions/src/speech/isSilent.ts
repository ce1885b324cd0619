import { MODEL_SAMPLE_RATE } from './audioLimits';

const WINDOW_SEC = 0.02;
const WINDOW_LENGTH = WINDOW_SEC * MODEL_SAMPLE_RATE;

/** About -50 dBFS. */
const MIN_AUDIBLE_RMS = 0.003;

/** Longer than a tap on the screen, and shorter than a word. */
const MIN_AUDIBLE_SEC = 0.2;

/** Subtracts the mean, so that a microphone's DC offset does not count as sound. */
function computeRms(samples: Float32Array): number {
  const mean = samples.reduce((sum, sample) => sum + sample, 0) / samples.length;
  const energy = samples.reduce((sum, sample) => sum + (sample - mean) ** 2, 0);
  return Math.sqrt(energy / samples.length);
}

export function isSilent(samples: Float32Array): boolean {
  let audibleWindowCount = 0;
  for (let end = WINDOW_LENGTH; end <= samples.length; end += WINDOW_LENGTH) {
    const rms = computeRms(samples.subarray(end - WINDOW_LENGTH, end));
    if (rms >= MIN_AUDIBLE_RMS) audibleWindowCount += 1;
  }
  return audibleWindowCount * WINDOW_SEC < MIN_AUDIBLE_SEC;
}
