import { useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { OverlayProvider } from '../components/overlays/OverlayProvider';
import { ToastHost } from '../components/overlays/toast';
import { ServicesContext } from '../services/ServicesContext';
import type { Services } from '../services/types';
import { createAppStore } from '../state/store';
import { ErrorBoundary } from './ErrorBoundary';
import { LaunchGate } from './LaunchGate';
import { RootNavigator } from './navigation/RootNavigator';
import { PersistenceMonitor } from './PersistenceMonitor';
import { PreferencesProvider } from './providers/PreferencesProvider';

export function App({ services }: { services: Services }) {
  const [persistError, setPersistError] = useState<{ cause: unknown } | null>(null);
  const [store] = useState(() => createAppStore(services, cause => setPersistError({ cause })));
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <PreferencesProvider>
              <StatusBar barStyle="light-content" />
              <LaunchGate>
                <ErrorBoundary>
                  <OverlayProvider>
                    <RootNavigator />
                  </OverlayProvider>
                </ErrorBoundary>
              </LaunchGate>
              <ToastHost />
              <PersistenceMonitor error={persistError} />
            </PreferencesProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
