// react-native-nitro-image on real pixels. UIKit applies a photo's orientation and saves
// transparency as white. Android's BitmapFactory ignores the tag, and its JPEGs turn it black.
import { Platform } from 'react-native';
import sharp from 'sharp';

function imageOf(data, raw) {
  const pixels = () => sharp(data, { raw });
  return {
    width: raw.width,
    height: raw.height,
    layer: { input: data, raw },
    dispose() {},
    resizeAsync: (width, height) => drawn(pixels().resize(width, height, { fit: 'fill' })),
    rotateAsync: degrees => drawn(pixels().rotate(degrees)),
    mirrorHorizontallyAsync: () => drawn(pixels().flop()),
    renderIntoAsync: ({ layer }, left, top) => drawn(pixels().composite([{ ...layer, left, top }])),
    saveToFileAsync: (path, format, quality) =>
      pixels()
        .flatten({ background: Platform.OS === 'ios' ? 'white' : 'black' })
        .toFormat(format, { quality })
        .toFile(path),
  };
}

async function drawn(pipeline) {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return imageOf(data, { width: info.width, height: info.height, channels: info.channels });
}

export const Images = {
  loadFromFileAsync: path => drawn(sharp(path, { autoOrient: Platform.OS === 'ios' })),
  loadFromRawPixelData: ({ buffer, width, height }) =>
    imageOf(Buffer.from(buffer), { width, height, channels: 4 }),
};
