import { registerRootComponent } from 'expo';

import { createApp } from './src/root/create-app';
import { createBackendServices, createFirebaseClients } from './src/services/firebase-backend';
import { createNativeLocationService } from './src/services/location/native-location-service';
import {
  createNativeAuthPersistence,
  createNativeDeviceServices,
} from './src/services/native-services';
import { createNativePushService } from './src/services/push/native-push-service';
import { readConfiguration } from './src/services/read-configuration';

const configuration = readConfiguration();
const device = createNativeDeviceServices();
const clients = createFirebaseClients(configuration.firebase, createNativeAuthPersistence());
const backend = createBackendServices(clients, configuration.apiUrl, device.connectivity);
const location = createNativeLocationService(backend);
const push = createNativePushService(backend.store);

registerRootComponent(createApp({ ...backend, ...device, location, push }));
