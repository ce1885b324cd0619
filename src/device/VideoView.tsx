import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { FileViewProps } from '../services/device';

export default function VideoView({ uri, label, onError }: FileViewProps): ReactElement {
  return (
    <Video
      controls
      accessibilityLabel={label}
      source={{ uri }}
      resizeMode="contain"
      onError={onError}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { flex: 1 },
});
