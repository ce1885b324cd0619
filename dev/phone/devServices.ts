import { Platform } from 'react-native';
import { googleMapsKey } from '../../release.json';
import { openPhone } from '../../src/device/phone';
import type { Services } from '../../src/services/services';
import { createClientBilling } from '../billing/clientBilling';
import { openEmulatedFirebase } from '../emulatedFirebase';
import { createPushClient } from '../pushClient';
import { SAMPLE_OPERATOR } from '../sampleOperator';
import { DEV_PORT, stackAt } from '../stack/addresses';
import { createPhoneMediaStore } from './mediaStore';

/** The development machine, as Android's emulator and the iOS simulator each see it. */
const host = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

export function openDevServices(): Services {
  const { device, storage, persistence } = openPhone({ googleMapsKey });
  const stack = stackAt(DEV_PORT);
  const firebase = openEmulatedFirebase({ stack, persistence, host });
  const origin = `http://${host}:${stack.ports.web}`;
  const vendors = {
    mediaStore: createPhoneMediaStore(firebase.auth, origin),
    pushService: createPushClient(origin, storage),
    billing: createClientBilling(origin, Platform.OS),
  };
  return { firebase, device, vendors, operator: SAMPLE_OPERATOR, storage };
}
