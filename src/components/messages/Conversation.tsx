import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_MESSAGE_LENGTH } from '../../../domain/messaging/message';
import { getCounterpart, type Thread } from '../../../domain/messaging/thread';
import { wordPrice } from '../../../domain/wording/figures';
import { theme } from '../../constants/theme';
import { useProfile } from '../../contexts/ProfileContext';
import { useConversation } from '../../hooks/useConversation';
import { useLanguage } from '../../hooks/useLanguage';
import { useListing } from '../../hooks/useListing';
import { useOnline } from '../../hooks/useOnline';
import ChatHeader from '../chat/ChatHeader';
import Composer from '../chat/Composer';
import HistoryList from '../chat/HistoryList';
import Chip from '../kit/Chip';
import Notice from '../kit/Notice';
import Signpost from '../kit/Signpost';
import Strip from '../kit/Strip';
import Tappable from '../kit/Tappable';
import SnapshotLine from '../listing/SnapshotLine';
import MessageRow from './MessageRow';
import VisitBar from './VisitBar';

const OPENERS = ['available', 'visit', 'negotiable'] as const;

interface Props {
  thread: Thread;
  isBlocked: boolean;
}

export default function Conversation({ thread, isBlocked }: Props): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const counterpart = getCounterpart(thread, useProfile().id);
  const { listing } = useListing(thread.listingId);
  const { history, messages, sendMessage } = useConversation(thread);
  const isGone =
    thread.names.seller === null || (listing !== undefined && listing?.status !== 'live');
  const price = listing ? wordPrice(listing, lang) : undefined;
  const isNew = history.rows && messages.length === 0;

  const getClosedReason = (): string | null => {
    if (counterpart.name === null) return t('messages.accountDeleted');
    if (isBlocked) return t('messages.blockedNotice');
    return isGone && isNew ? t('refusals.listingNotLive') : null;
  };
  const closedReason = getClosedReason();

  return (
    <>
      <ChatHeader>
        <Tappable
          onPress={() => navigation.navigate('Listing', { listingId: thread.listingId })}
          style={styles.listing}>
          <SnapshotLine listing={thread.listing} note={isGone ? t('listing.gone') : price} />
        </Tappable>
        {thread.lastMessage && <VisitBar thread={thread} canSchedule={!closedReason && !isGone} />}
      </ChatHeader>
      <HistoryList
        history={history}
        items={messages}
        renderItem={({ item }) => <MessageRow message={item} />}
        scrollKey={messages.filter(message => message.status).at(-1)?.id}
        empty={
          <Signpost
            icon="lock-closed-outline"
            title={t('messages.start')}
            text={t('messages.startText')}
          />
        }
      />
      {isNew && !closedReason && (
        <Strip>
          {OPENERS.map(opener => t(`messages.openers.${opener}`)).map(text => (
            <Chip
              key={text}
              ground="slab"
              label={text}
              disabled={!isOnline}
              onPress={() => sendMessage(text)}
            />
          ))}
        </Strip>
      )}
      {closedReason ? (
        <View style={styles.notice}>
          <Notice tone="plain" text={closedReason} />
        </View>
      ) : (
        <Composer
          conversationId={thread.id}
          label={t('messages.placeholder')}
          maxLength={MAX_MESSAGE_LENGTH}
          onSend={sendMessage}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  listing: {
    marginHorizontal: theme.space.md,
    marginTop: theme.space.sm,
    padding: theme.space.sm,
    borderRadius: theme.radius.tile,
    backgroundColor: theme.colors.slab,
  },
  notice: { padding: theme.space.md },
});
