import type { DocumentsByCollection } from '@liftgate/domain/documents/collections';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { DataFormat } from '../migrations/migrate-data';
import type { AccountDeletion } from '../modules/accounts/erase-account';
import type { AnnouncementTask } from '../modules/announcements/announcement-tasks';
import type { LicenceNoticeTask } from '../modules/licences/licence-notice-tasks';
import type { LicenceRevocation } from '../modules/licences/licence-revocations';
import type { SignInCode } from '../modules/auth/sign-in-code';
import type { CommunityClosure } from '../modules/communities/finish-closures';
import type {
  IdentityDocument,
  IdentityDocumentChunk,
} from '../modules/identity-documents/identity-document-store';
import type { RideRelease } from '../modules/memberships/ride-releases';
import type { SuspensionRecord } from '../modules/memberships/suspension-records';
import type { PaymentTask } from '../modules/payments/payment-task';
import type { Passkey } from '../modules/passkeys/passkey';
import type { RateLimitWindow } from '../modules/rate-limits/consume-rate-limit';

/** Adds the collections that only the server can read. */
export interface ServerDocuments extends DocumentsByCollection {
  announcementTasks: AnnouncementTask;
  licenceNoticeTasks: LicenceNoticeTask;
  licenceRevocations: LicenceRevocation;
  communityClosures: CommunityClosure;
  dataFormats: DataFormat;
  identityDocumentChunks: IdentityDocumentChunk;
  identityDocuments: IdentityDocument;
  rideReleases: RideRelease;
  suspensions: SuspensionRecord;
  paymentTasks: PaymentTask;
  accountDeletions: AccountDeletion;
  passkeys: Passkey;
  rateLimits: RateLimitWindow;
  signInCodes: SignInCode;
}

/** Firestore, with each collection typed by its name. */
export interface Database extends Omit<Firestore, 'collection'> {
  collection<Name extends keyof ServerDocuments>(
    name: Name,
  ): CollectionReference<ServerDocuments[Name], ServerDocuments[Name]>;
}

export function toDatabase(firestore: Firestore): Database {
  return firestore as Database;
}
