import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import MenuRow from './MenuRow';

interface Props {
  label: string;
  isOn: boolean;
  disabled?: boolean;
  onToggle: () => void;
}

/** The whole row is the control, because a native switch is under 44 points high. */
export default function SwitchRow({ label, isOn, disabled, onToggle }: Props): ReactElement {
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <MenuRow
      role="switch"
      aria-checked={isOn}
      label={label}
      end={indicator}
      disabled={disabled}
      onPress={onToggle}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: theme.colors.green },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.slab,
  },
});
