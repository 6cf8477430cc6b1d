import type { Transaction } from 'firebase-admin/firestore';

import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';
import { releaseMemberRides } from '../rides/release-member-rides';

/**
 * `rideReleases/{userId}`: written with the membership change and deleted once the member's rides
 * are released, which takes several transactions. A job finishes what a crash interrupted.
 */
export interface RideRelease {
  userId: string;
}

export function writeRideRelease(
  transaction: Transaction,
  { database }: Services,
  userId: string,
): void {
  transaction.set(database.collection('rideReleases').doc(userId), { userId });
}

/** Also call it before a user becomes a member again, or the job would cancel their new rides. */
export async function finishRideRelease(services: Services, userId: string): Promise<void> {
  const reference = services.database.collection('rideReleases').doc(userId);
  if (!(await reference.get()).exists) return;
  await releaseMemberRides(services, userId);
  await reference.delete();
}

export function finishRideReleases(services: Services): Promise<void> {
  return processDocuments(services.database.collection('rideReleases'), (snapshot) =>
    finishRideRelease(services, snapshot.id),
  );
}
