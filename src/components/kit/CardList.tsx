import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Millis } from '../../../domain/time';
import { theme } from '../../constants/theme';
import type { Paged } from '../../hooks/loadable';
import { useOnline } from '../../hooks/useOnline';
import { wordRefusal } from '../../i18n/wordRefusal';
import ActionButton from './ActionButton';
import AgeNotice from './AgeNotice';
import Notice from './Notice';
import NotLoaded from './NotLoaded';
import Waiting from './Waiting';

interface Props<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: Paged;
  /** Undefined until there is an answer. */
  items: readonly Item[] | undefined;
  /** When the items were read, if the query's own time does not tell. */
  at?: Millis;
  header?: ReactNode;
  empty: ReactElement;
}

const Gap = (): ReactElement => <View style={styles.gap} />;

// New rows arrive at the top, where holding the scroll position would hide them.
const FOLLOW_TOP = { disabled: true };

/** A list with its loading, empty and failed states, pull to refresh and endless paging. */
export default function CardList<Item>({
  query,
  items,
  at,
  header,
  empty,
  ...list
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [pulled, setPulled] = useState(false);
  const ref = useRef<FlashListRef<Item>>(null);
  useScrollToTop(ref);

  const refresh = async (): Promise<void> => {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  };
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage?.();
  };

  // An old "nothing" is no answer while the server cannot be asked.
  const isKnownEmpty = items && online && !query.error;
  const nextPage = query.isFetchNextPageError ? (
    <Notice tone="bad" text={wordRefusal(t, query.error)}>
      <ActionButton look="dark" label={t('common.retry')} onPress={loadMore} />
    </Notice>
  ) : (
    <Waiting />
  );

  return (
    <FlashList
      ref={ref}
      tabIndex={0}
      data={items}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={FOLLOW_TOP}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <>
          {header && <View style={styles.above}>{header}</View>}
          {!!items?.length && (
            <AgeNotice query={query} at={at ?? query.fulfilledTimeStamp} style={styles.above} />
          )}
        </>
      }
      ListEmptyComponent={isKnownEmpty ? empty : <NotLoaded query={query} />}
      ListFooterComponent={online && query.hasNextPage ? nextPage : null}
      ListFooterComponentStyle={styles.footer}
      refreshing={pulled}
      onRefresh={refresh}
      onEndReached={query.isFetchNextPageError ? undefined : loadMore}
      onEndReachedThreshold={2}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: theme.space.lg },
  above: { marginBottom: theme.space.md },
  gap: { height: theme.space.md },
  footer: { paddingTop: theme.space.md },
});
