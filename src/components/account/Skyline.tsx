import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { theme } from '../../constants/theme';

const WIDTH = 390;
const HEIGHT = 300;

type Tower = readonly [left: number, width: number, height: number];
// prettier-ignore
const FAR: Tower[] = [[-6, 40, 150], [58, 36, 190], [128, 44, 128], [196, 34, 205], [262, 46, 140], [340, 40, 178]];
// prettier-ignore
const NEAR: Tower[] = [[8, 58, 118], [78, 58, 162], [146, 46, 92], [204, 70, 140], [286, 58, 184], [352, 46, 104]];

const outlineOf = ([left, width, height]: Tower): string =>
  `M${left} ${HEIGHT}v-${height}h${width}v${height}z`;

function litWindowsOf([left, width, height]: Tower): string {
  let path = '';
  for (let y = HEIGHT - height + 12; y < HEIGHT; y += 15) {
    for (let x = left + 8; x < left + width - 8; x += 12) {
      // Any uneven pattern will do.
      if ((x * y + x) % 7 < 3) path += `M${x} ${y}h6v7h-6z`;
    }
  }
  return path;
}

/** Towers at dusk, along the bottom of its parent. */
export default function Skyline(): ReactElement {
  const { dusk } = theme;
  return (
    <View aria-hidden style={styles.skyline}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMin slice">
        <Defs>
          <LinearGradient id="dusk" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={dusk.skyTop} />
            <Stop offset="0.4" stopColor={dusk.skyMiddle} />
            <Stop offset="0.85" stopColor={dusk.horizon} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill="url(#dusk)" />
        <Path d={FAR.map(outlineOf).join('')} fill={dusk.farTowers} />
        <Path d={NEAR.map(outlineOf).join('')} fill={dusk.nearTowers} />
        <Path d={NEAR.map(litWindowsOf).join('')} fill={dusk.lamp} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  skyline: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '72%' },
});
