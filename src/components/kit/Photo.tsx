import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { theme } from '../../constants/theme';
import Icon, { type IconName } from './Icon';

interface Props {
  uri: string | undefined;
  /** Shows until the picture arrives, and if it never does. */
  icon?: IconName;
  style: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
}

export default function Photo({
  uri,
  icon = 'image-outline',
  style,
  children,
}: Props): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      <Icon name={icon} size={24} color="muted" />
      {/* The key stops a recycled row from showing the last listing's picture while this loads. */}
      {!!uri && <Image key={uri} aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: theme.colors.emptyPhoto,
  },
});
