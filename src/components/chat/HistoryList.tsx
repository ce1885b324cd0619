import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import type { History } from '../../hooks/useHistory';
import type { HistoryRow } from '../../store/api/historyApi';
import ActionButton from '../kit/ActionButton';
import NotLoaded from '../kit/NotLoaded';
import Scroller from '../kit/Scroller';

const FOLLOW_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };
const HOLD_POSITION = { startRenderingFromBottom: true };

interface Props<Item> {
  history: History<unknown>;
  /** Oldest first. */
  items: Item[];
  renderItem: ListRenderItem<Item>;
  /** The list scrolls to its end whenever this changes. */
  scrollKey?: string;
  /** Keeps this item at the top while what follows it loads, so that a long reply is read from its start. */
  anchorId?: string;
  empty: ReactElement;
}

export default function HistoryList<Item extends HistoryRow>({
  history,
  items,
  renderItem,
  scrollKey,
  anchorId,
  empty,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (scrollKey) listRef.current?.scrollToEnd();
  }, [scrollKey]);

  // Once the user has dragged the list, it stays where they put it until there is a new anchor.
  const releasedAnchorId = useRef<string>(undefined);
  const anchorIndex = items.findIndex(({ id }) => id === anchorId);
  const scrollToAnchor = (): void => {
    if (anchorIndex < 0 || releasedAnchorId.current === anchorId) return;
    // An animated scroll stops short when a row changes height on the way.
    void listRef.current?.scrollToIndex({ index: anchorIndex, animated: false });
  };
  const renderAnchoredItem: ListRenderItem<Item> = info => (
    <View onLayout={() => info.index >= anchorIndex && scrollToAnchor()}>{renderItem(info)}</View>
  );
  // An anchor far below the viewport is not rendered, so it fires no layout event.
  const handleAnchorChange = useEffectEvent(scrollToAnchor);
  useEffect(() => handleAnchorChange(), [anchorId, items.length]);

  if (items.length === 0)
    return <Scroller>{history.rows ? empty : <NotLoaded query={history.query} />}</Scroller>;

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={items}
      keyExtractor={item => item.id}
      renderItem={anchorId ? renderAnchoredItem : renderItem}
      maintainVisibleContentPosition={anchorId ? HOLD_POSITION : FOLLOW_END}
      onScrollBeginDrag={() => (releasedAnchorId.current = anchorId)}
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
