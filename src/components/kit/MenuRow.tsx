import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { theme, type Tone } from '../../constants/theme';
import Column from './Column';
import Icon, { type IconName } from './Icon';
import IconDisc from './IconDisc';
import Tappable, { type TappableProps } from './Tappable';
import Words from './Words';

interface Props extends TappableProps {
  label: string;
  note?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron. */
  end?: ReactNode;
}

export default function MenuRow({
  label,
  note,
  icon,
  tone,
  end = <Icon name="chevron-forward" size={18} color="muted" />,
  style,
  ...tappable
}: Props): ReactElement {
  return (
    <Tappable style={[styles.row, style]} {...tappable}>
      {icon && <IconDisc icon={icon} tone={tone} />}
      <Column fill>
        <Words type="row" color={tone === 'bad' ? 'red' : 'ink'}>
          {label}
        </Words>
        {!!note && (
          <Words type="small" color="muted">
            {note}
          </Words>
        )}
      </Column>
      {end}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md, minHeight: 48 },
});
