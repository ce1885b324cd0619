import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import plist from 'plist';
import { LIBRARIES, listFiles, readText } from './support/project';

const EXPECTED_DATA_TYPES = [
  'CrashData',
  'DeviceID',
  'EmailsOrTextMessages',
  'Name',
  'OtherDataTypes',
  'OtherUserContent',
  'PhoneNumber',
  'PhotosorVideos',
  'PreciseLocation',
  'ProductInteraction',
  'PurchaseHistory',
  'SearchHistory',
  'UserID',
].map(name => `NSPrivacyCollectedDataType${name}`);

const manifest = plist.parse(readText('ios/Pakka/PrivacyInfo.xcprivacy'));
const collectedData = manifest.NSPrivacyCollectedDataTypes;

const listApiCategories = ({ NSPrivacyAccessedAPITypes = [] }) =>
  NSPrivacyAccessedAPITypes.map(entry => entry.NSPrivacyAccessedAPIType);

describe('the iOS privacy manifest', () => {
  it('declares the data types that the app collects', () => {
    const dataTypes = collectedData.map(entry => entry.NSPrivacyCollectedDataType).sort();
    assert.deepEqual(dataTypes, EXPECTED_DATA_TYPES);
  });

  it('declares all but crash data as linked to the user', () => {
    const unlinked = collectedData
      .filter(entry => !entry.NSPrivacyCollectedDataTypeLinked)
      .map(entry => entry.NSPrivacyCollectedDataType);
    assert.deepEqual(unlinked, ['NSPrivacyCollectedDataTypeCrashData']);
  });

  it('declares no tracking', () => {
    assert.equal(manifest.NSPrivacyTracking, false);
    assert.deepEqual(
      collectedData.filter(entry => entry.NSPrivacyCollectedDataTypeTracking),
      [],
    );
  });

  it('declares every required-reason API category that a library declares', () => {
    const declared = listApiCategories(manifest);
    const undeclared = LIBRARIES.flatMap(library => listFiles(`node_modules/${library}`))
      .filter(path => path.endsWith('.xcprivacy'))
      .flatMap(path => listApiCategories(plist.parse(readText(path))))
      .filter(category => !declared.includes(category));
    assert.deepEqual(undeclared, []);
  });
});
