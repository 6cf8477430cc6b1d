import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from 'firebase/firestore';

import { createApiClient } from './api-client';
import type { BackendServices } from './app-services';
import { createServerClock } from './clock';
import type { ConnectivityService } from './connectivity-service';
import { createFirebaseAuthService } from './firebase-auth-service';
import { createFirestoreDocumentStore } from './firestore-document-store';

interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
}

export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    // Eager collection drops a document with its last listener, so none outlasts a sign-out.
    firestore: initializeFirestore(app, {
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
  };
}

/**
 * Firestore cannot see the network state in React Native, and would wait out a backoff of up to a
 * minute after a reconnection.
 */
function syncFirestoreNetwork(firestore: Firestore, connectivity: ConnectivityService): void {
  let isNetworkEnabled = true;
  connectivity.onChange((isOnline) => {
    // NetInfo repeats "online" when the network's details change, and `enableNetwork` on an open
    // stream starts a second stream without closing the first.
    if (isOnline === isNetworkEnabled) return;
    isNetworkEnabled = isOnline;
    void (isOnline ? enableNetwork(firestore) : disableNetwork(firestore));
  });
}

export function createBackendServices(
  clients: FirebaseClients,
  apiUrl: string,
  connectivity: ConnectivityService,
): BackendServices {
  const auth = createFirebaseAuthService(clients.auth);
  const clock = createServerClock();

  syncFirestoreNetwork(clients.firestore, connectivity);

  return {
    api: createApiClient({ apiUrl, auth, clock }),
    apiUrl,
    auth,
    clock,
    store: createFirestoreDocumentStore(clients.firestore),
  };
}
