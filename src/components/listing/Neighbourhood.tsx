import { useMemo, type ReactElement } from 'react';
import Svg, { Circle, G, Text } from 'react-native-svg';
import { offsetKm, type Point } from '../../../domain/geo';
import { localityLabel, nearestLocalities } from '../../../domain/localities/localities';
import { wordKm } from '../../../domain/wording/figures';
import { theme } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import type { MapViewProps } from '../../services/device';
import PinMark from './PinMark';
import ScaleBar, { MAP_LABEL } from './ScaleBar';

const UNITS_PER_KM = 32;
const REACH = { x: 115, y: 66 };
const LABEL_ROOM = { x: 96, y: 26 };
const MAX_CENTERED_X = 90;
const EDGE_LABEL_OFFSET = 30;

interface Place {
  name: string;
  x: number;
  y: number;
}

/** The nearest localities whose names fit without touching one another or the pin. */
function placesAround(point: Point): Place[] {
  const placed: Place[] = [];
  for (const locality of nearestLocalities(point, 20)) {
    const { east, north } = offsetKm(point, locality);
    const [x, y] = [east * UNITS_PER_KM, -north * UNITS_PER_KM];
    const isClear = [{ x: 0, y: -LABEL_ROOM.y }, ...placed].every(
      other => Math.abs(other.x - x) >= LABEL_ROOM.x || Math.abs(other.y - y) >= LABEL_ROOM.y,
    );
    if (isClear && Math.abs(x) < REACH.x && Math.abs(y) < REACH.y)
      placed.push({ name: locality.name, x, y });
  }
  return placed;
}

/** Aligns a label near either edge with that edge, so that a long name is not clipped. */
function getLabelAnchor(x: number): { x: number; textAnchor: 'start' | 'middle' | 'end' } {
  if (Math.abs(x) < MAX_CENTERED_X) return { x: 0, textAnchor: 'middle' };
  return { x: Math.sign(x) * EDGE_LABEL_OFFSET, textAnchor: x > 0 ? 'end' : 'start' };
}

/** Where there is no map: the pin among the localities around it, to scale and north up. */
export default function Neighbourhood({ point, approximate }: MapViewProps): ReactElement {
  const lang = useLanguage();
  const places = useMemo(() => placesAround(point), [point]);
  return (
    <Svg width="100%" height="100%" viewBox="-160 -90 320 180">
      {[1, 2, 3, 4, 5].map(km => (
        <Circle
          key={km}
          r={km * UNITS_PER_KM}
          stroke={theme.colors.divider}
          fill={approximate && km === 1 ? theme.colors.greenVeil : 'none'}
        />
      ))}
      {places.map(({ name, x, y }) => (
        <G key={name} transform={`translate(${x} ${y})`}>
          <Circle r={2.5} fill={theme.colors.outline} />
          <Text y={15} {...getLabelAnchor(x)} {...MAP_LABEL}>
            {localityLabel(name, lang)}
          </Text>
        </G>
      ))}
      <PinMark />
      <ScaleBar length={UNITS_PER_KM} label={wordKm(1, lang)} />
    </Svg>
  );
}
