import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { ICONS, renderIcon } from './support/icons';
import { resolvePath } from './support/project';

/** Out of 255. Antialiasing can differ between builds of the renderer. */
const CHANNEL_TOLERANCE = 16;

test('every icon matches dev/web/icon.svg', async () => {
  for (const icon of ICONS) {
    const expected = await renderIcon(icon).raw().toBuffer();
    const actual = await sharp(resolvePath(icon.path)).raw().toBuffer();
    const matches =
      actual.length === expected.length &&
      actual.every((value, index) => Math.abs(value - expected[index]) <= CHANNEL_TOLERANCE);
    assert(matches, `${icon.path} is out of date. Run "npm run icons".`);
  }
});

test('the iOS icon is 1024 pixels square with no alpha channel', async () => {
  const iconPath = resolvePath('ios/Pakka/Images.xcassets/AppIcon.appiconset/AppIcon.png');
  const { width, height, hasAlpha } = await sharp(iconPath).metadata();
  assert.deepEqual({ width, height, hasAlpha }, { width: 1024, height: 1024, hasAlpha: false });
});
