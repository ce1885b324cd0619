import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { before, describe, it } from 'node:test';
import { buildBundle, compileBytecode } from './support/bundle';
import { hasBrokenLiveBinding } from './support/liveBindings';
import { LIBRARIES, listFiles, PLATFORMS } from './support/project';

const ANDROID_SIZE_LIMIT = 7_000_000;

/** Gradle copies these into the app, so they are not among Metro's assets. */
const FONT_PATHS = LIBRARIES.flatMap(library => listFiles(`node_modules/${library}/fonts`));

const sumFileSizes = paths => paths.reduce((total, path) => total + statSync(path).size, 0);
const formatSize = byteCount => `${(byteCount / 1e6).toFixed(2)} MB`;

function measureTotalSize(context, codePath, assetsDirectory) {
  const codeSize = sumFileSizes([codePath]);
  const assetsSize = sumFileSizes([...listFiles(assetsDirectory), ...FONT_PATHS]);
  context.diagnostic(`${formatSize(codeSize)} of code + ${formatSize(assetsSize)} of assets`);
  return codeSize + assetsSize;
}

for (const platform of PLATFORMS) {
  describe(`the ${platform} release bundle`, () => {
    let bundle;

    before(() => {
      bundle = buildBundle(`${platform}-release`, { platform });
    });

    it('contains no file from dev/ or test/', () => {
      assert(bundle.sources.includes('index.js'), 'The source map does not list index.js.');
      assert.deepEqual(
        bundle.sources.filter(source => /^(dev|test)\//.test(source)),
        [],
      );
    });

    it('has live bindings only in the packages that babel.config.js lists', () => {
      const modulePaths = bundle.sources.filter(source => /\.(m?js|jsx|tsx?)$/.test(source));
      assert.deepEqual(modulePaths.filter(hasBrokenLiveBinding), []);
    });

    it('compiles to Hermes bytecode', context => {
      measureTotalSize(context, compileBytecode(bundle.bundlePath), bundle.assetsDirectory);
    });
  });
}

describe('the minified android bundle', () => {
  it(`is under ${formatSize(ANDROID_SIZE_LIMIT)} with its assets`, context => {
    const bundle = buildBundle('android-minified', { platform: 'android', minify: true });
    const totalSize = measureTotalSize(context, bundle.bundlePath, bundle.assetsDirectory);
    assert(totalSize < ANDROID_SIZE_LIMIT, `The total size is ${formatSize(totalSize)}.`);
  });
});

describe('the debug bundle', () => {
  // One platform is enough: what dev/index.js adds to a release is the same on both.
  it('builds from dev/index.js', () => {
    const entry = 'dev/index.js';
    const { sources } = buildBundle('android-debug', { platform: 'android', entry, dev: true });
    assert(sources.includes(entry), `The source map does not list ${entry}.`);
  });
});
