import sharp from 'sharp';
import { drawPaper } from '../../../dev/seed/pictures/drawPaper';
import { drawPicture } from '../../../dev/seed/pictures/drawPicture';

const asJpeg = async (name, image) => ({
  name: `${name}.jpg`,
  mimeType: 'image/jpeg',
  buffer: await image.jpeg().toBuffer(),
});

export const photoFile = (scene = 'livingRoom', seed = 1) =>
  asJpeg(scene, sharp(Buffer.from(drawPicture(scene, seed))));

export const paperFile = heading =>
  asJpeg(heading, sharp(Buffer.from(drawPaper(heading, ['Name: Lakshmi Devi']))));
