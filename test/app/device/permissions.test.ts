import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { permissions } from '../../../src/device/permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

it.each([
  ['granted', true],
  ['denied', null],
  ['blocked', false],
  ['unavailable', false],
])('takes a check that says %s as %s', async (answer, granted) => {
  checkMultiple.mockResolvedValue({ 'ios.permission.CAMERA': answer });
  expect(await permissions.check('camera')).toBe(granted);
});

it('asks Android for both locations, and is content with the coarse one', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestMultiple.mockImplementation(async names =>
    Object.fromEntries(names.map(name => [name, name.includes('COARSE') ? 'granted' : 'blocked'])),
  );
  expect(await permissions.request('location')).toBe(true);
  expect(await permissions.request('microphone')).toBe(false);
});
