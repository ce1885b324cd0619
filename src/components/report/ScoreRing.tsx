import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { getScoreBand, MAX_TRUST_SCORE } from '../../../domain/titleReport/trustScore';
import { theme } from '../../constants/theme';
import Words from '../kit/Words';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZE = 156;
const STROKE_WIDTH = 14;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const BAND_COLORS = {
  high: theme.colors.brightGreen,
  medium: theme.colors.brightAmber,
  low: theme.colors.red,
};

export default function ScoreRing({ score }: { score: number }): ReactElement {
  const { t } = useTranslation();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(score / MAX_TRUST_SCORE, { duration: 900 }));
  }, [progress, score]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`${t('reportWords.trustScore')}: ${score} / ${MAX_TRUST_SCORE}`}
      style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...RING} stroke={theme.colors.divider} />
        <AnimatedCircle
          {...RING}
          stroke={BAND_COLORS[getScoreBand(score)]}
          strokeDasharray={CIRCUMFERENCE}
          animatedProps={animatedProps}
        />
      </Svg>
      <Words type="figure" maxFontSizeMultiplier={1.2}>
        {score}
      </Words>
      <Words type="caption" color="muted" maxFontSizeMultiplier={1.2}>
        {t('reportWords.trustScore')}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
  },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
