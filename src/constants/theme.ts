import type { TextStyle } from 'react-native';
import { BASE_COLORS } from '../../domain/baseColors';

const colors = {
  ...BASE_COLORS,
  page: '#ECECEC',
  emptyPhoto: '#E3E5E8',
  /** Reaches 3:1 on white, for the edge of a control. */
  outline: '#8D95A7',
  clear: 'transparent',

  onFill: '#FFFFFF',

  greenTint: '#ECFDF5',
  greenVeil: 'rgba(17, 163, 106, 0.16)',
  mint: '#DCE9E3',
  redTint: '#FEF2F2',
  brightAmber: '#F59E0B',
  amberTint: '#FFF7E6',
  blue: '#1C56CF',
  blueTint: '#EEF4FF',
  water: '#8EC5F0',
  waterBuffer: '#FBDDA4',

  nightRaised: '#2B3038',
  onNightMuted: '#A1A3A5',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.35)',
  shade: 'rgba(0, 0, 0, 0.6)',
  frost: 'rgba(255, 255, 255, 0.92)',
} as const;

// Line heights leave room for Telugu's marks above and below the line.
const type = {
  figure: { fontSize: 28, lineHeight: 40, fontWeight: '800' },
  price: { fontSize: 26, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 32, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 27, fontWeight: '700' },
  row: { fontSize: 17, lineHeight: 25, fontWeight: '500' },
  label: { fontSize: 16, lineHeight: 24, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  smallStrong: { fontSize: 14, lineHeight: 21, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 21, fontWeight: '400' },
  badge: { fontSize: 13, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 18, fontWeight: '400' },
  tab: { fontSize: 11, lineHeight: 17, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

/** The drawing behind sign-in. */
const dusk = {
  skyTop: '#0E1F33',
  skyMiddle: '#27506A',
  horizon: '#E9A56C',
  farTowers: '#2C4A60',
  nearTowers: '#152636',
  lamp: '#FFD79A',
} as const;

export const theme = {
  colors,
  dusk,
  type,
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { segment: 10, button: 12, field: 14, tile: 16, photo: 22, slab: 28, round: 999 },
  size: { target: 44, button: 48, field: 52 },
  opacity: { pressed: 0.7, disabled: 0.45 },
  shadow: { raised: '0 4px 16px rgba(0, 0, 0, 0.12)' },
} as const;

export type ColorName = keyof typeof colors;
export type TypeName = keyof typeof type;

/** Text colours, each with a ground on which it passes AA. */
export const TONES = {
  good: { ink: 'green', ground: 'greenTint' },
  bad: { ink: 'red', ground: 'redTint' },
  caution: { ink: 'amber', ground: 'amberTint' },
  info: { ink: 'blue', ground: 'blueTint' },
  plain: { ink: 'muted', ground: 'tile' },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName }>;
export type Tone = keyof typeof TONES;
