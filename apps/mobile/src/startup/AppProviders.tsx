import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ServicesContext, type Services } from '@/adapters/services';
import { useConnectivityTracking } from '@/api/connectivity';
import { queryClient } from '@/api/query-client';
import { AppThemeProvider } from '@/theme/AppThemeProvider';

import { StartupGate } from './StartupGate';

export interface AppProvidersProps extends PropsWithChildren {
  services: Services;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  useConnectivityTracking();
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <KeyboardProvider>
            <AppThemeProvider>
              <StartupGate>{children}</StartupGate>
            </AppThemeProvider>
          </KeyboardProvider>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
