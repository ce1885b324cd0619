import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { itemsOf } from '../../../domain/queries/querySpec';
import { usePendingListingsInfiniteQuery } from '../../store/api/reviewApi';
import CardList from '../kit/CardList';
import Slab from '../kit/Slab';
import ListingRow from '../listing/ListingRow';
import EmptyQueue from './EmptyQueue';
import SubmittedAgo from './SubmittedAgo';

export default function ListingQueue(): ReactElement {
  const navigation = useNavigation();
  const query = usePendingListingsInfiniteQuery();
  return (
    <CardList
      query={query}
      items={query.data && itemsOf(query.data)}
      keyExtractor={listing => listing.id}
      empty={<EmptyQueue />}
      renderItem={({ item }) => (
        <Slab>
          <ListingRow
            listing={item}
            onPress={() =>
              navigation.navigate('ReviewListing', { listingId: item.id, sellerId: item.sellerId })
            }>
            <SubmittedAgo at={item.submittedAt} />
          </ListingRow>
        </Slab>
      )}
    />
  );
}
