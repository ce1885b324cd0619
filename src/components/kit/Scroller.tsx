import { useCallback, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { theme } from '../../constants/theme';
import { RevealContext } from '../../contexts/RevealContext';

/** A page's slabs, one under another. */
export default function Scroller(props: ScrollViewProps): ReactElement {
  const frame = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const isRevealing = useRef(false);

  // Of several views that ask at once, the first is the highest.
  const reveal = useCallback((view: View) => {
    if (isRevealing.current) return;
    isRevealing.current = true;
    requestAnimationFrame(() => {
      isRevealing.current = false;
      frame.current?.measureInWindow((_left, top, _width, room) =>
        view.measureInWindow((_x, y, _breadth, height) => {
          if (y >= top && y + height <= top + room) return;
          scroller.current?.scrollTo({ y: offset.current + y - top - theme.space.xxl });
        }),
      );
    });
  }, []);

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <RevealContext value={reveal}>
        <ScrollView
          ref={scroller}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
          contentContainerStyle={styles.content}
          {...props}
        />
      </RevealContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, gap: theme.space.md, padding: theme.space.lg },
});
