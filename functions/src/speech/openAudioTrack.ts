import type { InputAudioTrack } from 'mediabunny';
import { assertSupportedFormat } from './audioLimits';
import type { Libraries } from './loadLibraries';

const RIFF_SIZE_OFFSET = 4;
const FRAGMENT_BOX_TYPES = ['moof', 'traf', 'trun'];

/** Mediabunny clamps a WAV file's duration to the bytes present, which hides a truncation. */
function assertCompleteWav(clip: Uint8Array): void {
  const riffSize = new DataView(clip.buffer, clip.byteOffset).getUint32(RIFF_SIZE_OFFSET, true);
  if (riffSize > clip.byteLength) {
    throw new Error(`riffSize ${riffSize} exceeds the clip's ${clip.byteLength} bytes.`);
  }
}

/**
 * A 60-byte fragment can declare a million samples, and the demuxer iterates over them all. The
 * search covers the whole file, because a fragment index can point inside any other box.
 */
function assertUnfragmentedMp4(clip: Uint8Array): void {
  const bytes = Buffer.from(clip);
  if (FRAGMENT_BOX_TYPES.every(boxType => bytes.includes(boxType))) {
    throw new Error('Fragmented MP4 is not supported.');
  }
}

/** Parses the container's header. Rejects unless it describes one supported audio track. */
export async function openAudioTrack(
  clip: Uint8Array,
  { mediabunny }: Libraries,
): Promise<InputAudioTrack> {
  const { BufferSource, Input, MP4, WAVE, WEBM } = mediabunny;
  const input = new Input({ source: new BufferSource(clip), formats: [MP4, WEBM, WAVE] });
  const format = await input.getFormat();
  if (format === WAVE) assertCompleteWav(clip);
  if (format === MP4) assertUnfragmentedMp4(clip);

  const [track, ...otherTracks] = await input.getTracks();
  if (!track?.isAudioTrack() || otherTracks.length > 0) {
    throw new Error('The clip must contain one audio track and no other track.');
  }
  assertSupportedFormat(await track.getSampleRate(), await track.getNumberOfChannels());
  return track;
}
