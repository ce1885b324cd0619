// Everything about the phone builds that can be checked without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join, relative, resolve, sep } from 'node:path';

const ROOT = resolve(__dirname, '../..');
const OUT = join(ROOT, '.local/native');
const PLATFORMS = ['android', 'ios'];
const HERMES_FOLDERS = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };

const inModules = (...parts) => join(ROOT, 'node_modules', ...parts);
const readJson = path => JSON.parse(readFileSync(path, 'utf8'));
const sizeOf = path => `${(statSync(path).size / 1e6).toFixed(2)} MB`;

function run(program, args) {
  const { error, status, stdout, stderr } = spawnSync(program, args, {
    cwd: ROOT,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  assert.ifError(error);
  assert(status === 0, `${[program, ...args].join(' ')} failed:\n${stdout}${stderr}`);
  return stdout;
}

function reactNative(command, options = {}) {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]);
  return run(process.execPath, [inModules('react-native/cli.js'), command, ...flags]);
}

function checkAutolinking() {
  const linked = JSON.parse(reactNative('config')).dependencies;
  const libraries = Object.keys(readJson(join(ROOT, 'package.json')).dependencies).filter(
    name => name !== 'react-native',
  );
  const hasNativeCode = {
    android: name => existsSync(inModules(name, 'android')),
    ios: name => readdirSync(inModules(name)).some(file => file.endsWith('.podspec')),
  };
  for (const platform of PLATFORMS) {
    const native = libraries.filter(hasNativeCode[platform]);
    const missed = native.filter(name => !linked[name]?.platforms[platform]);
    assert(missed.length === 0, `Not linked on ${platform}: ${missed.join(', ')}`);
    console.log(`${platform}: ${native.length} native libraries link`);
  }
}

function checkCodegen(platform) {
  const outputPath = join(OUT, `codegen-${platform}`);
  reactNative('codegen', { platform, outputPath });
  const headers = readdirSync(outputPath, { recursive: true }).filter(file => file.endsWith('.h'));
  assert(headers.length > 0, `Codegen wrote no headers for ${platform}.`);
  console.log(`${platform}: codegen wrote ${headers.length} headers`);
}

/** Gives the bundle's path, and its source files relative to the project. */
function bundle(platform, entry, { dev }) {
  const path = join(OUT, `${platform}-${dev ? 'debug' : 'release'}.js`);
  reactNative('bundle', {
    platform,
    dev,
    // As Gradle and Xcode do: Hermes needs no minifier.
    minify: false,
    'entry-file': entry,
    'bundle-output': path,
    'sourcemap-output': `${path}.map`,
  });
  const sources = readJson(`${path}.map`).sources.map(source =>
    relative(ROOT, resolve(ROOT, source)).replaceAll(sep, '/'),
  );
  assert(sources.includes(entry), `The source map of ${path} does not name ${entry}.`);
  return { path, sources };
}

function checkRelease(platform) {
  const { path, sources } = bundle(platform, 'index.js', { dev: false });
  const leaked = sources.filter(source => /^(dev|test)\//.test(source));
  assert(leaked.length === 0, `The ${platform} release holds ${leaked.join(', ')}.`);

  const bytecode = `${path}.hbc`;
  const hermesc = inModules('hermes-compiler/hermesc', HERMES_FOLDERS[process.platform], 'hermesc');
  run(hermesc, ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecode, path]);
  console.log(
    `${platform}: the release is ${sizeOf(bytecode)} of bytecode, from ${sizeOf(path)} of JavaScript in ${sources.length} files`,
  );
}

function checkDebug(platform) {
  const { path } = bundle(platform, 'dev/index.js', { dev: true });
  console.log(`${platform}: dev/index.js bundles to ${sizeOf(path)}`);
}

try {
  rmSync(OUT, { recursive: true, force: true });
  mkdirSync(OUT, { recursive: true });
  checkAutolinking();
  PLATFORMS.forEach(checkCodegen);
  PLATFORMS.forEach(checkRelease);
  // One platform is enough: what dev/index.js adds to a release is the same on both.
  checkDebug('android');
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
