import { MAX_CLIP_BYTES } from '../../../domain/advisor/voiceClip';
import { assertDurationWithinLimit, DurationLimitError, MODEL_SAMPLE_RATE } from './audioLimits';
import { collectWaveform } from './collectWaveform';
import { decodeTrack } from './decodeTrack';
import { loadLibraries, type Libraries } from './loadLibraries';
import { openAudioTrack } from './openAudioTrack';
import type { ClipProblem } from './speechRecognizer';

/** Encoder delay and dropped frames make an intact clip slightly shorter than its header says. */
const MAX_MISSING_SEC = 0.5;

async function decodeSamples(clip: Uint8Array, libraries: Libraries): Promise<Float32Array> {
  const track = await openAudioTrack(clip, libraries);
  // A streamed WebM file declares no duration.
  const declaredSec = (await track.getDurationFromMetadata()) ?? 0;
  assertDurationWithinLimit(declaredSec);

  const { samples, sampleRate } = await collectWaveform(decodeTrack(track, libraries));
  const decodedSec = samples.length / sampleRate;
  if (declaredSec - decodedSec > MAX_MISSING_SEC) {
    throw new Error(`Truncated clip: decodedSec ${decodedSec}, declaredSec ${declaredSec}.`);
  }
  if (sampleRate === MODEL_SAMPLE_RATE) return samples;
  return new libraries.sherpa.LinearResampler(sampleRate, MODEL_SAMPLE_RATE).flush(samples);
}

/** Decodes an untrusted m4a, WebM or WAV file to mono samples at `MODEL_SAMPLE_RATE`. */
export async function decodeClip(
  clip: Uint8Array,
): Promise<{ samples: Float32Array } | { problem: ClipProblem }> {
  if (clip.byteLength > MAX_CLIP_BYTES) return { problem: 'clipTooLong' };

  // Outside the try block, so that a broken installation is not reported as an unreadable clip.
  const libraries = await loadLibraries();
  try {
    return { samples: await decodeSamples(clip, libraries) };
  } catch (error) {
    return { problem: error instanceof DurationLimitError ? 'clipTooLong' : 'clipUnreadable' };
  }
}
