import '../global.css';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { createRepositories } from './data/createRepositories';
import { createHttpPublisherApi } from './data/http/httpPublisherApi';
import { AppNavigation } from './navigation/AppNavigation';
import { BackgroundTasks } from './presentation/background/BackgroundTasks';
import { ErrorBoundary } from './presentation/components/ErrorBoundary';
import { Toast } from './presentation/components/overlays/Toast';
import { LocalizationProvider } from './presentation/i18n/LocalizationProvider';
import { LaunchGate } from './presentation/LaunchGate';
import { LocationSheet } from './presentation/location/LocationSheet';
import { DependencyContext, type Dependencies, type Services } from './presentation/services';
import { createStore } from './presentation/store/store';
import { ThemeProvider } from './presentation/theme/ThemeProvider';

function createDependencies(services: Services): Dependencies {
  return {
    ...services,
    repositories: createRepositories(services),
    api: createHttpPublisherApi(services.apiUrl),
  };
}

/** The app decides when to use the network and when to retry, so react-query does neither. */
function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...options, refetchOnWindowFocus: false }, mutations: options },
  });
}

export function App({ services }: { services: Services }): ReactElement {
  const dependencies = useMemo(() => createDependencies(services), [services]);
  const store = useMemo(() => createStore(dependencies), [dependencies]);
  const queryClient = useMemo(() => createQueryClient(), []);
  return (
    <DependencyContext value={dependencies}>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider>
            <ThemeProvider>
              <LocalizationProvider>
                <LaunchGate>
                  <ErrorBoundary>
                    <AppNavigation />
                    <LocationSheet />
                    <BackgroundTasks />
                  </ErrorBoundary>
                  <Toast />
                </LaunchGate>
              </LocalizationProvider>
            </ThemeProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </StoreProvider>
    </DependencyContext>
  );
}
