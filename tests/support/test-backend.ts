import { randomUUID } from 'node:crypto';

import { apiRouter } from '@liftgate/functions/src/api/router';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onTestFinished } from 'vitest';

import { createFakeClock } from '../../dev/fakes/server/fake-clock';
import { createFakeMailService } from '../../dev/fakes/server/fake-mail-service';
import { createFakePaymentService } from '../../dev/fakes/server/fake-payment-service';
import { createFakeRoutingService } from '../../dev/fakes/server/fake-routing-service';
import { toEmulatorDatabase } from '../../dev/functions/emulator-database';
import { clearFirestore } from './clear-firestore';

/** Monday, 07:00 in Berlin. */
export const START_TIME = Date.parse('2027-02-01T06:00:00Z');

/** Creates the server's services on an empty emulator project that ends with the current test. */
export function createTestBackend(serviceOverrides = {}) {
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
  if (!emulatorHost) throw new Error('FIRESTORE_EMULATOR_HOST is not set: run `npm test`');

  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);
  const services = {
    database: toEmulatorDatabase(firestore),
    auth: getAuth(app),
    clock: createFakeClock(START_TIME),
    routing: createFakeRoutingService(),
    mail: createFakeMailService(),
    payments: createFakePaymentService(),
    config: {
      signingSecret: 'test-signing-secret-of-32-characters',
      supportEmail: 'support@example.com',
      passkeys: null,
    },
    ...serviceOverrides,
  };

  onTestFinished(async () => {
    await firestore.terminate();
    await deleteApp(app);
    await clearFirestore(projectId);
  });

  return {
    ...services,
    createCaller: (userId) => apiRouter.createCaller({ services, userId }),
    getDocument: async (path) => (await firestore.doc(path).get()).data(),
    /** Lists the documents of `collection` whose fields equal those of `filters`. */
    async listDocuments(collection, filters = {}) {
      const { docs } = await firestore.collection(collection).get();
      return docs
        .map((snapshot) => snapshot.data())
        .filter((data) => Object.entries(filters).every(([key, value]) => data[key] === value));
    },
  };
}
