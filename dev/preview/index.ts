import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { browserSessionPersistence } from 'firebase/auth';

import { createEmulatorBackend } from '../fakes/app/emulator-backend';
import { createSimulatedLocationService } from '../fakes/app/simulated-location-service';
import { TestCardSheet } from '../fakes/app/test-card-sheet';
import { createDevApp } from '../panel/create-dev-app';
import { launchOptions } from '../panel/launch-options';
import { locationSimulator } from './preview-location';
import { createBrowserDeviceServices } from './services/browser-services';

async function startPreview() {
  const device = createBrowserDeviceServices();
  const backend = createEmulatorBackend(browserSessionPersistence, device.connectivity);
  const location = createSimulatedLocationService(backend, locationSimulator);
  if (launchOptions.signInToken) await backend.auth.signInWithToken(launchOptions.signInToken);

  registerRootComponent(
    createDevApp(
      { ...backend, ...device, location, CardCollector: TestCardSheet },
      locationSimulator,
    ),
  );
}

void startPreview();
