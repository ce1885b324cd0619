import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { theme } from '../../constants/theme';
import { useSize } from '../../hooks/useSize';
import RoundButton from './RoundButton';
import Row from './Row';
import Words from './Words';

interface Props<Item> {
  items: readonly Item[];
  renderPage: (item: Item, index: number) => ReactElement;

  style: StyleProp<ViewStyle>;
}

/** Pages that are swiped through, with a counter and arrows for those who cannot swipe. */
export default function Pager<Item>({ items, renderPage, style }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Item>>(null);
  const [size, onLayout] = useSize();
  const [shown, setShown] = useState(0);

  const arrow = (step: 1 | -1): ReactElement => (
    <RoundButton
      icon={step > 0 ? 'chevron-forward' : 'chevron-back'}
      label={t(step > 0 ? 'common.nextPicture' : 'common.previousPicture')}
      color="onFill"
      disabled={!items[shown + step]}
      onPress={() =>
        list.current?.scrollToOffset({ offset: (shown + step) * size.width, animated: true })
      }
    />
  );

  return (
    <View style={style} onLayout={onLayout}>
      {size.width > 0 && (
        <FlashList
          ref={list}
          horizontal
          pagingEnabled
          tabIndex={0}

          showsHorizontalScrollIndicator={false}

          data={items}
          onScroll={({ nativeEvent }) =>
            setShown(Math.round(nativeEvent.contentOffset.x / size.width))
          }
          renderItem={({ item, index }) => <View style={size}>{renderPage(item, index)}</View>}
        />
      )}
      {items.length > 1 && (
        <Row gap="xs" style={styles.counter}>
          {arrow(-1)}
          <Words type="badge" color="onFill">
            {shown + 1} / {items.length}
          </Words>
          {arrow(1)}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    right: theme.space.sm,
    bottom: theme.space.sm,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.shade,
  },
});
