import { getOfferId, type Offer } from '@liftgate/domain/documents/ride';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../../database/read-documents';
import type { Services } from '../../services/services';

export function readOffer(
  transaction: Transaction,
  { database }: Services,
  rideId: string,
  driverId: string,
): Promise<Offer | undefined> {
  return readDocument(transaction, database.collection('offers').doc(getOfferId(rideId, driverId)));
}
