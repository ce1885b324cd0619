import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { networkChanged } from '../slices/phoneSlice';
import type { AppThunk } from '../storeTypes';

export const followNetwork = (): AppThunk<() => void> => (dispatch, getState) =>
  setupListeners(dispatch, (_, { onOnline, onOffline }) =>
    NetInfo.addEventListener(({ isConnected }) => {
      // Unknown counts as online.
      const online = isConnected !== false;
      if (online === getState().phone.online) return;
      dispatch(networkChanged(online));
      dispatch(online ? onOnline() : onOffline());
    }),
  );
