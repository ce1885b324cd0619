import { JPEG } from '../../../domain/files';
import { Refusal } from '../../../domain/refusal';
import type { KeptFiles, PickedFile } from '../../../src/services/device';
import { fitWithin, JPEG_QUALITY_PERCENT } from '../../../src/utils/photoSize';

const bytesOf = async (file: PickedFile) => (await fetch(file.uri)).blob();

/** Decoding applies the EXIF orientation, and a canvas carries no metadata. */
async function redraw(photo: Blob, maxEdge: number): Promise<Blob> {
  const bitmap = await createImageBitmap(photo).catch(() => {
    throw new Refusal('fileRefused');
  });
  const { width, height } = fitWithin(bitmap, maxEdge);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas to draw on.');
  // JPEG has no transparency, which would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.convertToBlob({ type: JPEG, quality: JPEG_QUALITY_PERCENT / 100 });
}

/** Files live in the Cache API, so they survive a reload as a phone's survive a restart. */
export function createKeptFiles(phoneName: string): KeptFiles {
  const folder = () => caches.open(phoneName);
  const uris = new Map<string, string>();

  async function save(bytes: Blob): Promise<string> {
    const name = crypto.randomUUID();
    await (await folder()).put(name, new Response(bytes));
    return name;
  }

  function revoke(name: string): void {
    const uri = uris.get(name);
    if (uri) URL.revokeObjectURL(uri);
    uris.delete(name);
  }

  return {
    keep: async file => save(await bytesOf(file)),
    keepPhoto: async (file, maxEdge) => save(await redraw(await bytesOf(file), maxEdge)),

    async uriOf(name) {
      const bytes = await (await (await folder()).match(name))?.blob();
      if (!bytes) throw new Error(`The kept file ${name} is gone.`);
      const uri = uris.get(name) ?? URL.createObjectURL(bytes);
      uris.set(name, uri);
      return uri;
    },

    async discard(name) {
      revoke(name);
      await (await folder()).delete(name);
    },

    discardCapture: async ({ uri }) => URL.revokeObjectURL(uri),

    async discardAll() {
      [...uris.keys()].forEach(revoke);
      await caches.delete(phoneName);
    },
  };
}
