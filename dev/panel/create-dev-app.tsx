import { createApp } from '@liftgate/mobile/src/root/create-app';
import { ServicesContext } from '@liftgate/mobile/src/contexts/services-context';
import { useAppFonts } from '@liftgate/mobile/src/hooks/use-app-fonts';
import type { AppServices } from '@liftgate/mobile/src/services/app-services';
import { QueryClientProvider } from '@tanstack/react-query';

import type { FakePushService } from '../fakes/app/fake-push-service';
import type { LocationSimulator } from '../fakes/app/location-simulator';
import { panelQueryClient } from './dev-api';
import { DevFrame } from './dev-frame';
import { InboxSection } from './inbox-section';
import { launchOptions } from './launch-options';
import { LoginSection } from './login-section';
import { PushSection } from './push-section';
import { RideSection } from './ride-section';
import { ServerSection } from './server-section';

/** Returns the production app, wrapped in the dev panel. */
export function createDevApp(
  services: AppServices & { push: FakePushService },
  locationSimulator?: LocationSimulator,
) {
  const App = createApp(services);
  if (!launchOptions.isPanelVisible) return App;

  const panel = (
    <ServicesContext value={services}>
      <QueryClientProvider client={panelQueryClient}>
        <LoginSection />
        <RideSection locationSimulator={locationSimulator} />
        <ServerSection />
        <PushSection push={services.push} />
        <InboxSection />
      </QueryClientProvider>
    </ServicesContext>
  );

  return function DevApp() {
    if (!useAppFonts()) return null;
    return (
      <DevFrame panel={panel}>
        <App />
      </DevFrame>
    );
  };
}
