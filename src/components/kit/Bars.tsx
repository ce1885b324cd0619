import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import Words from './Words';

const HEIGHT = 44;
const STUB = 2;

interface Props {
  /** The chart in words. */
  label: string;
  bars: { label: string; value: number }[];
}

export default function Bars({ label, bars }: Props): ReactElement {
  const most = Math.max(1, ...bars.map(bar => bar.value));
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {bars.map(bar => (
        <View key={bar.label} style={styles.column}>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                !bar.value && styles.none,
                { height: STUB + (bar.value / most) * (HEIGHT - STUB) },
              ]}
            />
          </View>
          <Words type="caption" color="muted" allowFontScaling={false}>
            {bar.label}
          </Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
  track: { height: HEIGHT, justifyContent: 'flex-end' },
  bar: {
    width: 10,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: theme.colors.brightGreen,
  },
  none: { backgroundColor: theme.colors.outline },
});
