import fc from 'fast-check';
import { TEST_MODEL_DIRECTORY } from '../../../dev/speech/modelsDirectory';
import { createSpeechRecognizer } from '../../../functions/src/speech/createSpeechRecognizer';
import { readClip, SAMPLE_TRANSCRIPTS } from '../../support/voiceClips';

const recognizer = createSpeechRecognizer(TEST_MODEL_DIRECTORY);
const transcribeClip = clip => recognizer.transcribe(clip, ['te']);

beforeAll(() => {
  // The demuxer and the Opus decoder log the corruption that they find.
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
});

describe.each([
  { fileName: 'te-16khz-mono.m4a', headerLength: 1100 },
  { fileName: 'te.webm', headerLength: 200 },
  { fileName: 'te.wav', headerLength: 44 },
])('fuzzing $fileName', ({ fileName, headerLength }) => {
  const original = readClip(fileName);

  it('rejects random bytes after any part of the file signature', () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(16),
        fc.uint8Array({ maxLength: 2000, size: 'max' }),
        async (prefixLength, randomBytes) => {
          const clip = Buffer.concat([original.subarray(0, prefixLength), randomBytes]);
          expect(await transcribeClip(clip)).toEqual({ problem: 'clipUnreadable' });
        },
      ),
      { numRuns: 50 },
    ));

  it('rejects a truncated file', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(Math.floor(original.length * 0.8)), async length => {
        expect(await transcribeClip(original.subarray(0, length))).toEqual({
          problem: 'clipUnreadable',
        });
      }),
      { numRuns: 30 },
    ));

  it('resolves for mutated files, and still transcribes the original afterwards', async () => {
    const byteOffset = fc.oneof(fc.nat(headerLength), fc.nat(original.length - 1));
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(byteOffset, fc.nat(255)), { minLength: 1 }),
        async mutations => {
          const clip = Buffer.from(original);
          for (const [offset, value] of mutations) clip[offset] = value;
          await expect(transcribeClip(clip)).resolves.toBeDefined();
        },
      ),
      { numRuns: 40 },
    );
    expect(await transcribeClip(original)).toEqual({ transcripts: { te: SAMPLE_TRANSCRIPTS.te } });
  });
});
