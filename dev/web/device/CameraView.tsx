import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import { JPEG } from '../../../domain/files';
import type { CameraViewProps } from '../../../src/services/device';
import { getMicrophoneSource } from './microphoneSource';
import { asPicked } from './pickers';
import { closeStream, recordStream } from './recordStream';

export default function CameraView({
  ref,
  facing,
  withSound,
  onReady,
  onError,
}: CameraViewProps): ReactElement {
  const screen = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const video = screen.current;
    const opening = navigator.mediaDevices.getUserMedia({
      video: { facingMode: facing === 'back' ? 'environment' : 'user', width: 1280 },
      // With a sample clip selected, `withSound` does not imply the browser's permission.
      audio: withSound && getMicrophoneSource() === 'hardware',
    });
    opening.then(
      stream => video && (video.srcObject = stream),
      () => fail(),
    );
    return () => {
      opening.then(closeStream, () => {});
    };
  }, [facing, withSound]);

  useImperativeHandle(ref, () => {
    const video = screen.current as HTMLVideoElement;
    return {
      async takePhoto() {
        const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
        canvas.getContext('2d')?.drawImage(video, 0, 0);
        return asPicked(await canvas.convertToBlob({ type: JPEG }));
      },
      record: async () => recordStream(video.srcObject as MediaStream),
    };
  });

  return (
    <video
      ref={screen}
      autoPlay
      muted
      playsInline
      aria-hidden
      onPlaying={() => onReady({ hasFlash: false })}
    />
  );
}
