import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCounterpart } from '../../../domain/messaging/thread';
import { INBOX_PAGE_SIZE } from '../../../domain/queries/messageQueries';
import NotLoaded from '../../components/kit/NotLoaded';
import Page from '../../components/kit/Page';
import Conversation from '../../components/messages/Conversation';
import ThreadMenu from '../../components/messages/ThreadMenu';
import { useProfile } from '../../contexts/ProfileContext';
import type { ScreenProps } from '../../navigation/routes';
import { useBlocksQuery, useInboxQuery, useThreadQuery } from '../../store/api/messageApi';

export default function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const { t } = useTranslation();
  const userId = useProfile().id;
  const { threadId } = route.params;
  const query = useThreadQuery(threadId);
  const { data: inbox } = useInboxQuery({ userId, limit: INBOX_PAGE_SIZE });
  const { data: blocks = [] } = useBlocksQuery(userId);
  // The tab bar keeps the inbox cached, so its copy opens the thread at once, and offline.
  const thread = query.currentData ?? inbox?.find(({ id }) => id === threadId);

  if (!thread) {
    return (
      <Page title={t('common.tabs.Messages')}>
        <NotLoaded query={query} />
      </Page>
    );
  }

  const counterpart = getCounterpart(thread, userId);
  const isBlocked = blocks.some(({ blockedId }) => blockedId === counterpart.id);
  return (
    <Page
      title={counterpart.name ?? t('messages.deletedUser')}
      action={<ThreadMenu thread={thread} isBlocked={isBlocked} />}>
      <Conversation key={thread.id} thread={thread} isBlocked={isBlocked} />
    </Page>
  );
}
