import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../domain/queries/querySpec';
import { useLanguage } from '../../hooks/useLanguage';
import { formatTime, wordDate } from '../../i18n/dates';
import { useReportOrdersInfiniteQuery } from '../../store/api/reportApi';
import CardList from '../kit/CardList';
import Pill from '../kit/Pill';
import Slab from '../kit/Slab';
import Tappable from '../kit/Tappable';
import SnapshotLine from '../listing/SnapshotLine';
import EmptyQueue from './EmptyQueue';

export default function OrderQueue(): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const navigation = useNavigation();
  const query = useReportOrdersInfiniteQuery();

  return (
    <CardList
      query={query}
      items={query.data && itemsOf(query.data)}
      keyExtractor={order => order.id}
      empty={<EmptyQueue />}
      renderItem={({ item: order }) => (
        <Tappable onPress={() => navigation.navigate('ReviewOrder', { order })}>
          <Slab>
            <SnapshotLine listing={order.listing} />
            <Pill
              icon="time-outline"
              tone={order.dueAt < Date.now() ? 'bad' : 'plain'}
              label={t('review.due', {
                when: `${wordDate(order.dueAt, lang)}, ${formatTime(order.dueAt, lang)}`,
              })}
            />
          </Slab>
        </Tappable>
      )}
    />
  );
}
