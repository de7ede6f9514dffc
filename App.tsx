import { useCallback } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { StartFailure } from './src/components/Failures';
import { ServicesContext } from './src/context/ServicesContext';
import { startApp } from './src/context/startApp';
import { ThemeProvider } from './src/context/ThemeProvider';
import { ToastProvider } from './src/context/ToastContext';
import { useQuery } from './src/hooks/useQuery';
import { i18n } from './src/i18n';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { Ports } from './src/ports';
import { useAppSelector } from './src/redux/store';

export default function App({ ports }: { ports: Ports }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <Startup ports={ports} />
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Startup({ ports }: { ports: Ports }) {
  const start = useCallback(() => startApp(ports), [ports]);
  const { data: app, error, loading, retry } = useQuery(start);

  if (!app) {
    return (
      <ThemeProvider choice="system">
        {!loading && <StartFailure error={error} onRetry={retry} />}
      </ThemeProvider>
    );
  }

  return (
    <ServicesContext value={app.services}>
      <Provider store={app.store}>
        <PersistGate persistor={app.persistor}>
          <ThemedApp />
        </PersistGate>
      </Provider>
    </ServicesContext>
  );
}

function ThemedApp() {
  const choice = useAppSelector(state => state.preferences.theme);

  return (
    <ThemeProvider choice={choice}>
      <ErrorBoundary Fallback={StartFailure}>
        <ToastProvider>
          <AppNavigator />
        </ToastProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}
