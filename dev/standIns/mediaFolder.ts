import { createHash, createHmac, randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Visibility } from '../../domain/files';
import type { MediaStore, StoredFile } from '../../functions/src/ports';
import type { StackAddress } from '../stack/addresses';
import { webOrigin } from '../stack/environment';
import { localPath } from '../stack/paths';
import { clockOf } from './clock';
import { readFormat } from './readFormat';

export interface MediaFolder extends MediaStore {
  put(file: { bytes: Uint8Array; uploaderId: string; visibility: Visibility }): Promise<string>;
  /** Records a file whose bytes stay on a phone, at `uri`. */
  putOnPhone(file: StoredFile, uri: string): Promise<string>;
  isSealed(path: string): boolean;
  /** Whether these parts of an address came from `link`, and are still good. */
  admits(path: string, expires: number, signature: string): boolean;
  /** Where the file's bytes are on disk, if they are here. */
  locate(path: string): string | null;
}

interface Entry {
  file: StoredFile;
  signingKey: string;
  phoneUri?: string;
}

/** Only a path that this store could have made ever reaches the disk. */
const OWN_PATH = /^(public|private|phone)\/[\da-f-]{36}$/;

const sign = ({ signingKey }: Entry, expires: number) =>
  createHmac('sha256', signingKey).update(String(expires)).digest('hex');

/** Each file is a folder of its `bytes`, its `entry.json` and, once sealed, an empty `sealed`. */
export function createMediaFolder(dir: string, { origin = '', now = Date.now } = {}): MediaFolder {
  const find = (path: string, part: 'bytes' | 'entry.json' | 'sealed') => {
    const place = join(dir, path, part);
    return OWN_PATH.test(path) && existsSync(place) ? place : null;
  };

  function read(path: string): Entry | null {
    const place = find(path, 'entry.json');
    return place ? JSON.parse(readFileSync(place, 'utf8')) : null;
  }

  async function add(file: StoredFile, phoneUri?: string): Promise<string> {
    const path = `${phoneUri ? 'phone' : file.visibility}/${randomUUID()}`;
    const entry: Entry = { file, signingKey: randomUUID(), phoneUri };
    await mkdir(join(dir, path), { recursive: true });
    await writeFile(join(dir, path, 'entry.json'), JSON.stringify(entry));
    return path;
  }

  return {
    async put({ bytes, uploaderId, visibility }) {
      const sha256 = createHash('sha256').update(bytes).digest('hex');
      const format = await readFormat(bytes);
      const path = await add({ uploaderId, visibility, bytes: bytes.length, sha256, ...format });
      await writeFile(join(dir, path, 'bytes'), bytes);
      return path;
    },
    putOnPhone: add,
    inspect: async path => read(path)?.file ?? null,
    locate: path => find(path, 'bytes'),
    isSealed: path => find(path, 'sealed') !== null,
    async seal(path) {
      if (read(path)) await writeFile(join(dir, path, 'sealed'), '');
    },
    async link(path, lifetime) {
      const entry = read(path);
      if (!entry) throw new Error(`No file is stored at ${path}.`);
      if (entry.phoneUri) return entry.phoneUri;
      const expires = now() + lifetime;
      return `${origin}/stand-ins/media/${path}?expires=${expires}&signature=${sign(entry, expires)}`;
    },
    admits(path, expires, signature) {
      const entry = read(path);
      return entry !== null && now() < expires && signature === sign(entry, expires);
    },
    async removeUnsealed(uploaderId) {
      const paths = existsSync(dir) ? await readdir(dir, { recursive: true }) : [];
      const unsealed = paths.filter(
        path => read(path)?.file.uploaderId === uploaderId && !this.isSealed(path),
      );
      await Promise.all(unsealed.map(path => this.remove(path)));
    },
    async remove(path) {
      if (OWN_PATH.test(path)) await rm(join(dir, path), { recursive: true, force: true });
    },
  };
}

export const mediaFolderOf = (stack: StackAddress): MediaFolder =>
  createMediaFolder(localPath(stack, 'media'), {
    origin: webOrigin(stack),
    now: clockOf(stack).now,
  });
