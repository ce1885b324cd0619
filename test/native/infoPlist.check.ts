import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import plist from 'plist';
import { readJson, readText } from './support/project';

const RUNTIME_PERMISSIONS = ['Camera', 'LocationWhenInUse', 'Microphone'];

const info = plist.parse(readText('ios/Pakka/Info.plist'));
const usageKeys = Object.keys(info)
  .filter(key => key.endsWith('UsageDescription'))
  .sort();

describe('Info.plist', () => {
  it('uses the display name from app.json', () => {
    assert.equal(info.CFBundleDisplayName, readJson('app.json').displayName);
  });

  it('describes only the permissions that the app uses', () => {
    // The image picker links the Photos framework, for which the App Store requires a description.
    const expected = [...RUNTIME_PERMISSIONS, 'PhotoLibrary'].map(
      name => `NS${name}UsageDescription`,
    );
    assert.deepEqual(usageKeys, expected);
  });

  it('has a Podfile handler for each runtime permission', () => {
    const handlers = /^setup_permissions\(%w\[(.*)\]\)/m.exec(readText('ios/Podfile'))?.[1];
    assert.deepEqual(handlers?.split(' '), RUNTIME_PERMISSIONS);
  });

  it('has each usage description in English, Hindi and Telugu', () => {
    const { strings } = readJson('ios/Pakka/InfoPlist.xcstrings');
    for (const key of usageKeys) {
      const { en, hi, te } = strings[key].localizations;
      assert.equal(en.stringUnit.value, info[key]);
      assert.match(hi.stringUnit.value, /\p{Script=Devanagari}/u);
      assert.match(te.stringUnit.value, /\p{Script=Telugu}/u);
    }
  });

  it('registers the pakka:// scheme', () => {
    const schemes = info.CFBundleURLTypes.flatMap(urlType => urlType.CFBundleURLSchemes);
    assert.deepEqual(schemes, ['pakka']);
  });

  it('has no App Transport Security exception', () => {
    assert.deepEqual(info.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });
});
