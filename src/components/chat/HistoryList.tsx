import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import type { History } from '../../hooks/useHistory';
import type { HistoryRow } from '../../store/api/historyApi';
import ActionButton from '../kit/ActionButton';
import NotLoaded from '../kit/NotLoaded';
import Scroller from '../kit/Scroller';

const CHAT_SCROLLING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

interface Props<Item> {
  history: History<unknown>;
  /** Oldest first. */
  items: Item[];
  renderItem: ListRenderItem<Item>;
  /** The list scrolls to its end whenever this changes. */
  scrollKey: string | undefined;
  empty: ReactElement;
}

export default function HistoryList<Item extends HistoryRow>({
  history,
  items,
  renderItem,
  scrollKey,
  empty,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToEnd();
  }, [scrollKey]);

  if (items.length === 0)
    return <Scroller>{history.rows ? empty : <NotLoaded query={history.query} />}</Scroller>;

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      maintainVisibleContentPosition={CHAT_SCROLLING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        history.loadOlder && (
          <ActionButton
            needsNetwork
            look="link"
            label={t('messages.loadOlder')}
            busy={history.isLoadingOlder}
            onPress={history.loadOlder}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: theme.space.md },
});
