import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import Words from './Words';

interface Props {
  name: string;
  size?: number;
}

// A letter with its vowel sign, but without a virama, which would leave half a conjunct.
const INITIAL = /\p{L}(?:(?![\u094d\u0c4d])\p{M})*/u;

export default function Avatar({ name, size = 48 }: Props): ReactElement {
  const letter = { fontSize: size * 0.42, lineHeight: size * 0.7 };
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Words type="title" color="onFill" allowFontScaling={false} style={letter}>
        {INITIAL.exec(name)?.[0].toUpperCase()}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.green,
  },
});
