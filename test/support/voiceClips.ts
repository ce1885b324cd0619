import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../../dev/stack/paths';

export const SAMPLE_TRANSCRIPTS = {
  en: 'two b h k flat in gachibowli under fifty lakh',
  hi: 'गाचीबौली में पचास लाख के अंदर दो बीएचके फ्लैट चाहिए',
  te: 'గచ్చిబౌలి లో యాభై లక్షల లోపు రెండు బీహెచ్కే ఫ్లాట్ కావాలి',
};

export const getClipPath = fileName => join(ROOT, 'dev/speech/clips', fileName);
export const readClip = fileName => readFileSync(getClipPath(fileName));

// A static import would load a second, CommonJS copy beside the decoder's ES module.
const importMediabunny = () => import('mediabunny');

/** Loops a sample clip's packets. A `timestampScale` below 1 makes the file understate its duration. */
export async function buildLoopedClip(
  fileName,
  durationSec,
  { timestampScale = 1, mp4Options = {} } = {},
) {
  const mediabunny = await importMediabunny();
  const input = new mediabunny.Input({
    source: new mediabunny.BufferSource(readClip(fileName)),
    formats: mediabunny.ALL_FORMATS,
  });
  const track = await input.getPrimaryAudioTrack();
  const packets = [];
  for await (const packet of new mediabunny.EncodedPacketSink(track).packets())
    packets.push(packet);
  // The last packet can be shorter than the others.
  const lastPacket = packets.pop();
  const packetSec = (lastPacket.timestamp - packets[0].timestamp) / packets.length;

  const format = fileName.endsWith('.webm')
    ? new mediabunny.WebMOutputFormat()
    : new mediabunny.Mp4OutputFormat(mp4Options);
  const output = new mediabunny.Output({ format, target: new mediabunny.BufferTarget() });
  const source = new mediabunny.EncodedAudioPacketSource(await track.getCodec());
  output.addAudioTrack(source);
  await output.start();

  const decoderConfig = await track.getDecoderConfig();
  const duration = packetSec * timestampScale;
  for (let index = 0; index * packetSec < durationSec; index++) {
    const packet = packets[index % packets.length].clone({ timestamp: index * duration, duration });
    await source.add(packet, { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}

/** A 32-bit float WAV file of the values of `getSample(timeSec, channelIndex)`. */
export async function buildWav({
  durationSec = 1,
  sampleRate = 16_000,
  channelCount = 1,
  getSample = () => 0,
}) {
  const mediabunny = await importMediabunny();
  const samples = Float32Array.from(
    { length: Math.round(durationSec * sampleRate) * channelCount },
    (_, index) => getSample(Math.floor(index / channelCount) / sampleRate, index % channelCount),
  );
  const output = new mediabunny.Output({
    format: new mediabunny.WavOutputFormat(),
    target: new mediabunny.BufferTarget(),
  });
  const source = new mediabunny.EncodedAudioPacketSource('pcm-f32');
  output.addAudioTrack(source);
  await output.start();
  await source.add(
    new mediabunny.EncodedPacket(new Uint8Array(samples.buffer), 'key', 0, durationSec),
    {
      decoderConfig: { codec: 'pcm-f32', sampleRate, numberOfChannels: channelCount },
    },
  );
  await output.finalize();
  return Buffer.from(output.target.buffer);
}
