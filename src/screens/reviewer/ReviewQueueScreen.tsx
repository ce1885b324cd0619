import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/kit/Chip';
import Page from '../../components/kit/Page';
import Strip from '../../components/kit/Strip';
import ListingQueue from '../../components/review/ListingQueue';
import SellerQueue from '../../components/review/SellerQueue';
import { theme } from '../../constants/theme';

const QUEUES = { listings: ListingQueue, sellers: SellerQueue };
type QueueName = keyof typeof QUEUES;

export default function ReviewQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<QueueName>('listings');
  const Queue = QUEUES[open];
  return (
    <Page title={t('review.title')}>
      <View role="radiogroup" aria-label={t('review.title')} style={styles.queues}>
        <Strip>
          {(Object.keys(QUEUES) as QueueName[]).map(name => (
            <Chip
              key={name}
              role="radio"
              ground="slab"
              label={t(`review.queues.${name}`)}
              selected={name === open}
              onPress={() => setOpen(name)}
            />
          ))}
        </Strip>
      </View>
      <Queue />
    </Page>
  );
}

const styles = StyleSheet.create({
  queues: { paddingTop: theme.space.md },
});
