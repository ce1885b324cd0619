import { read } from '@dr.pogodin/react-native-fs';
import { createReader } from 'exifreader/core';
import { gif, jpeg, png, webp } from 'exifreader/formats';
import { Orientation } from 'exifreader/tags/exif';
import { Platform } from 'react-native';
import { Images, type Image, type RawPixelData } from 'react-native-nitro-image';
import { Refusal } from '../../domain/refusal';
import { fitWithin, JPEG_QUALITY_PERCENT } from '../utils/photoSize';

/** A JPEG's EXIF block is 64 KB at most, and comes before the picture. */
const HEADER_BYTES = 128 * 1024;

/** Stretched into a backdrop, because the library's own colour fill needs Android 8. */
const WHITE_PIXEL: RawPixelData = {
  buffer: new Uint8Array(4).fill(255).buffer,
  width: 1,
  height: 1,
  pixelFormat: 'RGBA',
};

/** What sets each EXIF orientation upright: a clockwise turn, then a left-to-right flip. */
const DEGREES: Record<number, number> = { 3: 180, 4: 180, 5: 90, 6: 90, 7: 270, 8: 270 };
const MIRRORED = [2, 4, 5, 7];

const exifReader = createReader({ formats: [jpeg, png, webp, gif], tags: [Orientation] });

async function orientationOf(path: string): Promise<number> {
  const header = await read(path, HEADER_BYTES, 0, 'ascii');
  const { exif } = await exifReader.load(
    Uint8Array.from(header, byte => byte.charCodeAt(0)).buffer,
  );
  return Number(exif?.Orientation?.value ?? 1);
}

/** Does what iOS does by itself: Android ignores the orientation tag and turns transparency black. */
async function uprightOnWhite(image: Image, orientation: number): Promise<Image> {
  const degrees = DEGREES[orientation];
  const turned = degrees ? await image.rotateAsync(degrees) : image;
  const upright = MIRRORED.includes(orientation) ? await turned.mirrorHorizontallyAsync() : turned;
  const { width, height } = upright;
  const paper = await Images.loadFromRawPixelData(WHITE_PIXEL).resizeAsync(width, height);
  return paper.renderIntoAsync(upright, 0, 0, width, height);
}

/** Only pixels are written, so no tag of the original survives, its GPS position included. */
export async function redrawPhoto(from: string, to: string, maxEdge: number): Promise<void> {
  const original = await Images.loadFromFileAsync(from).catch(() => {
    throw new Refusal('fileRefused');
  });
  try {
    const { width, height } = fitWithin(original, maxEdge);
    // Also for a small photo: on iOS this is the step that applies the orientation.
    const scaled = await original.resizeAsync(width, height);
    const photo =
      Platform.OS === 'android' ? await uprightOnWhite(scaled, await orientationOf(from)) : scaled;
    await photo.saveToFileAsync(to, 'jpg', JPEG_QUALITY_PERCENT);
  } finally {
    original.dispose();
  }
}
