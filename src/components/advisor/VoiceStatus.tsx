import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_CLIP_SEC } from '../../../domain/advisor/voiceClip';
import type { Millis } from '../../../domain/time';
import { theme } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useOnline } from '../../hooks/useOnline';
import { useSecondsSince } from '../../hooks/useSeconds';
import type { VoiceInput } from '../../hooks/useVoiceInput';
import { wordDuration } from '../../i18n/dates';
import ActionButton from '../kit/ActionButton';
import Notice from '../kit/Notice';
import Pill from '../kit/Pill';
import Row from '../kit/Row';
import Words from '../kit/Words';

function RecordingNotice({ startedAt }: { startedAt: Millis }): ReactElement {
  const { t } = useTranslation();
  const elapsed = wordDuration(useSecondsSince(startedAt));
  return (
    <Row wrap spread>
      <Pill dot tone="bad" label={`${elapsed} / ${wordDuration(MAX_CLIP_SEC)}`} />
      <Words type="small" color="muted">
        {t('advisor.slideToCancel')}
      </Words>
    </Row>
  );
}

export default function VoiceStatus({ voice }: { voice: VoiceInput }): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices().device;
  const isOnline = useOnline();

  return (
    <View style={styles.status}>
      {!isOnline && (
        <Notice tone="caution" icon="cloud-offline-outline" text={t('advisor.offline')} />
      )}
      {voice.startedAt !== null && <RecordingNotice startedAt={voice.startedAt} />}
      {voice.isTranscribing && (
        <Notice tone="info" icon="ear-outline" text={t('advisor.transcribing')} />
      )}
      {voice.isDenied && isOnline && (
        <Notice tone="caution" icon="mic-off" text={t('advisor.micDenied')}>
          <ActionButton
            look="link"
            label={t('common.openSettings')}
            onPress={permissions.openSettings}
          />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: theme.space.md },
});
