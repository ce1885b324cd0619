import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../domain/queries/querySpec';
import { usePendingSellersInfiniteQuery } from '../../store/api/reviewApi';
import CardList from '../kit/CardList';
import MenuRow from '../kit/MenuRow';
import Slab from '../kit/Slab';
import EmptyQueue from './EmptyQueue';
import SubmittedAgo from './SubmittedAgo';

export default function SellerQueue(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePendingSellersInfiniteQuery();
  return (
    <CardList
      query={query}
      items={query.data && itemsOf(query.data)}
      keyExtractor={application => application.userId}
      empty={<EmptyQueue />}
      renderItem={({ item }) => (
        <Slab gap="sm">
          <MenuRow
            icon="person-outline"
            label={item.name}
            note={t(`words.sellerKind.${item.sellerKind}`)}
            onPress={() => navigation.navigate('ReviewSeller', { application: item })}
          />
          <SubmittedAgo at={item.submittedAt} />
        </Slab>
      )}
    />
  );
}
