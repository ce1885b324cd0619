import { join, relative, sep } from 'node:path';
import { runCommand, runReactNative } from './commands';
import { createOutputDirectory, readJson, resolvePath, ROOT } from './project';

const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };

/** The defaults match a Gradle or Xcode release, which does not minify the input to Hermes. */
export function buildBundle(name, { platform, entry = 'index.js', dev = false, minify = false }) {
  const outputDirectory = createOutputDirectory(name);
  const bundlePath = join(outputDirectory, 'bundle.js');
  const assetsDirectory = join(outputDirectory, 'assets');
  runReactNative('bundle', {
    platform,
    dev,
    minify,
    'entry-file': entry,
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': assetsDirectory,
  });
  const sources = readJson(`${bundlePath}.map`).sources.map(source =>
    relative(ROOT, resolvePath(source)).replaceAll(sep, '/'),
  );
  return { bundlePath, assetsDirectory, sources };
}

/** Returns the path of the bytecode file. */
export function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const hermesc = resolvePath(
    'node_modules/hermes-compiler/hermesc',
    HERMESC_DIRECTORIES[process.platform],
    'hermesc',
  );
  runCommand(hermesc, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return bytecodePath;
}
