import path from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';

import { readConfiguration } from './configuration';
import { createFunctions } from './create-functions';
import { toDatabase } from './database/database';
import { systemClock } from './services/clock';
import { createSmtpMailService } from './services/mail/smtp-mail-service';
import { directPaymentService } from './services/payments/direct-payment-service';
import { createRegionRoutingService } from './services/routing/region-routing-service';
import type { Services } from './services/services';

let services: Services | undefined;

function createServices(): Services {
  const { smtp, server } = readConfiguration(process.env);
  const app = initializeApp();
  return {
    database: toDatabase(getFirestore(app)),
    auth: getAuth(app),
    clock: systemClock,
    routing: createRegionRoutingService(path.join(import.meta.dirname, '../region')),
    payments: directPaymentService,
    mail: createSmtpMailService(smtp),
    config: server,
  };
}

function getServices(): Services {
  services ??= createServices();
  return services;
}

// The runtime sets FUNCTION_TARGET; the CLI loads this file without it, and without the secrets.
// An instance that cannot start fails the deployment, and the previous version keeps serving.
if (process.env.FUNCTION_TARGET) getServices();

export const { handleApiRequest, runScheduledJobs } = createFunctions(getServices, {
  region: defineString('CLOUD_REGION', { description: 'The region of the Firestore database' }),
  secrets: [defineSecret('SIGNING_SECRET'), defineSecret('SMTP_URL')],
  memory: '1GiB',
  maxInstances: 10,
});
