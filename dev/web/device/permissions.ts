import type { Permissions } from '../../../src/services/device';
import { getMicrophoneSource } from './microphoneSource';
import { places } from './places';
import { closeStream } from './recordStream';

async function tryCapture(constraints: MediaStreamConstraints): Promise<boolean> {
  try {
    closeStream(await navigator.mediaDevices.getUserMedia(constraints));
    return true;
  } catch (error) {
    // Having no camera or microphone is not a refusal.
    return Object(error).name === 'NotFoundError';
  }
}

/** A browser asks only when the thing is used. */
const ASK = {
  camera: () => tryCapture({ video: true }),
  microphone: () => tryCapture({ audio: true }),
  location: () =>
    places.locate().then(
      () => true,
      (error: GeolocationPositionError) => error.code !== error.PERMISSION_DENIED,
    ),
};

export const permissions: Permissions = {
  async check(name) {
    // A sample clip needs no permission from the browser.
    if (name === 'microphone' && getMicrophoneSource() !== 'hardware') return true;
    const { state } = await navigator.permissions.query({
      name: name === 'location' ? 'geolocation' : name,
    });
    return state === 'prompt' ? null : state === 'granted';
  },
  request: async name => (await permissions.check(name)) ?? ASK[name](),
  // eslint-disable-next-line no-alert -- A page cannot open the browser's settings.
  openSettings: () => window.alert('Allow it under the icon at the left of the address bar.'),
};
