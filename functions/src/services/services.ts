import type { Auth } from 'firebase-admin/auth';

import type { Database } from '../database/database';
import type { Clock } from './clock';
import type { MailService } from './mail/mail-service';
import type { PaymentService } from './payments/payment-service';
import type { RoutingService } from './routing/routing-service';

export interface ServerConfig {
  /** Keys the HMAC of sign-in codes and signs document URLs. */
  signingSecret: string;
  /** The operator's address, for a report about a community's only admin. */
  supportEmail: string;
  /** `null` when no relying-party domain is configured. */
  passkeys: {
    relyingPartyId: string;
    origins: string[];
    appleAppId: string | null;
    androidPackageName: string | null;
    androidCertificateFingerprints: string[];
  } | null;
}

/** Everything outside the process that operations and jobs use. An entry point creates it. */
export interface Services {
  database: Database;
  auth: Auth;
  clock: Clock;
  routing: RoutingService;
  mail: MailService;
  payments: PaymentService;
  config: ServerConfig;
}
