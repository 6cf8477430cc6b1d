import type { Transaction } from 'firebase-admin/firestore';

import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';
import { closeDriverOffers } from '../offers/close-driver-offers';
import { queryDriverRides } from '../rides/read-rides';
import { cancelRides } from '../rides/write-cancellation';

/**
 * `licenceRevocations/{userId}`: written with the revocation and deleted once the driver's rides
 * are released, which takes several transactions. A job finishes what a crash interrupted.
 */
export interface LicenceRevocation {
  userId: string;
}

export function writeLicenceRevocation(
  transaction: Transaction,
  { database }: Services,
  userId: string,
): void {
  transaction.set(database.collection('licenceRevocations').doc(userId), { userId });
}

/** Leaves a trip in progress, and the rides that the driver has requested as a rider. */
async function releaseDriverRides(services: Services, driverId: string): Promise<void> {
  await cancelRides(services, queryDriverRides(services, driverId, ['matched', 'driverArriving']), {
    cancelledBy: null,
    reason: 'memberUnavailable',
    shouldReplace: true,
  });
  await closeDriverOffers(services, driverId);
}

/** Also call it before a licence is approved, or the job would cancel the driver's new rides. */
export async function finishLicenceRevocation(services: Services, userId: string): Promise<void> {
  const reference = services.database.collection('licenceRevocations').doc(userId);
  if (!(await reference.get()).exists) return;
  await releaseDriverRides(services, userId);
  await reference.delete();
}

export function finishLicenceRevocations(services: Services): Promise<void> {
  return processDocuments(services.database.collection('licenceRevocations'), ({ id }) =>
    finishLicenceRevocation(services, id),
  );
}
