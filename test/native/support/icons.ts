import sharp from 'sharp';
import { findElements, readXml } from './xml';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ASSETS = 'ios/Pakka/Images.xcassets';
const LAUNCH_ICON_SIZE = 96;
const VIEW_BOX_SIZE = 32;

const source = readXml('dev/web/icon.svg');
const [background] = findElements(source, 'rect');
const [glyph] = findElements(source, 'path');

/** `size` is in pixels. `padding` is in the units of the source's view box. */
export const ICONS = [
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => [
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      size: 48 * scale,
      padding: 2,
    },
    // A launcher shows the central 72 dp of an adaptive icon's 108 dp.
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      size: 108 * scale,
      padding: 8,
      layers: [glyph],
    },
    {
      path: `${ANDROID_RESOURCES}/drawable-${density}/launch_icon.png`,
      size: LAUNCH_ICON_SIZE * scale,
    },
  ]),
  // iOS rounds the corners, and the App Store rejects an alpha channel.
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    layers: [glyph],
    opaque: true,
  },
  ...[2, 3].map(scale => ({
    path: `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    size: LAUNCH_ICON_SIZE * scale,
  })),
];

export function renderIcon({ size, padding = 0, layers = [background, glyph], opaque = false }) {
  const extent = VIEW_BOX_SIZE + 2 * padding;
  const viewBox = [-padding, -padding, extent, extent].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${layers.join('')}</svg>`;
  const image = sharp(Buffer.from(svg));
  return opaque ? image.flatten({ background: background.getAttribute('fill') }) : image;
}
