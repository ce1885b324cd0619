import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import ActionButton from '../kit/ActionButton';
import Page from '../kit/Page';
import Signpost from '../kit/Signpost';

interface Props {
  isDenied: boolean;
  onPick: () => void;
  onOpenSystemCamera: () => void;
}

export default function NoCamera({ isDenied, onPick, onOpenSystemCamera }: Props): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices().device;
  return (
    <Page title={t('camera.title')}>
      <Signpost
        icon="camera-outline"
        title={t(isDenied ? 'camera.denied' : 'refusals.cameraFailed')}
        text={t('camera.galleryWorks')}>
        <ActionButton icon="images-outline" label={t('camera.openGallery')} onPress={onPick} />
        {!isDenied && (
          <ActionButton
            look="link"
            label={t('camera.useSystemCamera')}
            onPress={onOpenSystemCamera}
          />
        )}
        {isDenied && (
          <ActionButton
            look="link"
            label={t('common.openSettings')}
            onPress={permissions.openSettings}
          />
        )}
      </Signpost>
    </Page>
  );
}
