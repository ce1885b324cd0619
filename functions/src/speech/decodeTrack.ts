import type { InputAudioTrack } from 'mediabunny';
import { MAX_DURATION_SEC, MODEL_SAMPLE_RATE } from './audioLimits';
import type { Libraries } from './loadLibraries';

export interface AudioChunk {
  channelData: Float32Array[];
  sampleRate: number;
}

/** The shortest frame that Opus allows. AAC frames are longer. */
const MIN_PACKET_SEC = 0.0025;
const MAX_PACKET_COUNT = MAX_DURATION_SEC / MIN_PACKET_SEC;

/** The count is bounded because packets that decode to no samples never reach the duration limit. */
async function* readPackets(
  track: InputAudioTrack,
  { mediabunny }: Libraries,
): AsyncGenerator<Uint8Array> {
  let packetCount = 0;
  for await (const packet of new mediabunny.EncodedPacketSink(track).packets()) {
    packetCount += 1;
    if (packetCount > MAX_PACKET_COUNT) throw new Error(`packetCount exceeds ${MAX_PACKET_COUNT}.`);
    yield packet.data;
  }
}

async function* decodeAac(
  track: InputAudioTrack,
  libraries: Libraries,
): AsyncGenerator<AudioChunk> {
  const description = (await track.getDecoderConfig())?.description;
  if (!(description instanceof Uint8Array))
    throw new Error('The AAC track has no AudioSpecificConfig.');

  const decoder = await libraries.aac.decoder({ asc: description });
  try {
    for await (const packet of readPackets(track, libraries)) {
      const chunk = decoder.decode(packet);
      // The first packet and corrupt packets produce no output.
      if (chunk.channelData.length > 0) yield chunk;
    }
  } finally {
    decoder.free();
  }
}

async function* decodeOpus(
  track: InputAudioTrack,
  libraries: Libraries,
): AsyncGenerator<AudioChunk> {
  // libopus downmixes and downsamples while it decodes.
  const decoder = new libraries.opus.OpusDecoder({ channels: 1, sampleRate: MODEL_SAMPLE_RATE });
  await decoder.ready;
  try {
    for await (const packet of readPackets(track, libraries)) {
      const chunk = decoder.decodeFrame(packet);
      const [error] = chunk.errors;
      if (error) throw new Error(error.message);
      yield chunk;
    }
  } finally {
    decoder.free();
  }
}

async function* decodePcm(
  track: InputAudioTrack,
  { mediabunny }: Libraries,
): AsyncGenerator<AudioChunk> {
  for await (const sample of new mediabunny.AudioSampleSink(track).samples()) {
    const channelData = Array.from({ length: sample.numberOfChannels }, (_, planeIndex) => {
      const channel = new Float32Array(sample.numberOfFrames);
      sample.copyTo(channel, { planeIndex, format: 'f32-planar' });
      return channel;
    });
    sample.close();
    yield { channelData, sampleRate: sample.sampleRate };
  }
}

/** Decodes incrementally, so that the caller can stop at the duration limit. */
export async function* decodeTrack(
  track: InputAudioTrack,
  libraries: Libraries,
): AsyncGenerator<AudioChunk> {
  const codec = await track.getCodec();
  const format = await track.input.getFormat();
  if (format === libraries.mediabunny.WAVE) yield* decodePcm(track, libraries);
  else if (codec === 'aac') yield* decodeAac(track, libraries);
  else if (codec === 'opus') yield* decodeOpus(track, libraries);
  else throw new Error(`Unsupported codec ${codec} in ${format.name}.`);
}
