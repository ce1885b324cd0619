import assert from 'node:assert/strict';
import { basename, parse } from 'node:path';
import { describe, it } from 'node:test';
import { theme } from '../../src/constants/theme';
import { listFiles, readJson, readText } from './support/project';
import { findElements, readXml } from './support/xml';

const SOURCE_SET = 'android/app/src/main';
const RESOURCES = `${SOURCE_SET}/res`;

/** Returns the resources that a file defines, as references such as `@color/brand_green`. */
function listDefinedResources(path) {
  const { dir, name } = parse(path);
  const [type] = basename(dir).split('-');
  if (type !== 'values') return [`@${type}/${name}`];
  return findElements(readXml(path).documentElement, '*').map(
    element => `@${element.tagName}/${element.getAttribute('name')}`,
  );
}

function readResourceValue(type, name) {
  const elements = findElements(readXml(`${RESOURCES}/values/${type}s.xml`), type);
  return elements.find(element => element.getAttribute('name') === name)?.textContent;
}

const xmlPaths = listFiles(SOURCE_SET).filter(path => path.endsWith('.xml'));

describe('the Android resources', () => {
  it('are well-formed XML', () => {
    for (const path of xmlPaths) assert.doesNotThrow(() => readXml(path), path);
  });

  it('define every referenced resource', () => {
    const defined = listFiles(RESOURCES).flatMap(listDefinedResources);
    const unresolved = xmlPaths
      .flatMap(path => readText(path).match(/@\w+\/\w+/g) ?? [])
      // AppCompat defines the resources with this prefix.
      .filter(reference => !reference.includes('/abc_') && !defined.includes(reference));
    assert.deepEqual(unresolved, []);
  });

  it('use the display name from app.json', () => {
    assert.equal(readResourceValue('string', 'app_name'), readJson('app.json').displayName);
  });

  it("use the theme's colours", () => {
    assert.equal(readResourceValue('color', 'brand_green'), theme.colors.green);
    assert.equal(readResourceValue('color', 'page_background'), theme.colors.page);
  });

  it('give the adaptive icon all three layers', () => {
    const icon = readXml(`${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`).documentElement;
    const layers = findElements(icon, '*').map(element => element.tagName);
    assert.deepEqual(layers, ['background', 'foreground', 'monochrome']);
  });
});
