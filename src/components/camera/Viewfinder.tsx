import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MEDIA_KINDS, type MediaKind } from '../../../domain/listing/submission';
import { theme } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import type { CameraWork } from '../../hooks/useCamera';
import { useGranted } from '../../hooks/useGranted';
import Column from '../kit/Column';
import DarkSwitch from '../kit/DarkSwitch';
import Notice from '../kit/Notice';
import RefusalNotice from '../kit/RefusalNotice';
import RoundButton from '../kit/RoundButton';
import Row from '../kit/Row';
import Tappable from '../kit/Tappable';
import RecordingTimer from './RecordingTimer';

interface Props {
  camera: CameraWork;
  /** Absent where only a photo will do. */
  onMode?: (mode: MediaKind) => void;
  onError: () => void;
}

export default function Viewfinder({ camera, onMode, onError }: Props): ReactElement {
  const { t } = useTranslation();
  const { CameraView } = useServices().device;
  const { mode, stage } = camera;
  const [facing, setFacing] = useState<'back' | 'front'>('back');
  const [flash, setFlash] = useState(false);
  const [readyLens, setReadyLens] = useState<{ hasFlash: boolean; configKey: string }>();
  const isVideo = mode === 'video';
  const mayHear = useGranted('microphone', isVideo);
  // Each change restarts the camera session. A capture started before it is ready would be lost.
  const configKey = [mode, facing, isVideo && mayHear].join();
  const isAwaitingPermission = isVideo && mayHear === undefined;
  const lens = readyLens?.configKey === configKey && !isAwaitingPermission ? readyLens : undefined;
  const isAiming = stage.name === 'aiming';
  const isRecording = stage.name === 'recording';

  return (
    <>
      <Column fill>
        <CameraView
          key={configKey}
          ref={camera.shutter}
          mode={mode}
          facing={facing}
          flash={flash}
          withSound={isVideo && !!mayHear}
          onReady={({ hasFlash }) => setReadyLens({ hasFlash, configKey })}
          onError={onError}
        />
        <Column gap="sm" style={styles.notices}>
          {isRecording && <RecordingTimer startedAt={stage.startedAt} />}
          {isAiming && <RefusalNotice error={stage.error} />}
          {isAiming && isVideo && mayHear === false && (
            <Notice tone="plain" icon="mic-off" text={t('camera.silent')} />
          )}
        </Column>
      </Column>
      <Column gap="lg" style={styles.controls}>
        <Row spread style={styles.buttons}>
          <RoundButton
            icon={flash ? 'flash' : 'flash-off'}
            label={t(flash ? 'camera.flashOff' : 'camera.flashOn')}
            ground="nightRaised"
            color="onFill"
            disabled={!lens?.hasFlash}
            onPress={() => setFlash(!flash)}
          />
          <Tappable
            aria-label={t(`camera.shutter.${isRecording ? 'stop' : mode}`)}
            disabled={!lens || stage.name === 'taking'}
            onPress={camera.press}
            style={styles.shutter}>
            <View style={[styles.core, isVideo && styles.red, isRecording && styles.square]} />
          </Tappable>
          <RoundButton
            icon="camera-reverse-outline"
            label={t('camera.flip')}
            ground="nightRaised"
            color="onFill"
            disabled={!isAiming}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </Row>
        {onMode && (
          <DarkSwitch
            label={t('camera.title')}
            values={MEDIA_KINDS}
            labelOf={kind => t(`files.kinds.${kind}`)}
            chosen={mode}
            disabled={!isAiming}
            onChoose={onMode}
          />
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  notices: { position: 'absolute', top: 0, left: theme.space.lg, right: theme.space.lg },
  controls: { padding: theme.space.lg },
  buttons: { paddingHorizontal: theme.space.xl },
  shutter: {
    alignItems: 'center',
    width: 76,
    height: 76,
    borderWidth: 4,
    borderColor: theme.colors.onFill,
    borderRadius: theme.radius.round,
  },
  core: {
    width: 60,
    height: 60,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.onFill,
  },
  red: { backgroundColor: theme.colors.red },
  square: { width: 30, height: 30, borderRadius: 6 },
});
