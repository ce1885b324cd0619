import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sherpa from 'sherpa-onnx-node';
import { TEST_MODEL_DIRECTORY } from '../../../dev/speech/modelsDirectory';
import { LANGUAGES } from '../../../domain/language';
import { createSpeechRecognizer } from '../../../functions/src/speech/createSpeechRecognizer';
import { buildWav, readClip, SAMPLE_TRANSCRIPTS } from '../../support/voiceClips';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'pakka-speech-'));
const recognizer = createSpeechRecognizer(TEST_MODEL_DIRECTORY);
const teluguClip = readClip('te.wav');

afterEach(() => jest.restoreAllMocks());
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

/** Copies the test model's files to `paths` in a new directory. */
function createModelsDirectory(paths) {
  const directory = mkdtempSync(join(temporaryDirectory, 'models-'));
  for (const path of paths) {
    const sourceName = path.endsWith('.onnx') ? 'model.onnx' : 'tokens.txt';
    cpSync(join(TEST_MODEL_DIRECTORY, sourceName), join(directory, path));
  }
  return directory;
}

const transcribeSample = directory =>
  createSpeechRecognizer(directory).transcribe(teluguClip, LANGUAGES);

describe('transcription', () => {
  it.each([
    ['en.m4a', 'en'],
    ['hi.m4a', 'hi'],
    ['te.m4a', 'te'],
    ['te-16khz-mono.m4a', 'te'],
    ['te-48khz-stereo.m4a', 'te'],
    ['te.wav', 'te'],
    ['te.webm', 'te'],
  ])('transcribes %s', async (fileName, language) => {
    expect(await recognizer.transcribe(readClip(fileName), [language])).toEqual({
      transcripts: { [language]: SAMPLE_TRANSCRIPTS[language] },
    });
  });

  it('isolates concurrent calls', async () => {
    const results = await Promise.all(
      LANGUAGES.map(language => recognizer.transcribe(readClip(`${language}.m4a`), [language])),
    );
    expect(results).toEqual(
      LANGUAGES.map(language => ({ transcripts: { [language]: SAMPLE_TRANSCRIPTS[language] } })),
    );
  });

  it('reports silence without running a model', async () => {
    const decodeAsync = jest.spyOn(sherpa.OfflineRecognizer.prototype, 'decodeAsync');
    expect(await recognizer.transcribe(await buildWav({}), LANGUAGES)).toEqual({
      problem: 'clipSilent',
    });
    expect(decodeAsync).not.toHaveBeenCalled();
  });

  it('reports silence when no model recognizes a word', async () => {
    jest.spyOn(sherpa.OfflineRecognizer.prototype, 'decodeAsync').mockResolvedValue({ text: ' ' });
    expect(await recognizer.transcribe(teluguClip, LANGUAGES)).toEqual({ problem: 'clipSilent' });
  });
});

describe('the models directory', () => {
  const expected = SAMPLE_TRANSCRIPTS.te;

  it('runs a root model once for all languages', async () => {
    const decodeAsync = jest.spyOn(sherpa.OfflineRecognizer.prototype, 'decodeAsync');
    expect(await transcribeSample(TEST_MODEL_DIRECTORY)).toEqual({
      transcripts: { en: expected, hi: expected, te: expected },
    });
    expect(decodeAsync).toHaveBeenCalledTimes(1);
  });

  it('transcribes only languages that have a model and tokens', async () => {
    const directory = createModelsDirectory([
      'en/model.onnx',
      'hi/model.onnx',
      'hi/tokens.txt',
      'te/model.int8.onnx',
      'te/tokens.txt',
    ]);
    expect(await transcribeSample(directory)).toEqual({
      transcripts: { hi: expected, te: expected },
    });
  });

  it("prefers a language's model to the root model", async () => {
    const createAsync = jest.spyOn(sherpa.OfflineRecognizer, 'createAsync');
    const directory = createModelsDirectory([
      'model.onnx',
      'tokens.txt',
      'te/model.onnx',
      'te/tokens.txt',
    ]);
    await createSpeechRecognizer(directory).transcribe(teluguClip, ['te']);
    const [{ modelConfig }] = createAsync.mock.lastCall;
    expect(modelConfig.nemoCtc.model).toBe(join(directory, 'te/model.onnx'));
  });

  it('loads a model once per process', async () => {
    const createAsync = jest.spyOn(sherpa.OfflineRecognizer, 'createAsync');
    const directory = createModelsDirectory(['model.onnx', 'tokens.txt']);
    await Promise.all([transcribeSample(directory), transcribeSample(directory)]);
    expect(createAsync).toHaveBeenCalledTimes(1);
  });

  it('reports voiceUnavailable when the directory does not exist', async () => {
    expect(await transcribeSample(join(temporaryDirectory, 'missing'))).toEqual({
      problem: 'voiceUnavailable',
    });
  });
});
