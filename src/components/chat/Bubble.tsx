import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import Words from '../kit/Words';

interface Props {
  text: string;
  isOwn: boolean;
  children?: ReactNode;
}

export default function Bubble({ text, isOwn, children }: Props): ReactElement {
  return (
    <View testID="bubble" style={[styles.bubble, isOwn ? styles.own : styles.other]}>
      <Words selectable color={isOwn ? 'onFill' : 'ink'}>
        {text}
      </Words>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.tile,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 6, backgroundColor: theme.colors.green },
  other: { alignSelf: 'flex-start', borderBottomLeftRadius: 6, backgroundColor: theme.colors.slab },
});
