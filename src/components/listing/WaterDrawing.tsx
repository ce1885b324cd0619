import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { theme } from '../../constants/theme';
import PinMark from './PinMark';
import ScaleBar from './ScaleBar';

const HALF_WIDTH = 160;
const HALF_HEIGHT = 100;
const MIN_RADIUS_M = 110;
const SCALE_BAR_M = 50;

interface Props {
  outlinePath: string;
  bufferM: number;
  distanceM: number;
}

/** The outline, its buffer and the pin, to scale and north up. */
export default function WaterDrawing({ outlinePath, bufferM, distanceM }: Props): ReactElement {
  const { t } = useTranslation();
  const unitsPerMetre = HALF_HEIGHT / Math.max(MIN_RADIUS_M, 1.3 * distanceM);

  return (
    <View
      accessible
      role="img"
      aria-label={t('water.legend', { buffer: bufferM })}
      style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-HALF_WIDTH} ${-HALF_HEIGHT} ${2 * HALF_WIDTH} ${2 * HALF_HEIGHT}`}>
        <G transform={`scale(${unitsPerMetre})`}>
          <Path
            d={outlinePath}
            fill="none"
            stroke={theme.colors.waterBuffer}
            strokeWidth={2 * bufferM}
            strokeLinejoin="round"
          />
          <Path d={outlinePath} fill={theme.colors.water} fillRule="evenodd" />
        </G>
        <PinMark />
        <ScaleBar
          length={SCALE_BAR_M * unitsPerMetre}
          label={t('water.metres', { distance: SCALE_BAR_M })}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: HALF_WIDTH / HALF_HEIGHT,
    overflow: 'hidden',
    borderRadius: theme.radius.tile,
    backgroundColor: theme.colors.tile,
  },
});
