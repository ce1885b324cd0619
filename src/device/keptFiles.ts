import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { KeptFiles } from '../services/device';
import { fileUri, makeFolder, newNameLike, pathOf, removeIfThere } from './paths';
import { redrawPhoto } from './redrawPhoto';

const FOLDER = `${DocumentDirectoryPath}/kept`;

const pathTo = (name: string) => `${FOLDER}/${name}`;

async function save(name: string, write: (path: string) => Promise<void>): Promise<string> {
  await makeFolder(FOLDER);
  await write(pathTo(name));
  return name;
}

/** The pickers, the PDF viewer and the image loader each leave copies under names of their own. */
async function emptyCaches(): Promise<void> {
  for (const folder of [CachesDirectoryPath, TemporaryDirectoryPath]) {
    const entries = await readDir(folder);
    // The system keeps entries there too, and may not let go of them.
    await Promise.allSettled(entries.map(({ path }) => unlink(path)));
  }
}

export const keptFiles: KeptFiles = {
  keep: ({ uri }) => save(newNameLike(uri), path => copyFile(pathOf(uri), path)),

  keepPhoto: ({ uri }, maxEdge) =>
    save(newNameLike('photo.jpg'), path => redrawPhoto(pathOf(uri), path, maxEdge)),

  async uriOf(name) {
    if (!(await exists(pathTo(name)))) throw new Error(`The kept file ${name} is gone.`);
    return fileUri(pathTo(name));
  },

  discard: name => removeIfThere(pathTo(name)),

  discardCapture: ({ uri }) => removeIfThere(pathOf(uri)),

  async discardAll() {
    await removeIfThere(FOLDER);
    await emptyCaches();
  },
};
