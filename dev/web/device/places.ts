import { MINUTE, SECOND } from '../../../domain/time';
import type { Places } from '../../../src/services/device';

export const places: Places = {
  locate: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        reject,
        { timeout: 20 * SECOND, maximumAge: MINUTE },
      ),
    ),
  linkTo: ({ lat, lng }) => `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}&zoom=16`,
};
