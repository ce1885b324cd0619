import type { ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { theme } from '../../constants/theme';

export const MAP_LABEL = { fontSize: 11, fontFamily: 'sans-serif', fill: theme.colors.muted };

/** For the top left of a drawing 320 units wide, whose origin is its centre. */
export default function ScaleBar({
  length,
  label,
}: {
  length: number;
  label: string;
}): ReactElement {
  return (
    <G transform="translate(-150 -80)">
      <Path d={`M0 0v4h${length}v-4`} stroke={theme.colors.ink} fill="none" />
      <Text x={length + 6} y={6} {...MAP_LABEL} fill={theme.colors.ink}>
        {label}
      </Text>
    </G>
  );
}
