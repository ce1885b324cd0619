import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { MINUTE, SECOND } from '../../domain/time';
import type { Places } from '../services/device';

export const places: Places = {
  locate: () =>
    new Promise((resolve, reject) => {
      Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'android' });
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        reject,
        { enableHighAccuracy: true, timeout: 20 * SECOND, maximumAge: MINUTE },
      );
    }),
  linkTo: ({ lat, lng }) =>
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?ll=${lat},${lng}&q=Pakka`
      : `geo:${lat},${lng}?q=${lat},${lng}`,
};
