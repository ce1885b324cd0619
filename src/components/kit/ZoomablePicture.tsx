import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { useSize } from '../../hooks/useSize';

interface Props {
  uri: string;
  label: string;
  onError: () => void;
}

/** Fills its parent. A pinch or a double tap zooms. */
export default function ZoomablePicture({ uri, label, onError }: Props): ReactElement {
  const [size, onLayout] = useSize();
  return (
    <View onLayout={onLayout} style={styles.frame}>
      <ResumableZoom>
        <Image
          role="img"
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          onError={onError}
          style={size}
        />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
