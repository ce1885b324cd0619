import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import CrashBoundary from './src/components/shell/CrashBoundary';
import Shell from './src/components/shell/Shell';
import { ServicesContext } from './src/contexts/ServicesContext';
import { i18n } from './src/i18n/i18n';
import RootStack from './src/navigation/RootStack';
import type { Services } from './src/services/services';
import { createStore } from './src/store/createStore';

export default function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <CrashBoundary onError={services.reportError}>
                <Shell>
                  <RootStack />
                </Shell>
              </CrashBoundary>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}
