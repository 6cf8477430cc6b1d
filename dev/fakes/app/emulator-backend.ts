import type { BackendServices } from '@liftgate/mobile/src/services/app-services';
import type { ConnectivityService } from '@liftgate/mobile/src/services/connectivity-service';
import {
  createBackendServices,
  createFirebaseClients,
} from '@liftgate/mobile/src/services/firebase-backend';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

import { getFunctionUrl, PROJECT_ID } from '../../functions/project';
import { launchOptions } from '../../panel/launch-options';

/** The production backend services, pointed at the Firebase emulators. */
export function createEmulatorBackend(
  persistence: Persistence,
  connectivity: ConnectivityService,
): BackendServices {
  const { host, authPort, firestorePort, functionsPort } = launchOptions;

  const clients = createFirebaseClients({ projectId: PROJECT_ID, apiKey: 'emulator' }, persistence);
  connectAuthEmulator(clients.auth, `http://${host}:${authPort}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, firestorePort);

  const apiUrl = getFunctionUrl(host, functionsPort, 'handleApiRequest');
  return createBackendServices(clients, apiUrl, connectivity);
}
