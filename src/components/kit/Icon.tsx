import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { theme, type ColorName } from '../../constants/theme';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the label. */
export default function Icon({ name, size = 22, color = 'ink' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={theme.colors[color]} />;
}
