import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import type { Paged } from '../../hooks/loadable';
import { useOnline } from '../../hooks/useOnline';
import { wordRefusal } from '../../i18n/wordRefusal';
import ActionButton from './ActionButton';
import Notice from './Notice';
import NotLoaded from './NotLoaded';
import Waiting from './Waiting';

interface Props<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: Paged;
  /** Undefined until there is an answer, so that a failure never looks like an empty list. */
  items: readonly Item[] | undefined;
  empty: ReactElement;
}

const Gap = (): ReactElement => <View style={styles.gap} />;

// New rows arrive at the top, where holding the scroll position would hide them.
const FOLLOW_TOP = { disabled: true };

/** A list with its loading, empty and failed states, pull to refresh and endless paging. */
export default function CardList<Item>({
  query,
  items,
  empty,
  ...list
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [pulled, setPulled] = useState(false);
  const hasRows = !!items?.length;

  const refresh = async (): Promise<void> => {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  };
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetching && !query.error) query.fetchNextPage?.();
  };
  const retry = (): unknown =>
    query.isFetchNextPageError ? query.fetchNextPage?.() : query.refetch();

  const footer = query.error ? (
    <Notice tone="bad" text={wordRefusal(t, query.error)}>
      <ActionButton look="dark" label={t('common.retry')} busy={query.isFetching} onPress={retry} />
    </Notice>
  ) : (
    query.hasNextPage && <Waiting />
  );

  return (
    <FlashList
      data={items}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={FOLLOW_TOP}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Gap}
      ListEmptyComponent={items ? empty : <NotLoaded query={query} />}
      ListFooterComponent={(online && hasRows && footer) || null}
      ListFooterComponentStyle={styles.footer}
      refreshing={pulled}
      onRefresh={refresh}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: theme.space.lg },
  gap: { height: theme.space.md },
  footer: { paddingTop: theme.space.md },
});
