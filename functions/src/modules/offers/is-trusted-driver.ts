import { getTrustedDriverId, type Ride } from '@liftgate/domain/documents/ride';
import type { Transaction } from 'firebase-admin/firestore';

import type { Services } from '../../services/services';

export async function isTrustedDriver(
  transaction: Transaction,
  { database }: Services,
  ride: Ride,
  driverId: string,
): Promise<boolean> {
  const id = getTrustedDriverId(ride.riderId, driverId);
  return (await transaction.get(database.collection('trustedDrivers').doc(id))).exists;
}
