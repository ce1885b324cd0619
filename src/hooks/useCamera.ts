import { useEffect, useRef, useState, type RefObject } from 'react';
import type { MediaKind } from '../../domain/listing/submission';
import { Refusal } from '../../domain/refusal';
import type { Millis } from '../../domain/time';
import { useServices } from '../contexts/ServicesContext';
import {
  checkRoom,
  checkVideoLength,
  purposeOf,
  type AttachmentKind,
} from '../services/attachments';
import type { PickedFile, Recording, Shutter } from '../services/device';
import type { FormAttachments } from './useAttachments';

type Stage =
  | { name: 'aiming'; error?: Refusal }
  | { name: 'taking' }
  | { name: 'recording'; recording: Recording; startedAt: Millis }
  | { name: 'reviewing'; capture: PickedFile };

export interface CameraWork {
  shutter: RefObject<Shutter | null>;
  mode: MediaKind;
  stage: Stage;
  /** Takes a photo, or starts or stops a video. */
  press: () => void;
  keep: () => Promise<void>;
  retake: () => void;
}

export function useCamera(kind: AttachmentKind, attachments: FormAttachments): CameraWork {
  const { files, vibrate } = useServices().device;
  const shutter = useRef<Shutter>(null);
  const [stage, setStage] = useState<Stage>({ name: 'aiming' });
  const retake = (): void => setStage({ name: 'aiming' });

  // However a stage ends, even with the screen closing, it leaves nothing running or on disk.
  useEffect(
    () => () => {
      if (stage.name === 'recording') stage.recording.stop();
      if (stage.name === 'reviewing') void files.discardCapture(stage.capture);
    },
    [files, stage],
  );

  const film = async (camera: Shutter): Promise<PickedFile> => {
    const recording = await camera.record();
    if (shutter.current) setStage({ name: 'recording', recording, startedAt: Date.now() });
    else recording.stop();
    return recording.finished;
  };

  const shoot = async (camera: Shutter): Promise<void> => {
    let capture: PickedFile | undefined;
    try {
      checkRoom(purposeOf(kind), attachments.all);
      setStage({ name: 'taking' });
      capture = await (kind === 'video' ? film(camera) : camera.takePhoto());
      if (!shutter.current) throw new Refusal('cameraFailed');
      checkVideoLength(capture);
      setStage({ name: 'reviewing', capture });
    } catch (error) {
      if (capture) void files.discardCapture(capture);
      vibrate('error');
      setStage({
        name: 'aiming',
        error: error instanceof Refusal ? error : new Refusal('cameraFailed'),
      });
    }
  };

  return {
    shutter,
    mode: kind === 'video' ? 'video' : 'photo',
    stage,
    press() {
      if (stage.name === 'recording') stage.recording.stop();
      if (stage.name === 'aiming' && shutter.current) void shoot(shutter.current);
    },
    async keep() {
      if (stage.name === 'reviewing') await attachments.add(kind, async () => [stage.capture]);
      retake();
    },
    retake,
  };
}
