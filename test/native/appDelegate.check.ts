// The file cannot be compiled without Apple's SDK, so these checks match its text.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readText } from './support/project';

const source = readText('ios/Pakka/AppDelegate.swift');

describe('AppDelegate', () => {
  it('forwards opened URLs to RCTLinkingManager', () => {
    assert.match(
      source,
      /^\s+RCTLinkingManager\.application\(app, open: url, options: options\)$/m,
    );
  });

  it('excludes Application Support and Documents from backup at launch', () => {
    assert.match(source, /^\s+excludeAppDataFromBackup\(\)$/m);
    assert.match(source, /\[\.applicationSupportDirectory, \.documentDirectory\]/);
    assert.match(source, /isExcludedFromBackup = true/);
  });
});
