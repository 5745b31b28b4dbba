import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { AppErrorBoundary } from './presentation/components/feedback/AppErrorBoundary';
import { ConfirmProvider } from './presentation/components/feedback/ConfirmProvider';
import { ToastProvider } from './presentation/components/feedback/ToastProvider';
import { Splash } from './presentation/components/layout/Splash';
import type { AppEnvironment } from './presentation/context/appEnvironment';
import { ServicesContext } from './presentation/context/appServices';
import { DraftServiceContext } from './presentation/hooks/useDraftService';
import { AppNavigator } from './presentation/navigation/AppNavigator';
import { ThemeProvider } from './presentation/theme/ThemeProvider';
import { startApp, type AppRuntime } from './startApp';

/** Starts the app on the services of `environment` and returns its root component. */
export function createApp(environment: AppEnvironment): ComponentType {
  const runtimePromise = startApp(environment);

  return function App() {
    const [runtime, setRuntime] = useState<AppRuntime | null>(null);
    useEffect(() => {
      void runtimePromise.then(setRuntime);
    }, []);

    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          {runtime === null ? <Splash /> : <StartedApp {...runtime} />}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

function StartedApp({ services, store, draftService }: AppRuntime): ReactElement {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <QueryClientProvider client={services.queryClient}>
          <I18nextProvider i18n={services.i18n}>
            <ThemeProvider>
              <AppErrorBoundary>
                <ToastProvider>
                  <ConfirmProvider>
                    <DraftServiceContext value={draftService}>
                      <AppNavigator />
                    </DraftServiceContext>
                  </ConfirmProvider>
                </ToastProvider>
              </AppErrorBoundary>
            </ThemeProvider>
          </I18nextProvider>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
