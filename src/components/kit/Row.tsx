import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Column, { type ColumnProps } from './Column';

interface Props extends ColumnProps {
  wrap?: boolean;
  /** Lines children up by their tops, not their middles. */
  top?: boolean;
  spread?: boolean;
}

export default function Row({
  gap = 'sm',
  wrap,
  top,
  spread,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Column
      gap={gap}
      style={[styles.row, wrap && styles.wrap, top && styles.top, spread && styles.spread, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  spread: { justifyContent: 'space-between' },
});
