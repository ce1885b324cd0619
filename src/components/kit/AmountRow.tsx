import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import Row from './Row';
import Words from './Words';

interface Props {
  label: string;
  amount: string;
  isTotal?: boolean;
}

export default function AmountRow({ label, amount, isTotal }: Props): ReactElement {
  return (
    <Row accessible wrap style={[styles.row, isTotal && styles.total]}>
      <Words type={isTotal ? 'label' : 'small'} color={isTotal ? 'ink' : 'muted'}>
        {label}
      </Words>
      <Words type={isTotal ? 'section' : 'smallStrong'} style={styles.amount}>
        {amount}
      </Words>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  amount: { marginLeft: 'auto' },
  total: { paddingTop: theme.space.sm, borderTopWidth: 1, borderColor: theme.colors.divider },
});
