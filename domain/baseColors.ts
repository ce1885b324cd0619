/** The part of the app's theme that the server's PDF shares. */
export const BASE_COLORS = {
  slab: '#FFFFFF',
  tile: '#F3F3F3',
  divider: '#E5E7EB',
  ink: '#111827',
  muted: '#5F6572',
  green: '#0D7A50',
  brightGreen: '#11A36A',
  red: '#B91C1C',
  amber: '#8A5A06',
  night: '#14191D',
} as const;
