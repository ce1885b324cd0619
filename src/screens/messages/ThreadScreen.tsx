import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCounterpart } from '../../../domain/messaging/thread';
import NotLoaded from '../../components/kit/NotLoaded';
import Page from '../../components/kit/Page';
import Conversation from '../../components/messages/Conversation';
import ThreadMenu from '../../components/messages/ThreadMenu';
import { useProfile } from '../../contexts/ProfileContext';
import type { ScreenProps } from '../../navigation/routes';
import { useBlocksQuery, useThreadQuery } from '../../store/api/messageApi';

export default function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const { t } = useTranslation();
  const userId = useProfile().id;
  const query = useThreadQuery(route.params.threadId);
  const { data: blocks = [] } = useBlocksQuery(userId);
  const thread = query.currentData;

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
