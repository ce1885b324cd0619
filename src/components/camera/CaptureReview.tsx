import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MediaKind } from '../../../domain/listing/submission';
import { theme } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../hooks/useToast';
import type { PickedFile } from '../../services/device';
import ActionButton from '../kit/ActionButton';
import ButtonRow from '../kit/ButtonRow';
import ZoomablePicture from '../kit/ZoomablePicture';

interface Props {
  capture: PickedFile;
  mode: MediaKind;
  busy: boolean;
  onKeep: () => void;
  onRetake: () => void;
}

export default function CaptureReview({
  capture,
  mode,
  busy,
  onKeep,
  onRetake,
}: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { VideoView } = useServices().device;
  const Viewer = mode === 'video' ? VideoView : ZoomablePicture;
  return (
    <>
      <Viewer
        uri={capture.uri}
        label={t(`files.kinds.${mode}`)}
        onError={() => toast.warning(t('common.loadFailed'))}
      />
      <ButtonRow style={styles.buttons}>
        <ActionButton
          fill
          look="quiet"
          icon="refresh"
          label={t('camera.retake')}
          disabled={busy}
          onPress={onRetake}
        />
        <ActionButton fill icon="checkmark" label={t('camera.keep')} busy={busy} onPress={onKeep} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { padding: theme.space.lg },
});
