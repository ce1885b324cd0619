import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import Words from './Words';

interface Props {
  /** A fact with no value is left out. */
  facts: readonly { label: string; value: string | null }[];
}

export default function FactTiles({ facts }: Props): ReactElement {
  return (
    <View style={styles.grid}>
      {facts
        .filter(fact => fact.value)
        .map(({ label, value }) => (
          <View key={label} accessible style={styles.tile}>
            <Words type="caption" color="muted">
              {label}
            </Words>
            <Words type="label" selectable>
              {value}
            </Words>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    padding: theme.space.md,
    borderRadius: theme.radius.tile,
    backgroundColor: theme.colors.tile,
  },
});
