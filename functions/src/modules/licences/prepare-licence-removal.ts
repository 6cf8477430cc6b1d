import type { Transaction } from 'firebase-admin/firestore';

import type { Services } from '../../services/services';
import { prepareDocumentExpiry } from '../identity-documents/document-lifecycle';
import { readLicence } from './read-licence';

/** Returns the write that deletes the licence of `userId`: a check holds in one community only. */
export async function prepareLicenceRemoval(
  transaction: Transaction,
  services: Services,
  userId: string,
): Promise<() => void> {
  const licence = await readLicence(transaction, services, userId);
  const expireDocument = await prepareDocumentExpiry(
    transaction,
    services,
    { ownerId: userId, summary: licence?.document ?? null },
    services.clock.getTime(),
  );
  return () => {
    expireDocument();
    transaction.delete(services.database.collection('driverLicences').doc(userId));
  };
}
