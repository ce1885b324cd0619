import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { theme, type ColorName } from '../../constants/theme';
import Icon, { type IconName } from './Icon';
import Tappable, { type TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
  ground?: ColorName;
  color?: ColorName;
}

export default function RoundButton({
  icon,
  label,
  ground = 'clear',
  color,
  style,
  ...tappable
}: Props): ReactElement {
  return (
    <Tappable
      aria-label={label}
      style={[styles.disc, { backgroundColor: theme.colors[ground] }, style]}
      {...tappable}>
      <Icon name={icon} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', borderRadius: theme.radius.round },
});
