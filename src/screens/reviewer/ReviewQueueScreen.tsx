import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FlagQueue from '../../components/flags/FlagQueue';
import ChipTabs from '../../components/kit/ChipTabs';
import Page from '../../components/kit/Page';
import AuditLog from '../../components/review/AuditLog';
import ListingQueue from '../../components/review/ListingQueue';
import OrderQueue from '../../components/review/OrderQueue';
import SellerQueue from '../../components/review/SellerQueue';
import { theme } from '../../constants/theme';
import { useQueueCountsQuery } from '../../store/api/reviewApi';

const QUEUES = {
  listings: ListingQueue,
  sellers: SellerQueue,
  orders: OrderQueue,
  flags: FlagQueue,
  auditLog: AuditLog,
};
type QueueName = keyof typeof QUEUES;

export default function ReviewQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<QueueName>('listings');
  const { data: counts } = useQueueCountsQuery();
  const Queue = QUEUES[open];
  return (
    <Page title={t('review.title')}>
      <View style={styles.queues}>
        <ChipTabs
          label={t('review.title')}
          values={Object.keys(QUEUES) as QueueName[]}
          labelOf={name => [t(`review.queues.${name}`), counts?.[name]].filter(Boolean).join(' · ')}
          chosen={open}
          onChoose={setOpen}
        />
      </View>
      <Queue />
    </Page>
  );
}

const styles = StyleSheet.create({
  queues: { paddingTop: theme.space.md, paddingHorizontal: theme.space.lg },
});
