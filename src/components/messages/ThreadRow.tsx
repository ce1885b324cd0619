import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getCounterpart, getUnreadCount, type Thread } from '../../../domain/messaging/thread';
import { theme } from '../../constants/theme';
import { useProfile } from '../../contexts/ProfileContext';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDay, formatTime } from '../../i18n/dates';
import Avatar from '../kit/Avatar';
import Column from '../kit/Column';
import CountBadge from '../kit/CountBadge';
import Row from '../kit/Row';
import Tappable from '../kit/Tappable';
import Words from '../kit/Words';

export default function ThreadRow({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const navigation = useNavigation();
  const userId = useProfile().id;
  const name = getCounterpart(thread, userId).name ?? t('messages.deletedUser');
  const unreadCount = getUnreadCount(thread, userId);
  const { senderId, text = '' } = thread.lastMessage ?? {};
  const sentAt = thread.lastMessageAt ?? 0;

  return (
    <Tappable
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
      style={styles.row}>
      <Avatar name={name} />
      <Column fill>
        <Row spread>
          <Words type="row" numberOfLines={1} style={styles.text}>
            {name}
          </Words>
          <Words type="caption" color="muted">
            {isSameDay(sentAt, Date.now()) ? formatTime(sentAt, lang) : formatDay(t, sentAt, lang)}
          </Words>
        </Row>
        <Row spread>
          <Words
            type={unreadCount ? 'smallStrong' : 'small'}
            color={unreadCount ? 'ink' : 'muted'}
            numberOfLines={2}
            style={styles.text}>
            {senderId === userId ? `${t('messages.you')}: ${text}` : text}
          </Words>
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingTop: theme.space.md,
    borderTopWidth: 1,
    borderColor: theme.colors.divider,
  },
  text: { flex: 1 },
});
