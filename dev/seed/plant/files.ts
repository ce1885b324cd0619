import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { currentStack } from '../../stack/environment';
import { ROOT } from '../../stack/paths';
import { mediaFolderOf } from '../../standIns/mediaFolder';
import type { Picture } from '../catalogue/gallery';
import { drawPaper } from '../pictures/drawPaper';
import { drawPicture } from '../pictures/drawPicture';

const THUMB_WIDTH = 720;
/** Half of an SVG's own 72 dots an inch: a quarter of the work, and still easy to read. */
const PAPER_DENSITY = 36;

export interface StoredPhoto {
  storagePath: string;
  thumbPath: string;
}

const jpegs = new Map<string, Promise<Buffer>>();

function encodeOnce(key: unknown[], image: () => ReturnType<typeof sharp>): Promise<Buffer> {
  const jpeg = jpegs.get(key.join()) ?? image().jpeg().toBuffer();
  jpegs.set(key.join(), jpeg);
  return jpeg;
}

export async function plantPhoto(uploaderId: string, picture: Picture): Promise<StoredPhoto> {
  const { scene, seed } = picture;
  const full = await encodeOnce([scene, seed], () => sharp(Buffer.from(drawPicture(scene, seed))));
  const thumb = await encodeOnce([scene, seed, THUMB_WIDTH], () => sharp(full).resize(THUMB_WIDTH));
  const put = (bytes: Buffer): Promise<string> =>
    mediaFolderOf(currentStack()).put({ bytes, uploaderId, visibility: 'public' });
  return { storagePath: await put(full), thumbPath: await put(thumb) };
}

/** Stores a private picture of a document, and gives its path. */
export async function plantPaper(
  uploaderId: string,
  heading: string,
  lines: string[],
): Promise<string> {
  const bytes = await encodeOnce([heading, lines], () =>
    sharp(Buffer.from(drawPaper(heading, lines)), { density: PAPER_DENSITY }),
  );
  return mediaFolderOf(currentStack()).put({ bytes, uploaderId, visibility: 'private' });
}

/** Stores a short pan across one of the drawn rooms, and gives its path. */
export async function plantVideo(uploaderId: string): Promise<string> {
  const bytes = await readFile(join(ROOT, 'dev/seed/pictures/walkthrough.mp4'));
  return mediaFolderOf(currentStack()).put({ bytes, uploaderId, visibility: 'public' });
}
