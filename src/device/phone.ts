import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { Services } from '../services/services';
import DayPicker from './DayPicker';
import { keptFiles } from './keptFiles';
import { createKeychainStorage } from './keychainStorage';
import PdfView from './PdfView';
import { pickers } from './pickers';
import { vibrate } from './vibrate';

interface Phone extends Pick<Services, 'device' | 'storage'> {
  persistence: Persistence;
}

/** What both phone entries hand in. Call it before anything listens to the network. */
export function openPhone(): Phone {
  // Left on, this polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const storage = createAsyncStorage('pakka');
  return {
    device: { pickers, files: keptFiles, vibrate, PdfView, DayPicker },
    storage,
    persistence: getReactNativePersistence(createKeychainStorage(storage)),
  };
}
