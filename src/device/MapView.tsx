import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import NativeMap, { Circle, Marker } from 'react-native-maps';
import { theme } from '../constants/theme';
import type { MapViewProps } from '../services/device';

const LOCALITY_RADIUS_M = 1000;

export default function MapView({ point, approximate }: MapViewProps): ReactElement {
  const centre = { latitude: point.lat, longitude: point.lng };
  const span = approximate ? 0.03 : 0.008;
  return (
    <NativeMap
      liteMode
      toolbarEnabled={false}
      region={{ ...centre, latitudeDelta: span, longitudeDelta: span }}
      style={StyleSheet.absoluteFill}>
      <Marker coordinate={centre} pinColor={theme.colors.green} />
      {approximate && (
        <Circle
          center={centre}
          radius={LOCALITY_RADIUS_M}
          strokeColor={theme.colors.green}
          fillColor={theme.colors.greenVeil}
        />
      )}
    </NativeMap>
  );
}
