import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { theme, type ColorName } from '../../constants/theme';
import { useOnline } from '../../hooks/useOnline';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';
import Words from './Words';

const LOOKS = {
  go: { ground: 'green', ink: 'onFill' },
  quiet: { ground: 'tile', ink: 'ink' },
  dark: { ground: 'ink', ink: 'onFill' },
  danger: { ground: 'red', ink: 'onFill' },
  link: { ground: 'clear', ink: 'green' },
} as const satisfies Record<string, { ground: ColorName; ink: ColorName }>;

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Disabled while offline. */
  needsNetwork?: boolean;
  /** Shares a row's width with its siblings. */
  fill?: boolean;
}

export default function ActionButton({
  label,
  onPress,
  look = 'go',
  icon,
  busy,
  disabled,
  needsNetwork,
  fill,
}: ActionButtonProps): ReactElement {
  const online = useOnline();
  const { ground, ink } = LOOKS[look];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy || (needsNetwork && !online)}
      onPress={() => onPress()}
      style={[
        styles.button,
        look === 'link' && styles.link,
        fill && styles.fill,
        { backgroundColor: theme.colors[ground] },
      ]}>
      {busy && <ActivityIndicator aria-hidden color={theme.colors[ink]} />}
      {!busy && icon && <Icon name={icon} size={18} color={ink} />}
      <Words type={look === 'link' ? 'smallStrong' : 'label'} color={ink} centered>
        {label}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    minHeight: theme.size.button,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.button,
  },
  link: { minHeight: theme.size.target, paddingHorizontal: theme.space.sm },
  fill: { flexGrow: 1, flexShrink: 1 },
});
