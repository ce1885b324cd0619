import type { ReactElement } from 'react';
import type { ColumnProps } from './Column';
import Row from './Row';

/** Buttons side by side, or stacked if their labels do not fit, so that no word is split. */
export default function ButtonRow(props: ColumnProps): ReactElement {
  return <Row wrap {...props} />;
}
