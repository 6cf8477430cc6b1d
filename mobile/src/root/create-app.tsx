import '../locales/i18n';

import { focusManager, onlineManager } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';

import { useAppFonts } from '../hooks/use-app-fonts';
import { CrashScreen } from '../screens/status/crash-screen';
import type { AppServices } from '../services/app-services';
import { AppProviders } from './app-providers';
import { SessionRoot } from './session-root';

/** Returns the root component. An entry point calls this once, with its services. */
export function createApp(services: AppServices) {
  void preventAutoHideAsync();
  onlineManager.setEventListener((setOnline) => services.connectivity.onChange(setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });

  return function App() {
    const areFontsLoaded = useAppFonts();
    if (!areFontsLoaded) return null;

    return (
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <AppProviders services={services}>
          <SessionRoot />
        </AppProviders>
      </ErrorBoundary>
    );
  };
}
