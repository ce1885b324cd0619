// @dr.pogodin/react-native-fs on a real temporary folder, as strict as its stricter platform.
import { createHash } from 'node:crypto';
import * as disk from 'node:fs';
import { tmpdir } from 'node:os';

// The space catches an address that is used as a path without being decoded.
const root = disk.mkdtempSync(`${tmpdir()}/pakka phone `);

export const DocumentDirectoryPath = `${root}/Documents`;
export const CachesDirectoryPath = `${root}/Caches`;
export const TemporaryDirectoryPath = `${root}/tmp`;

export const exists = async path => disk.existsSync(path);
export const stat = async path => disk.statSync(path);
export const mkdir = jest.fn(async path => disk.mkdirSync(path, { recursive: true }));
export const unlink = jest.fn(async path => disk.rmSync(path, { recursive: true }));
export const copyFile = async (from, to) =>
  disk.copyFileSync(from, to, disk.constants.COPYFILE_EXCL);
export const writeFile = async (path, data, encoding) => disk.writeFileSync(path, data, encoding);
export const readDir = async path =>
  disk.readdirSync(path).map(name => ({ name, path: `${path}/${name}` }));
export const hash = async (path, algorithm) =>
  createHash(algorithm).update(disk.readFileSync(path)).digest('hex');
export const read = async (path, length, position, encoding) =>
  disk
    .readFileSync(path)
    .toString(encoding === 'ascii' ? 'latin1' : encoding, position, position + length);

export const removeDisk = () => disk.rmSync(root, { recursive: true });

export function resetDisk() {
  removeDisk();
  for (const folder of [DocumentDirectoryPath, CachesDirectoryPath, TemporaryDirectoryPath]) {
    disk.mkdirSync(folder, { recursive: true });
  }
}

/** A file as a picker leaves it. */
export function pickedFile(name, contentType, bytes) {
  const path = `${TemporaryDirectoryPath}/${name}`;
  disk.writeFileSync(path, bytes);
  return { uri: encodeURI(`file://${path}`), contentType, bytes: bytes.length, durationSec: null };
}

export const bytesAt = uri => disk.readFileSync(decodeURI(uri).slice('file://'.length));
