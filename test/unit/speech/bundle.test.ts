import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from '../../../dev/stack/paths';
import { getClipPath, SAMPLE_TRANSCRIPTS } from '../../support/voiceClips';

// At the same depth as the emulator's bundle.
const BUNDLE_PATH = join(ROOT, `.local/speech-${process.pid}/functions.js`);
const expected = { transcripts: { te: SAMPLE_TRANSCRIPTS.te } };
let buildResult;

beforeAll(async () => {
  buildResult = await build({
    entryPoints: [join(__dirname, 'bundleEntry.ts')],
    outfile: BUNDLE_PATH,
    bundle: true,
    platform: 'node',
    packages: 'external',
    metafile: true,
  });
});
afterAll(() => rmSync(dirname(BUNDLE_PATH), { recursive: true }));

function runBundle(fileNames, modelsDirectory = '') {
  const env = { ...process.env, SPEECH_MODELS_DIRECTORY: modelsDirectory };
  return JSON.parse(
    execFileSync(process.execPath, [BUNDLE_PATH, ...fileNames.map(getClipPath)], { env }),
  );
}

describe('the recognizer in a CommonJS bundle', () => {
  it('transcribes every format with the test model', () => {
    expect(runBundle(['te.m4a', 'te.webm', 'te.wav'])).toEqual([expected, expected, expected]);
  });

  it('imports every package lazily', () => {
    const [{ imports }] = Object.values(buildResult.metafile.outputs);
    const packageImports = imports.filter(({ path }) => !path.startsWith('node:'));
    expect(new Set(packageImports.map(({ kind }) => kind))).toEqual(new Set(['dynamic-import']));
  });

  it('uses SPEECH_MODELS_DIRECTORY instead of the test model', () => {
    expect(runBundle(['te.wav'], dirname(BUNDLE_PATH))).toEqual([{ problem: 'voiceUnavailable' }]);
  });

  it('resolves a relative SPEECH_MODELS_DIRECTORY against functions/', () => {
    expect(runBundle(['te.wav'], '../dev/speech/model')).toEqual([expected]);
  });
});
