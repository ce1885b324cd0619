import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import type { MapViewProps } from '../../services/device';
import Neighbourhood from './Neighbourhood';

export default function MapStrip(map: MapViewProps): ReactElement {
  const { MapView = Neighbourhood } = useServices().device;
  return (
    <View aria-hidden style={styles.map}>
      <MapView {...map} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: theme.radius.tile,
    backgroundColor: theme.colors.tile,
    pointerEvents: 'none',
  },
});
