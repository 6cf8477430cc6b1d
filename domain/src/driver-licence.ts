import { z } from 'zod';

import type { DriverLicence } from './documents/moderation';
import { clientIdSchema, localDateSchema } from './schemas';
import { addDays, type LocalDate } from './time';

export const LICENCE_REMINDER_DAYS = 30;
export const MAX_LICENCE_SUBMISSIONS_PER_DAY = 5;

/** Some countries issue one licence that lasts from the age of 17 to 70 or more. */
const MAX_LICENCE_VALIDITY_DAYS = 60 * 365;

export const licenceSubmissionSchema = z.strictObject({
  documentId: z.string().min(1, 'licenceRequired').pipe(clientIdSchema),
  expiryDate: z.string().min(1, 'dateRequired').pipe(localDateSchema),
});
export type LicenceSubmissionInput = z.infer<typeof licenceSubmissionSchema>;

export function getLatestExpiryDate(today: LocalDate): LocalDate {
  return addDays(today, MAX_LICENCE_VALIDITY_DAYS);
}

/** Returns why `licence` does not allow a drive on `date`, or `null` when it does. */
export function findLicenceRefusal(
  licence: DriverLicence | null | undefined,
  date: LocalDate,
): 'licenceUnchecked' | 'licenceExpired' | null {
  if (!licence?.approvedExpiryDate) return 'licenceUnchecked';
  return licence.approvedExpiryDate < date ? 'licenceExpired' : null;
}

export type LicenceState =
  'missing' | 'pending' | 'rejected' | 'revoked' | 'expired' | 'expiring' | 'valid';

export function getLicenceState(licence: DriverLicence | null, today: LocalDate): LicenceState {
  if (licence === null) return 'missing';
  if (licence.status !== 'approved') return licence.status;
  if (licence.expiryDate < today) return 'expired';
  return licence.expiryDate <= addDays(today, LICENCE_REMINDER_DAYS) ? 'expiring' : 'valid';
}
