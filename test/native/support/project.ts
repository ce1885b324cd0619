import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const ROOT = resolve(__dirname, '../../..');
export const PLATFORMS = ['android', 'ios'];

export const resolvePath = (...segments) => resolve(ROOT, ...segments);
export const readText = path => readFileSync(resolvePath(path), 'utf8');
export const readJson = path => JSON.parse(readText(path));

export const LIBRARIES = Object.keys(readJson('package.json').dependencies).filter(
  name => name !== 'react-native',
);

/** Returns the absolute path of every file under `directory`, or none if it does not exist. */
export function listFiles(directory) {
  const root = resolvePath(directory);
  if (!existsSync(root)) return [];
  return readdirSync(root, { recursive: true })
    .map(entry => join(root, entry))
    .filter(path => statSync(path).isFile());
}

export function createOutputDirectory(name) {
  const directory = resolvePath('.local/native', name);
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  return directory;
}
