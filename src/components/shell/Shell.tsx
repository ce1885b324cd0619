import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useLaunch } from '../../hooks/useLaunch';
import Waiting from '../kit/Waiting';
import OfflineBanner from './OfflineBanner';
import Toast from './Toast';

/** What stands around every screen. */
export default function Shell({ children }: { children: ReactNode }): ReactElement {
  if (!useLaunch()) return <Waiting />;
  return (
    <>
      <StatusBar barStyle="dark-content" />
      <OfflineBanner />
      {/* Measures again below the banner, so that screens do not clear the status bar twice. */}
      <SafeAreaProvider>
        {children}
        <Toast />
      </SafeAreaProvider>
    </>
  );
}
