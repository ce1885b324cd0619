import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import type { PermissionName, Permissions } from '../services/device';

const { ANDROID, IOS } = PERMISSIONS;

/** Any one of a list is enough. Android ignores a request for the fine location alone. */
const nativeNames = (name: PermissionName): Permission[] =>
  (Platform.OS === 'ios'
    ? { camera: [IOS.CAMERA], microphone: [IOS.MICROPHONE], location: [IOS.LOCATION_WHEN_IN_USE] }
    : {
        camera: [ANDROID.CAMERA],
        microphone: [ANDROID.RECORD_AUDIO],
        location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
      })[name];

export const permissions: Permissions = {
  async check(name) {
    const answers = Object.values(await checkMultiple(nativeNames(name)));
    if (answers.includes('granted')) return true;
    // On iOS this means "not asked yet", and on Android a check can tell no more than this.
    return answers.includes('denied') ? null : false;
  },
  request: async name =>
    Object.values(await requestMultiple(nativeNames(name))).includes('granted'),
  openSettings() {
    void openSettings('application');
  },
};
