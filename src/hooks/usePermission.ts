import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import type { PermissionName } from '../services/device';
import { permissionAnswered } from '../store/slices/denialsSlice';
import { useAppDispatch, useAppSelector } from './useStore';

export interface Permission {
  isDenied: boolean;
  request: () => Promise<boolean>;
}

export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices().device;
  const dispatch = useAppDispatch();
  const isDenied = useAppSelector(state => !!state.denials[name]);

  useEffect(() => {
    const check = async (): Promise<void> => {
      const granted = await permissions.check(name);
      if (granted !== null) dispatch(permissionAnswered({ name, granted }));
    };
    void check();
    // The user may be coming back from Settings.
    const listener = AppState.addEventListener('change', check);
    return () => listener.remove();
  }, [dispatch, name, permissions]);

  return {
    isDenied,
    async request() {
      const granted = await permissions.request(name);
      dispatch(permissionAnswered({ name, granted }));
      return granted;
    },
  };
}
