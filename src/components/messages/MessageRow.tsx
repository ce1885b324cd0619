import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { detectScamRisk } from '../../../domain/messaging/scamRisk';
import { theme } from '../../constants/theme';
import type { ConversationMessage } from '../../hooks/useConversation';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch } from '../../hooks/useStore';
import { formatDay, formatTime } from '../../i18n/dates';
import { messagesRemoved, messageStatusChanged } from '../../store/slices/outboxSlice';
import Bubble from '../chat/Bubble';
import ActionButton from '../kit/ActionButton';
import Column from '../kit/Column';
import Icon from '../kit/Icon';
import Notice from '../kit/Notice';
import Row from '../kit/Row';
import Words from '../kit/Words';

const STATUS_ICONS = {
  queued: 'time-outline',
  sending: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
  failed: 'alert-circle',
} as const;

export default function MessageRow({ message }: { message: ConversationMessage }): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const dispatch = useAppDispatch();
  const { id, text, sentAt, status, isFirstOfDay } = message;
  const risk = !status && detectScamRisk(text);

  return (
    <Column gap="xs" style={styles.row}>
      {isFirstOfDay && (
        <Words type="badge" color="muted" centered style={styles.day}>
          {formatDay(t, sentAt, lang)}
        </Words>
      )}
      <Bubble text={text} isOwn={!!status}>
        <Row gap="xs" style={styles.trailing}>
          <Words type="caption" color={status ? 'onFill' : 'muted'}>
            {formatTime(sentAt, lang)}
          </Words>
          {status && (
            <View
              accessible
              role="img"
              aria-label={t(`messages.statuses.${status === 'queued' ? 'sending' : status}`)}>
              <Icon name={STATUS_ICONS[status]} size={15} color="onFill" />
            </View>
          )}
        </Row>
      </Bubble>
      {status === 'failed' && (
        <Row wrap gap="xs" style={styles.trailing}>
          <Words type="small" color="red" role="alert">
            {t('messages.statuses.failed')}
          </Words>
          <ActionButton
            look="link"
            label={t('common.remove')}
            onPress={() => dispatch(messagesRemoved([id]))}
          />
          <ActionButton
            needsNetwork
            look="link"
            label={t('common.retry')}
            onPress={() => dispatch(messageStatusChanged({ id, status: 'queued' }))}
          />
        </Row>
      )}
      {risk && <Notice tone="caution" icon="shield-outline" text={t(`messages.risks.${risk}`)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: theme.space.xs },
  day: { marginVertical: theme.space.xs },
  trailing: { justifyContent: 'flex-end' },
});
