import { useEffect, useLayoutEffect } from 'react';
import { parseLink } from '../../domain/links';
import { useServices } from '../contexts/ServicesContext';
import { i18n } from '../i18n/i18n';
import { followNetwork } from '../store/effects/network';
import { followSession } from '../store/effects/session';
import { pendingLinkChanged } from '../store/slices/phoneSlice';
import { useLanguage } from './useLanguage';
import { useAppDispatch, useAppSelector } from './useStore';

/** Starts what runs for as long as the app does. True once the saved state is back. */
export function useLaunch(): boolean {
  const dispatch = useAppDispatch();
  const lang = useLanguage();
  const { device } = useServices();
  const restored = useAppSelector(state => state.phone.restored);

  useLayoutEffect(() => {
    void i18n.changeLanguage(lang);
  }, [lang]);

  useEffect(() => {
    if (!restored) return;
    const stops = [
      dispatch(followNetwork()),
      dispatch(followSession()),
      device.subscribeToUrls(url => dispatch(pendingLinkChanged(parseLink(url)))),
    ];
    return () => stops.forEach(stop => stop());
  }, [device, dispatch, restored]);

  return restored;
}
