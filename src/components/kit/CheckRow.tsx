import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import Icon from './Icon';
import Tappable from './Tappable';
import Words from './Words';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export default function CheckRow({ label, checked, onChange }: Props): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}>
      <Icon name={checked ? 'checkbox' : 'square-outline'} size={26} />
      <Words>{label}</Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: theme.space.md,
  },
});
