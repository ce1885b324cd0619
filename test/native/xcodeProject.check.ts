import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import xcode from 'xcode';
import { resolvePath } from './support/project';

const project = xcode.project(resolvePath('ios/Pakka.xcodeproj/project.pbxproj')).parseSync();
const targetId = project.getFirstTarget().uuid;

const getReleaseSetting = name => project.getBuildProperty(name, 'Release');

/** The parser returns a script as a quoted string literal. */
const getPhaseScript = name =>
  JSON.parse(project.buildPhaseObject('PBXShellScriptBuildPhase', name, targetId).shellScript);

describe('the Xcode project', () => {
  it('copies every resource into the app', () => {
    const resources = project.pbxResourcesBuildPhaseObj(targetId).files.map(file => file.comment);
    assert.deepEqual(resources.sort(), [
      'Images.xcassets in Resources',
      'InfoPlist.xcstrings in Resources',
      'LaunchScreen.storyboard in Resources',
      'PrivacyInfo.xcprivacy in Resources',
    ]);
  });

  it('reads the signing team from outside the repository', () => {
    assert.equal(getReleaseSetting('DEVELOPMENT_TEAM'), '"$(PAKKA_APPLE_TEAM_ID)"');
  });

  it('validates release.json before it bundles a release', () => {
    assert.match(
      getPhaseScript('Bundle React Native code and images'),
      /[=] Release \]; then\n.*releaseSettings\.js.*\|\| exit 1/,
    );
  });

  it('allows local networking only in Debug', () => {
    assert.match(
      getPhaseScript('Allow local networking in Debug'),
      /"\$CONFIGURATION" = Debug \]; then\n.*NSAllowsLocalNetworking.*\nfi\n$/,
    );
  });
});
