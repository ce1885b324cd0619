import { trigger } from 'react-native-haptic-feedback';
import type { Device } from '../services/device';

const HAPTICS = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

/** The library respects the phone's haptics setting and catches its own failures. */
export const vibrate: Device['vibrate'] = outcome => trigger(HAPTICS[outcome]);
