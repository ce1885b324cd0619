import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { theme } from '../../constants/theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Under every control: large enough for a thumb, and shows that it is pressed or disabled. */
export default function Tappable({ style, ...pressable }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressable.disabled && styles.disabled,
      ]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: theme.size.target, minWidth: theme.size.target, justifyContent: 'center' },
  pressed: { opacity: theme.opacity.pressed },
  disabled: { opacity: theme.opacity.disabled },
});
