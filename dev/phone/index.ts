import { createNativeLocationService } from '@liftgate/mobile/src/services/location/native-location-service';
import {
  createNativeAuthPersistence,
  createNativeDeviceServices,
} from '@liftgate/mobile/src/services/native-services';
import { createNativePushService } from '@liftgate/mobile/src/services/push/native-push-service';
import { registerRootComponent } from 'expo';

import { createEmulatorBackend } from '../fakes/app/emulator-backend';
import { createFakePushService } from '../fakes/app/fake-push-service';
import { TestCardSheet } from '../fakes/app/test-card-sheet';
import { createDevApp } from '../panel/create-dev-app';

const device = createNativeDeviceServices();
const backend = createEmulatorBackend(createNativeAuthPersistence(), device.connectivity);
const location = createNativeLocationService(backend);
const push = createFakePushService(createNativePushService(backend.store), {
  ...backend,
  ...device,
});

registerRootComponent(
  createDevApp({ ...backend, ...device, location, push, CardCollector: TestCardSheet }),
);
