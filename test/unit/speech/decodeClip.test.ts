import { MAX_CLIP_BYTES } from '../../../domain/advisor/voiceClip';
import { MODEL_SAMPLE_RATE } from '../../../functions/src/speech/audioLimits';
import { decodeClip } from '../../../functions/src/speech/decodeClip';
import { buildLoopedClip, buildWav, readClip } from '../../support/voiceClips';

const getProblem = async clip => (await decodeClip(clip)).problem;

describe.each(['te-48khz-stereo.m4a', 'te.webm'])('the duration limit for %s', fileName => {
  it('accepts a clip within the tolerance', async () => {
    const { samples } = await decodeClip(await buildLoopedClip(fileName, 60.7));
    expect(samples.length / MODEL_SAMPLE_RATE).toBeCloseTo(60.7, 0);
  });

  it('rejects a clip whose header exceeds the limit', async () => {
    const clip = await buildLoopedClip(fileName, 31, { timestampScale: 2 });
    expect(await getProblem(clip)).toBe('clipTooLong');
  });

  it('rejects a long clip whose header understates its duration', async () => {
    const clip = await buildLoopedClip(fileName, 62, { timestampScale: 0.5 });
    expect(await getProblem(clip)).toBe('clipTooLong');
  });
});

describe('decodeClip', () => {
  it('rejects a file above MAX_CLIP_BYTES', async () => {
    const clip = Buffer.concat([readClip('te.wav')], MAX_CLIP_BYTES + 1);
    expect(await getProblem(clip)).toBe('clipTooLong');
  });

  it.each([{ sampleRate: 4_000 }, { sampleRate: 96_000 }, { channelCount: 3 }])(
    'rejects the unsupported format %j',
    async format => {
      expect(await getProblem(await buildWav(format))).toBe('clipUnreadable');
    },
  );

  it.each([
    [NaN, 0],
    [1e38, 1],
    [-Infinity, -1],
  ])('clamps the sample %d to %d', async (sample, expected) => {
    const { samples } = await decodeClip(await buildWav({ getSample: () => sample }));
    expect(samples[0]).toBe(expected);
  });

  it('rejects a fragmented MP4 file', async () => {
    const clip = await buildLoopedClip('te.m4a', 2, { mp4Options: { fastStart: 'fragmented' } });
    expect(await getProblem(clip)).toBe('clipUnreadable');
  });

  it('averages stereo channels', async () => {
    const clip = await buildWav({
      channelCount: 2,
      getSample: (_, channelIndex) => [0.2, 0.6][channelIndex],
    });
    expect((await decodeClip(clip)).samples[100]).toBeCloseTo(0.4);
  });
});
