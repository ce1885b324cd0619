import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { theme, type ColorName, type TypeName } from '../../constants/theme';

interface Props extends TextProps {
  type?: TypeName;
  color?: ColorName;
  centered?: boolean;
}

export default function Words({
  type = 'body',
  color = 'ink',
  centered,
  style,
  ...text
}: Props): ReactElement {
  const ink = { color: theme.colors[color] };
  return (
    <Text
      style={[styles.words, theme.type[type], ink, centered && styles.centered, style]}
      {...text}
    />
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
