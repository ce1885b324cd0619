import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/kit/ActionButton';
import DarkPage from '../../components/kit/DarkPage';
import Notice from '../../components/kit/Notice';
import Scroller from '../../components/kit/Scroller';
import { useServices } from '../../contexts/ServicesContext';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import type { ScreenProps } from '../../navigation/routes';

export default function VideoScreen({ route, navigation }: ScreenProps<'Video'>): ReactElement {
  const { t } = useTranslation();
  const { VideoView } = useServices().device;
  const uri = useMediaUrl()(route.params.storagePath);
  const [failed, setFailed] = useState(false);
  // On iOS a mounted player keeps the audio session from the microphone.
  const isFocused = useIsFocused();
  const label = t('files.kinds.video');
  return (
    <DarkPage title={label} onClose={navigation.goBack}>
      {uri && !failed ? (
        isFocused && <VideoView uri={uri} label={label} onError={() => setFailed(true)} />
      ) : (
        <Scroller>
          <Notice tone="bad" text={t('common.loadFailed')}>
            <ActionButton look="dark" label={t('common.retry')} onPress={() => setFailed(false)} />
          </Notice>
        </Scroller>
      )}
    </DarkPage>
  );
}
