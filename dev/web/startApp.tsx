import './app.css';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { browserLocalPersistence } from 'firebase/auth';
import type { Services } from '../../src/services/services';
import { createClientBilling } from '../billing/clientBilling';
import DevApp from '../DevApp';
import { openEmulatedFirebase } from '../emulatedFirebase';
import { createPushClient } from '../pushClient';
import { SAMPLE_OPERATOR } from '../sampleOperator';
import { signInThroughInbox } from '../signInThroughInbox';
import { stackAt } from '../stack/addresses';
import { createBrowserDevice } from './device/browserDevice';
import { install } from './install';
import { createBrowserMediaStore } from './mediaStore';
import { mount } from './mount';

const { origin, port, search } = window.location;

/** The session, storage and files go by this name, so each number is a phone of its own. */
const name = `phone-${new URLSearchParams(search).get('phone') || 1}`;

NetInfo.configure({ reachabilityShouldRun: () => false });

const firebase = openEmulatedFirebase({
  stack: stackAt(Number(port)),
  persistence: browserLocalPersistence,
  name,
});

const storage = createAsyncStorage(name);

const services: Services = {
  firebase,
  device: createBrowserDevice(name),
  vendors: {
    mediaStore: createBrowserMediaStore(firebase.auth),
    pushService: createPushClient(origin, storage),
    billing: createClientBilling(origin, name),
  },
  operator: SAMPLE_OPERATOR,
  storage,
};

window.pakka = {
  signIn: phone => signInThroughInbox(firebase, origin, phone),
  installed: install(),
};

mount(<DevApp services={services} />);
