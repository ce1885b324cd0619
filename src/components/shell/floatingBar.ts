import type { ViewStyle } from 'react-native';
import { theme } from '../../constants/theme';

/** The dark bar at the top of the screen, for toasts and pushes. */
export const FLOATING_BAR: ViewStyle = {
  position: 'absolute',
  left: theme.space.lg,
  right: theme.space.lg,
  flexDirection: 'row',
  alignItems: 'center',
  gap: theme.space.sm,
  padding: theme.space.md,
  borderRadius: theme.radius.tile,
  backgroundColor: theme.colors.nightRaised,
  boxShadow: theme.shadow.raised,
};
