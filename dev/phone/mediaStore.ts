import { copyFile, DocumentDirectoryPath, hash, stat } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Auth } from 'firebase/auth';
import { fileUri, makeFolder, newNameLike, pathOf, removeIfThere } from '../../src/device/paths';
import type { MediaStore } from '../../src/services/vendors';
import { callMediaRoute, MEDIA_ROUTE } from '../mediaClient';

const FOLDER = `${DocumentDirectoryPath}/stand-in-media`;

/**
 * Keeps the bytes on this phone and tells the dev server at `origin` only the facts about them.
 * Any other path, such as a sample photo's, is served by the dev server.
 */
export function createPhoneMediaStore(auth: Auth, origin: string): MediaStore {
  const routeTo = (path: string) => `${origin}${MEDIA_ROUTE}/${path}`;

  // Each path's file name, with a copy in memory because `urlOf` cannot wait.
  const savedNames = createAsyncStorage('stand-in-media');
  const names: Record<string, string | null> = {};
  const loaded = savedNames
    .getAllKeys()
    .then(async paths => Object.assign(names, await savedNames.getMany(paths)));

  return {
    urlOf: path => (names[path] ? fileUri(`${FOLDER}/${names[path]}`) : routeTo(path)),

    async put({ uri, contentType, visibility, signal }, onProgress) {
      const name = newNameLike(uri);
      const copy = `${FOLDER}/${name}`;
      try {
        await makeFolder(FOLDER);
        await copyFile(pathOf(uri), copy);
        onProgress(0.5);
        const body = JSON.stringify({
          visibility,
          contentType,
          bytes: (await stat(copy)).size,
          durationSec: null,
          sha256: await hash(copy, 'sha256'),
          uri: fileUri(copy),
        });
        const reply = await callMediaRoute(auth, routeTo('on-phone'), {
          method: 'POST',
          body,
          signal,
        });
        const { path }: { path: string } = await reply.json();
        await savedNames.setItem(path, name);
        names[path] = name;
        onProgress(1);
        return path;
      } catch (error) {
        await removeIfThere(copy);
        throw error;
      }
    },

    async remove(path) {
      await callMediaRoute(auth, routeTo(path), { method: 'DELETE' });
      await loaded;
      if (names[path]) await removeIfThere(`${FOLDER}/${names[path]}`);
      delete names[path];
      await savedNames.removeItem(path);
    },
  };
}
