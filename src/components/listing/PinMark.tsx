import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { theme } from '../../constants/theme';

/** A map pin whose tip is the drawing's origin. */
export default function PinMark(): ReactElement {
  return (
    <>
      <Path d="M0 0C-4-8-10-12-10-19a10 10 0 0 1 20 0C10-12 4-8 0 0z" fill={theme.colors.green} />
      <Circle cy={-19} r={4} fill={theme.colors.slab} />
    </>
  );
}
