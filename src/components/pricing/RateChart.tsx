import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { RateSummary } from '../../../domain/pricing/marketRates';
import { getQuantile } from '../../../domain/statistics';
import { theme } from '../../constants/theme';

const WIDTH = 300;
const HEIGHT = 56;
const PADDING = 10;
const AXIS_Y = 36;
const MAX_DOTS = 40;

interface Props {
  summary: RateSummary;
  rate: number | null;
  /** The chart in words. */
  label: string;
}

export default function RateChart({
  summary: { rates, low, high },
  rate,
  label,
}: Props): ReactElement {
  const dotCount = Math.min(rates.length, MAX_DOTS);
  // Mid-quantiles of a large market, so that one mistyped price cannot flatten the chart.
  const dots =
    rates.length <= MAX_DOTS
      ? rates
      : Array.from({ length: dotCount }, (_, index) =>
          getQuantile(rates, (index + 0.5) / dotCount),
        );
  const min = Math.min(...dots, rate ?? low);
  const max = Math.max(...dots, rate ?? high);
  const getX = (value: number): number =>
    PADDING + (max > min ? (value - min) / (max - min) : 0.5) * (WIDTH - 2 * PADDING);

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect y={AXIS_Y - 14} width={WIDTH} height={28} rx={10} fill={theme.colors.tile} />
        <Rect
          x={getX(low)}
          y={AXIS_Y - 14}
          width={getX(high) - getX(low)}
          height={28}
          fill={theme.colors.mint}
        />
        {dots.map((value, index) => (
          <Circle key={index} cx={getX(value)} cy={AXIS_Y} r={3} fill={theme.colors.green} />
        ))}
        {rate !== null && (
          <Path
            d={`M${getX(rate)} ${HEIGHT - 2}V16l-6 -11h12l-6 11`}
            stroke={theme.colors.ink}
            strokeWidth={2}
            strokeLinejoin="round"
            fill={theme.colors.ink}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { aspectRatio: WIDTH / HEIGHT },
});
