import type { ListRenderItem } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { groupThreadsByListing, type ThreadGroup } from '../../../domain/messaging/thread';
import { INBOX_PAGE_SIZE } from '../../../domain/queries/messageQueries';
import { useProfile } from '../../contexts/ProfileContext';
import { useInboxQuery } from '../../store/api/messageApi';
import CardList from '../kit/CardList';
import Signpost from '../kit/Signpost';
import Slab from '../kit/Slab';
import SnapshotLine from '../listing/SnapshotLine';
import ThreadRow from './ThreadRow';

const renderGroup: ListRenderItem<ThreadGroup> = ({ item }) => (
  <Slab>
    <SnapshotLine listing={item.listing} />
    {item.threads.map(thread => (
      <ThreadRow key={thread.id} thread={thread} />
    ))}
  </Slab>
);

/** The user's threads, about one listing or about all. */
export default function ThreadList({ listingId }: { listingId?: string }): ReactElement {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(INBOX_PAGE_SIZE);
  const query = useInboxQuery({ userId: useProfile().id, listingId, limit });

  return (
    <CardList
      query={{
        ...query,
        hasNextPage: query.data?.length === limit,
        fetchNextPage: () => setLimit(2 * limit),
      }}
      items={query.data && groupThreadsByListing(query.data)}
      keyExtractor={group => group.listingId}
      renderItem={renderGroup}
      empty={
        <Signpost
          icon="chatbubbles-outline"
          title={t('messages.empty')}
          text={t('messages.emptyText')}
        />
      }
    />
  );
}
