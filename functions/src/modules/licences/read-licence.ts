import type { DriverLicence } from '@liftgate/domain/documents/moderation';
import type { Ride } from '@liftgate/domain/documents/ride';
import { findLicenceRefusal } from '@liftgate/domain/driver-licence';
import type { ErrorReason } from '@liftgate/domain/error-reasons/error-reason';
import { toLocalDate } from '@liftgate/domain/time';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../../database/read-documents';
import type { Services } from '../../services/services';

export function readLicence(
  transaction: Transaction,
  { database }: Services,
  userId: string,
): Promise<DriverLicence | undefined> {
  return readDocument(transaction, database.collection('driverLicences').doc(userId));
}

export async function isLicenceRequired(
  transaction: Transaction,
  { database }: Services,
  communityId: string,
): Promise<boolean> {
  const reference = database.collection('communities').doc(communityId);
  return (await readDocument(transaction, reference))?.safety.isLicenceCheckRequired ?? false;
}

/** Where the community checks licences, the driver's must be valid on the day of `ride`. */
export async function checkLicence(
  transaction: Transaction,
  services: Services,
  ride: Ride,
  driverId: string,
): Promise<{ isLicenceChecked: boolean } | { refusal: ErrorReason }> {
  if (!(await isLicenceRequired(transaction, services, ride.communityId))) {
    return { isLicenceChecked: false };
  }
  // A series offer can be accepted after the ride on which it was made.
  const date = toLocalDate(Math.max(ride.scheduledAt, services.clock.getTime()), ride.timeZone);
  const refusal = findLicenceRefusal(await readLicence(transaction, services, driverId), date);
  return refusal ? { refusal } : { isLicenceChecked: true };
}
