import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { describe, it } from 'node:test';
import { theme } from '../../src/constants/theme';
import { readJson, resolvePath } from './support/project';
import { listAttributeValues, readXml } from './support/xml';

const CATALOG = 'ios/Pakka/Images.xcassets';

describe('the iOS assets', () => {
  for (const imageSet of ['AppIcon.appiconset', 'LaunchIcon.imageset']) {
    it(`list exactly the files of ${imageSet}`, () => {
      const { images } = readJson(`${CATALOG}/${imageSet}/Contents.json`);
      const filenames = readdirSync(resolvePath(CATALOG, imageSet)).filter(name =>
        name.endsWith('.png'),
      );
      assert.deepEqual(images.map(image => image.filename).sort(), filenames.sort());
    });
  }

  it("use the theme's page colour", () => {
    const { colors } = readJson(`${CATALOG}/PageBackground.colorset/Contents.json`);
    const { red, green, blue } = colors[0].color.components;
    assert.equal(`#${red}${green}${blue}`.replaceAll('0x', ''), theme.colors.page);
  });

  it('show only the icon on the launch screen', () => {
    const storyboard = readXml('ios/Pakka/LaunchScreen.storyboard');
    assert.deepEqual(listAttributeValues(storyboard, 'imageView', 'image'), ['LaunchIcon']);
    assert.deepEqual(listAttributeValues(storyboard, 'label', 'text'), []);
  });
});
