import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { LIBRARIES, listFiles } from './support/project';
import { findElements, listAttributeValues, readXml } from './support/xml';

const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'RECORD_AUDIO',
  'VIBRATE',
].map(name => `android.permission.${name}`);

const manifest = readXml('android/app/src/main/AndroidManifest.xml');
const [application] = findElements(manifest, 'application');
const [activity] = findElements(manifest, 'activity');

/** Covers the npm libraries' manifests. Only Gradle can read those of Maven dependencies. */
function listMergedPermissions() {
  const permissions = new Set(
    LIBRARIES.flatMap(library => listFiles(`node_modules/${library}/android/src/main`))
      .filter(path => /AndroidManifest\w*\.xml$/.test(path))
      .flatMap(path => listAttributeValues(readXml(path), 'uses-permission', 'android:name')),
  );
  for (const element of findElements(manifest, 'uses-permission')) {
    const name = element.getAttribute('android:name');
    if (element.getAttribute('tools:node') === 'remove') permissions.delete(name);
    else permissions.add(name);
  }
  return [...permissions].sort();
}

describe('the Android manifest', () => {
  it('requests only the permissions that the app uses', () => {
    assert.deepEqual(listMergedPermissions(), EXPECTED_PERMISSIONS);
  });

  it("references the app's name, icon and launch theme", () => {
    assert.equal(application.getAttribute('android:label'), '@string/app_name');
    assert.equal(application.getAttribute('android:icon'), '@mipmap/ic_launcher');
    assert.equal(activity.getAttribute('android:theme'), '@style/LaunchTheme');
  });

  it('opens pakka:// links in the running activity', () => {
    const filter = findElements(activity, 'intent-filter').find(element =>
      listAttributeValues(element, 'data', 'android:scheme').includes('pakka'),
    );
    assert(filter, 'No intent filter has the scheme "pakka".');
    assert.deepEqual(listAttributeValues(filter, 'action', 'android:name'), [
      'android.intent.action.VIEW',
    ]);
    assert.deepEqual(listAttributeValues(filter, 'category', 'android:name'), [
      'android.intent.category.DEFAULT',
      'android.intent.category.BROWSABLE',
    ]);
    assert.equal(activity.getAttribute('android:launchMode'), 'singleTask');
  });

  it('allows no cleartext traffic in a release', () => {
    // React Native's Gradle plugin sets this placeholder to false for the release build type.
    assert.equal(
      application.getAttribute('android:usesCleartextTraffic'),
      '${usesCleartextTraffic}',
    );
    assert.equal(application.getAttribute('android:networkSecurityConfig'), null);
  });

  it('disables backup', () => {
    assert.equal(application.getAttribute('android:allowBackup'), 'false');
  });

  for (const sectionName of ['cloud-backup', 'device-transfer']) {
    it(`excludes all app data from ${sectionName}`, () => {
      assert.equal(
        application.getAttribute('android:dataExtractionRules'),
        '@xml/data_extraction_rules',
      );
      const rules = readXml('android/app/src/main/res/xml/data_extraction_rules.xml');
      const [section] = findElements(rules, sectionName);
      const excludedDomains = findElements(section, 'exclude')
        .filter(element => element.getAttribute('path') === '.')
        .map(element => element.getAttribute('domain'));
      assert.deepEqual(excludedDomains, ['root', 'file', 'database', 'sharedpref', 'external']);
    });
  }

  it('takes the Google Maps key from a placeholder', () => {
    const apiKey = findElements(application, 'meta-data').find(
      element => element.getAttribute('android:name') === 'com.google.android.geo.API_KEY',
    );
    assert.equal(apiKey?.getAttribute('android:value'), '${googleMapsKey}');
  });
});
