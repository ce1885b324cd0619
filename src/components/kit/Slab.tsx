import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import Column, { type ColumnProps } from './Column';
import Words from './Words';

interface Props extends ColumnProps {
  title?: string;
  note?: string;
}

/** The round white card that everything sits on. */
export default function Slab({ title, note, children, style, ...column }: Props): ReactElement {
  return (
    <Column gap="md" style={[styles.slab, style]} {...column}>
      {!!title && (
        <Column>
          <Words type="section" role="heading">
            {title}
          </Words>
          {!!note && (
            <Words type="small" color="muted">
              {note}
            </Words>
          )}
        </Column>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  slab: {
    padding: theme.space.lg,
    borderRadius: theme.radius.slab,
    backgroundColor: theme.colors.slab,
  },
});
