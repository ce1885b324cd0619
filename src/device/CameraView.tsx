import { useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  useVideoOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../services/device';
import { record, takePhoto } from './shutter';

/** Three minutes come to about 70 MB. */
const VIDEO_BITS_PER_SEC = 3_000_000;

export default function CameraView({
  ref,
  mode,
  facing,
  flash,
  withSound,
  onReady,
  onError,
}: CameraViewProps): ReactElement | null {
  const lens = useCameraDevice(facing);
  const photo = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });
  const video = useVideoOutput({
    fileType: 'mp4',
    targetResolution: CommonResolutions.HD_16_9,
    targetBitRate: VIDEO_BITS_PER_SEC,
    enableAudio: withSound,
  });
  const isLit = flash && !!lens?.hasFlash;
  useImperativeHandle(ref, () => ({
    takePhoto: () => takePhoto(photo, isLit),
    record: () => record(video),
  }));

  if (!lens) return null;
  const torchMode = isLit && mode === 'video' ? 'on' : 'off';
  return (
    <Camera
      isActive
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      device={lens}
      outputs={[mode === 'photo' ? photo : video]}
      torchMode={lens.hasTorch ? torchMode : undefined}
      resizeMode="contain"
      onConfigured={() => onReady({ hasFlash: lens.hasFlash })}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
