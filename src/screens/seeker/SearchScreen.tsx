import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Listing } from '../../../domain/listing/listing';
import CardList from '../../components/kit/CardList';
import Column from '../../components/kit/Column';
import ListingCard from '../../components/listing/ListingCard';
import NoMatches from '../../components/search/NoMatches';
import SearchHeader from '../../components/search/SearchHeader';
import LightStatusBar from '../../components/shell/LightStatusBar';
import { theme } from '../../constants/theme';
import { useResults } from '../../hooks/useResults';

const drawCard: ListRenderItem<Listing> = ({ item }) => <ListingCard listing={item} />;

export default function SearchScreen(): ReactElement {
  const { top } = useSafeAreaInsets();
  const { query, listings, at } = useResults();
  return (
    <Column fill style={styles.page}>
      <LightStatusBar />
      <View style={[styles.behindStatusBar, { height: top }]} />
      <CardList
        testID="results"
        query={query}
        items={listings}
        at={at}
        keyExtractor={listing => listing.id}
        renderItem={drawCard}
        header={<SearchHeader />}
        empty={<NoMatches />}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: theme.colors.page },
  behindStatusBar: { backgroundColor: theme.colors.night },
});
