import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import { Platform, Share } from 'react-native';
import type { Services } from '../services/services';
import CameraView from './CameraView';
import DayPicker from './DayPicker';
import { keptFiles } from './keptFiles';
import { createKeychainStorage } from './keychainStorage';
import MapView from './MapView';
import PdfView from './PdfView';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { places } from './places';
import { savePdf } from './savePdf';
import { subscribeToUrls } from './subscribeToUrls';
import { vibrate } from './vibrate';
import VideoView from './VideoView';
import { startVoiceRecording } from './voiceRecording';

interface Phone extends Pick<Services, 'device' | 'storage'> {
  persistence: Persistence;
}

/** What both phone entries hand in. Call it before anything listens to the network. */
export function openPhone({ googleMapsKey }: { googleMapsKey: string }): Phone {
  // Left on, this polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const storage = createAsyncStorage('pakka');
  return {
    device: {
      pickers,
      files: keptFiles,
      vibrate,
      permissions,
      places,
      savePdf,
      shareText: message => Share.share({ message }),
      subscribeToUrls,
      startVoiceRecording,
      PdfView,
      VideoView,
      CameraView,
      DayPicker,
      // Android's map crashes the app if it is mounted without a key.
      MapView: Platform.OS === 'ios' || googleMapsKey ? MapView : undefined,
    },
    storage,
    persistence: getReactNativePersistence(createKeychainStorage(storage)),
  };
}
