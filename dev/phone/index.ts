import { createNativeLocationService } from '@liftgate/mobile/src/services/location/native-location-service';
import {
  createNativeAuthPersistence,
  createNativeDeviceServices,
} from '@liftgate/mobile/src/services/native-services';
import { registerRootComponent } from 'expo';

import { createEmulatorBackend } from '../fakes/app/emulator-backend';
import { TestCardSheet } from '../fakes/app/test-card-sheet';
import { createDevApp } from '../panel/create-dev-app';

const device = createNativeDeviceServices();
const backend = createEmulatorBackend(createNativeAuthPersistence(), device.connectivity);
const location = createNativeLocationService(backend);

registerRootComponent(
  createDevApp({ ...backend, ...device, location, CardCollector: TestCardSheet }),
);
