import type { JSX, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastHost } from '@/components/common/toast';
import { ServicesContext } from '@/hooks/useServices';
import { RecoveryScreen } from '@/screens/RecoveryScreen';
import type { Services } from '@/services/types';
import type { AppStore } from '@/store';
import { darkColors, lightColors } from '@/theme/tokens';
import { ColorsContext } from '@/theme/useColors';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps): JSX.Element {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              <ColorsContext value={colors}>
                <ErrorBoundary FallbackComponent={RecoveryScreen}>
                  {children}
                  <ToastHost />
                </ErrorBoundary>
              </ColorsContext>
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
