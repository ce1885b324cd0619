import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useOnline } from '../../hooks/useOnline';

/** For a screen with a dark top. Offline, the amber banner is behind the status bar instead. */
export default function LightStatusBar(): ReactElement | null {
  const isFocused = useIsFocused();
  const online = useOnline();
  return isFocused && online ? <StatusBar barStyle="light-content" /> : null;
}
