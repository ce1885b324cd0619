import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { theme } from '../../constants/theme';

export interface ColumnProps extends ViewProps {
  gap?: keyof typeof theme.space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export default function Column({ gap, fill, style, ...view }: ColumnProps): ReactElement {
  return <View style={[gap && { gap: theme.space[gap] }, fill && styles.fill, style]} {...view} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
