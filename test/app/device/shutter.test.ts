import { record, takePhoto } from '../../../src/device/shutter';
import { pickedFile, removeDisk, resetDisk } from './fakes/fs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakes/fs'));

beforeEach(resetDisk);
afterAll(removeDisk);

const barePath = ({ uri }) => decodeURI(uri.replace('file://', ''));
const later = work => setTimeout(work, 5);

/** Starts late, forgets its length on stopping, refuses a second stop, and delivers later still. */
function videoOutput(file) {
  const recorder = {
    recordedDuration: 0,
    async startRecording(onFinished, onError) {
      await new Promise(later);
      Object.assign(recorder, { onFinished, onError, recordedDuration: 42.5 });
    },
    async stopRecording() {
      if (!recorder.recordedDuration) throw new Error('Not recording');
      recorder.recordedDuration = 0;
      later(() => recorder.onFinished(barePath(file), 'stopped'));
    },
  };
  return { recorder, createRecorder: async () => recorder };
}

it('gives a photo by its file address and size', async () => {
  const file = pickedFile('shot.jpg', 'image/jpeg', 'pixels');
  const capturePhotoToFile = jest.fn(async () => ({ filePath: barePath(file) }));
  expect(await takePhoto({ capturePhotoToFile }, true)).toEqual(file);
  expect(capturePhotoToFile).toHaveBeenCalledWith({ flashMode: 'on' }, {});
});

it('gives a video with its length, though it is stopped early and twice', async () => {
  const file = pickedFile('clip.mp4', 'video/mp4', 'frames');
  const recording = await record(videoOutput(file));
  recording.stop();
  recording.stop();
  expect(await recording.finished).toEqual({ ...file, durationSec: 42.5 });
});

it('rejects when the recorder fails', async () => {
  const output = videoOutput();
  const recording = await record(output);
  later(() => output.recorder.onError(new Error('No space left')));
  await expect(recording.finished).rejects.toThrow('No space left');
});
