import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { theme, type ColorName } from '../../constants/theme';
import Icon, { type IconName } from './Icon';
import Tappable, { type TappableProps } from './Tappable';
import Words from './Words';

interface Props extends TappableProps {
  label: string;
  /** Give it only with the role `radio` or `checkbox`. */
  selected?: boolean;
  icon?: IconName;
  endIcon?: IconName;
  ground?: ColorName;
}

export default function Chip({
  label,
  selected,
  icon,
  endIcon,
  ground = 'tile',
  style,
  ...tappable
}: Props): ReactElement {
  const ink = selected ? 'onFill' : 'ink';
  const fill = { backgroundColor: theme.colors[selected ? 'ink' : ground] };
  return (
    <Tappable aria-checked={selected} style={[styles.chip, fill, style]} {...tappable}>
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Words type="smallStrong" color={ink} centered>
        {label}
      </Words>
      {endIcon && <Icon name={endIcon} size={16} color={ink} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.field,
  },
});
