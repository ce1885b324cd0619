import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { runReactNative } from './support/commands';
import {
  createOutputDirectory,
  LIBRARIES,
  listFiles,
  PLATFORMS,
  resolvePath,
} from './support/project';

function hasNativeCode(library, platform) {
  const entries = readdirSync(resolvePath('node_modules', library));
  return platform === 'android'
    ? entries.includes('android')
    : entries.some(entry => entry.endsWith('.podspec'));
}

const { dependencies } = JSON.parse(runReactNative('config'));

for (const platform of PLATFORMS) {
  test(`${platform}: every library with native code is autolinked`, () => {
    const unlinked = LIBRARIES.filter(
      library => hasNativeCode(library, platform) && !dependencies[library]?.platforms[platform],
    );
    assert.deepEqual(unlinked, []);
  });

  test(`${platform}: codegen writes headers`, () => {
    const outputPath = createOutputDirectory(`${platform}-codegen`);
    runReactNative('codegen', { platform, outputPath });
    assert(
      listFiles(outputPath).some(path => path.endsWith('.h')),
      `${outputPath} has no header.`,
    );
  });
}
