import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayProvider } from '../components/shared/overlay-provider';
import { PendingLinkProvider } from '../contexts/pending-link-context';
import { ServicesContext } from '../contexts/services-context';
import type { AppServices } from '../services/app-services';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

/** The providers that outlast a sign-out. */
export function AppProviders({ services, children }: AppProvidersProps) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <OverlayProvider>
              <PendingLinkProvider>{children}</PendingLinkProvider>
            </OverlayProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
