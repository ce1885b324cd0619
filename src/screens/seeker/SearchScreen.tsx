import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CardList from '../../components/kit/CardList';
import Column from '../../components/kit/Column';
import Signpost from '../../components/kit/Signpost';
import ListingCard from '../../components/listing/ListingCard';
import SearchHeader from '../../components/search/SearchHeader';
import LightStatusBar from '../../components/shell/LightStatusBar';
import { theme } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useStore';
import { useSearchInfiniteQuery } from '../../store/api/searchApi';

export default function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const query = useSearchInfiniteQuery(useAppSelector(state => state.search));
  return (
    <Column fill style={styles.page}>
      <LightStatusBar />
      <View style={[styles.behindStatusBar, { height: top }]} />
      <CardList
        query={query}
        items={query.currentData?.pages.flatMap(page => page.items)}
        keyExtractor={listing => listing.id}
        renderItem={({ item }) => <ListingCard listing={item} />}
        ListHeaderComponent={SearchHeader}
        empty={<Signpost icon="search" title={t('search.empty')} />}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: theme.colors.page },
  behindStatusBar: { backgroundColor: theme.colors.night },
});
