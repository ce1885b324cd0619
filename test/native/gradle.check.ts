// Gradle cannot evaluate the project without the Android SDK, so these checks match its text.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readText } from './support/project';

const buildScript = readText('android/app/build.gradle');

describe('the Gradle build', () => {
  it('signs the release build type with the release key', () => {
    assert.match(buildScript, /release \{\s+signingConfig signingConfigs\.release\s/);
    assert.equal(buildScript.match(/signingConfigs\.debug/g).length, 1);
  });

  it('reads the release key from Gradle properties', () => {
    assert.match(buildScript, /storeFile file\(PAKKA_UPLOAD_STORE_FILE\)/);
    assert.match(buildScript, /storePassword PAKKA_UPLOAD_STORE_PASSWORD/);
    assert.match(buildScript, /keyAlias PAKKA_UPLOAD_KEY_ALIAS/);
    assert.match(buildScript, /keyPassword PAKKA_UPLOAD_KEY_PASSWORD/);
  });

  it('sets no signing property in the repository', () => {
    assert.doesNotMatch(readText('android/gradle.properties'), /PAKKA_UPLOAD_/);
  });

  it('reads the Google Maps key from release.json', () => {
    assert.match(buildScript, /def releaseSettings = .*"\.\.\/release\.json"/);
    assert.match(
      buildScript,
      /manifestPlaceholders\.googleMapsKey = .*releaseSettings\.googleMapsKey/,
    );
  });

  it('validates its configuration before it bundles a release', () => {
    assert.match(
      buildScript,
      /"createBundleReleaseJsAndAssets".*\s+dependsOn checkReleaseSettings, checkReleaseSigning/,
    );
  });
});
