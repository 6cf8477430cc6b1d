import { createSmtpMailService } from '@liftgate/functions/src/services/mail/smtp-mail-service';
import { directPaymentService } from '@liftgate/functions/src/services/payments/direct-payment-service';
import { createRegionRoutingService } from '@liftgate/functions/src/services/routing/region-routing-service';
import type { Services } from '@liftgate/functions/src/services/services';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFakePaymentService } from '../fakes/server/fake-payment-service';
import { createFakeRoutingService } from '../fakes/server/fake-routing-service';
import { devClock } from './dev-clock';
import { readDevState, updateDevState } from './dev-state';
import { toEmulatorDatabase } from './emulator-database';
import { PROJECT_ID } from './project';
import { getStackSettings } from './stack-settings';

function consumeDeclineRequest(): boolean {
  const { shouldDeclineNextCharge } = readDevState();
  if (shouldDeclineNextCharge) updateDevState({ shouldDeclineNextCharge: false });
  return shouldDeclineNextCharge;
}

function createDevServices(): Services {
  const { regionDirectory, ports } = getStackSettings();
  const app = initializeApp({ projectId: PROJECT_ID });
  const routingServices = {
    region: createRegionRoutingService(regionDirectory),
    fake: createFakeRoutingService(),
    failing: Object.assign(createFakeRoutingService(), { isFailing: true }),
  };
  const paymentServices = {
    card: createFakePaymentService({ shouldDeclineCharge: consumeDeclineRequest }),
    direct: directPaymentService,
  };

  return {
    database: toEmulatorDatabase(getFirestore(app)),
    auth: getAuth(app),
    clock: devClock,
    get routing() {
      return routingServices[readDevState().routing];
    },
    get payments() {
      return paymentServices[readDevState().paymentMode];
    },
    mail: createSmtpMailService({
      url: `smtp://127.0.0.1:${ports.smtp}`,
      requireTls: false,
      from: 'Liftgate <hello@example.com>',
    }),
    config: {
      supportEmail: 'support@liftgate.example',
      signingSecret: 'development-only-signing-secret-0000',
      passkeys: {
        relyingPartyId: 'localhost',
        origins: [`http://localhost:${ports.preview}`],
        appleAppId: null,
        androidPackageName: null,
        androidCertificateFingerprints: [],
      },
    },
  };
}

let services: Services | undefined;

export function getDevServices(): Services {
  services ??= createDevServices();
  return services;
}
