import type { Device } from '../../../src/services/device';
import CameraView from './CameraView';
import DayPicker from './DayPicker';
import { createKeptFiles } from './keptFiles';
import PdfView from './PdfView';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { places } from './places';
import { savePdf } from './savePdf';
import { subscribeToUrls } from './subscribeToUrls';
import VideoView from './VideoView';
import { startVoiceRecording } from './voiceRecording';

const VIBRATIONS = { success: [20], warning: [20, 60, 20], error: [30, 50, 30, 50, 30] };

export function createBrowserDevice(phoneName: string): Device {
  return {
    pickers,
    files: createKeptFiles(phoneName),
    // Safari and Firefox have no Vibration API.
    vibrate: outcome => navigator.vibrate?.(VIBRATIONS[outcome]),
    permissions,
    places,
    savePdf,
    // eslint-disable-next-line no-alert -- A desktop browser has no share sheet.
    shareText: async text => window.prompt('Put the link after app.html# to open it.', text),
    subscribeToUrls,
    startVoiceRecording,
    PdfView,
    VideoView,
    CameraView,
    DayPicker,
  };
}
