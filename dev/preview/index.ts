import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { browserSessionPersistence } from 'firebase/auth';

import { createEmulatorBackend } from '../fakes/app/emulator-backend';
import { createFakePushService } from '../fakes/app/fake-push-service';
import { createFaultyDocumentStore } from '../fakes/app/faulty-document-store';
import { createSimulatedLocationService } from '../fakes/app/simulated-location-service';
import { TestCardSheet } from '../fakes/app/test-card-sheet';
import { createDevApp } from '../panel/create-dev-app';
import { launchOptions } from '../panel/launch-options';
import { locationSimulator } from './preview-location';
import { createBrowserPushService } from './services/browser-push-service';
import { createBrowserDeviceServices } from './services/browser-services';
import { createStoppableDocumentStore } from './services/stoppable-document-store';

async function startPreview() {
  const device = createBrowserDeviceServices();
  const emulators = createEmulatorBackend(browserSessionPersistence, device.connectivity);
  const backend = { ...emulators, store: createStoppableDocumentStore(emulators.store) };
  const location = createSimulatedLocationService(backend, locationSimulator);
  const push = createFakePushService(createBrowserPushService(backend.store), {
    ...backend,
    ...device,
  });
  const { readFault, signInToken } = launchOptions;
  const store = readFault ? createFaultyDocumentStore(backend.store, readFault) : backend.store;
  if (signInToken) await backend.auth.signInWithToken(signInToken);

  registerRootComponent(
    createDevApp(
      { ...backend, ...device, store, location, push, CardCollector: TestCardSheet },
      locationSimulator,
    ),
  );
}

void startPreview();
