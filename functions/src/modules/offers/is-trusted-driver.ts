import { getTrustedDriverId, type Ride } from '@liftgate/domain/documents/ride';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../../database/read-documents';
import type { Services } from '../../services/services';

export async function isTrustedDriver(
  transaction: Transaction,
  { database }: Services,
  ride: Ride,
  driverId: string,
): Promise<boolean> {
  const id = getTrustedDriverId(ride.riderId, driverId);
  const trust = await readDocument(transaction, database.collection('trustedDrivers').doc(id));
  if (!trust) return false;
  return ride.passenger?.isChild ? trust.isTrustedWithChildren : true;
}
