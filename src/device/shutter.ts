import { stat } from '@dr.pogodin/react-native-fs';
import type { CameraPhotoOutput, CameraVideoOutput } from 'react-native-vision-camera';
import { JPEG } from '../../domain/files';
import type { PickedFile, Recording } from '../services/device';
import { fileUri } from './paths';

async function asPicked(
  path: string,
  contentType: string,
  durationSec: number | null,
): Promise<PickedFile> {
  return { uri: fileUri(path), contentType, bytes: (await stat(path)).size, durationSec };
}

export async function takePhoto(output: CameraPhotoOutput, flash: boolean): Promise<PickedFile> {
  const { filePath } = await output.capturePhotoToFile({ flashMode: flash ? 'on' : 'off' }, {});
  return asPicked(filePath, JPEG, null);
}

export async function record(output: CameraVideoOutput): Promise<Recording> {
  const recorder = await output.createRecorder({});
  let durationSec: number | null = null;
  let askToStop = (): void => {};
  const stopAsked = new Promise<void>(resolve => (askToStop = resolve));

  // The file is ready in the callback, not when `stopRecording` resolves.
  const written = new Promise<string>((resolve, reject) => {
    Promise.all([recorder.startRecording(resolve, reject), stopAsked])
      .then(() => {
        durationSec = recorder.recordedDuration;
        return recorder.stopRecording();
      })
      .catch(reject);
  });
  return {
    stop: askToStop,
    finished: written.then(path => asPicked(path, 'video/mp4', durationSec)),
  };
}
