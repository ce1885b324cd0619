import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Stop } from '../../services/keepWatching';
import { recoverPayments } from '../../services/purchases';
import type { AppThunk } from '../storeTypes';

/** At launch, on reconnecting, and on coming back from a UPI app. */
export const watchUnfinishedPayments = (): AppThunk<Stop> => (_, __, services) => {
  // NetInfo also calls a new listener once, with the current state.
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== false) void recoverPayments(services);
  });
  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') void recoverPayments(services);
  });
  return () => {
    stopNetwork();
    appState.remove();
  };
};
