import { assertDurationWithinLimit, assertSupportedFormat, MAX_DURATION_SEC } from './audioLimits';
import type { AudioChunk } from './decodeTrack';

interface Waveform {
  samples: Float32Array;
  sampleRate: number;
}

function downmixToMono([left = new Float32Array(), right]: Float32Array[]): Float32Array {
  return right ? left.map((sample, index) => (sample + (right[index] ?? 0)) / 2) : left;
}

/** sherpa-onnx aborts the process on a sample that is NaN or large enough to overflow. */
function clampSample(sample: number): number {
  return Number.isNaN(sample) ? 0 : Math.max(-1, Math.min(1, sample));
}

/** Concatenates `chunks` as mono. Enforces the limits again, because a header can be wrong. */
export async function collectWaveform(chunks: AsyncIterable<AudioChunk>): Promise<Waveform> {
  let buffer: Waveform | undefined;
  let sampleCount = 0;
  for await (const { channelData, sampleRate } of chunks) {
    assertSupportedFormat(sampleRate, channelData.length);
    buffer ??= { samples: new Float32Array(MAX_DURATION_SEC * sampleRate), sampleRate };
    if (sampleRate !== buffer.sampleRate) {
      throw new Error(`sampleRate changed from ${buffer.sampleRate} to ${sampleRate}.`);
    }
    const samples = downmixToMono(channelData).map(clampSample);
    assertDurationWithinLimit((sampleCount + samples.length) / sampleRate);
    buffer.samples.set(samples, sampleCount);
    sampleCount += samples.length;
  }
  if (!buffer) throw new Error('The track decoded to no samples.');
  return { ...buffer, samples: buffer.samples.subarray(0, sampleCount) };
}
