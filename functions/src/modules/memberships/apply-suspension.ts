import type { Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../../database/read-documents';
import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';
import { writeNotification } from '../notifications/write-notification';
import { isOnTrip } from '../rides/read-rides';

export function writeSuspendedStatus(
  transaction: Transaction,
  services: Services,
  userId: string,
): void {
  transaction.update(services.database.collection('memberships').doc(userId), {
    status: 'suspended',
    isSuspensionPending: false,
  });
  writeNotification(transaction, services, { userId, type: 'membershipSuspended' });
}

/** Suspends a member who was suspended during a trip, unless they are still on one. */
export function applyPendingSuspension(services: Services, userId: string): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const reference = services.database.collection('memberships').doc(userId);
    const membership = await readDocument(transaction, reference);
    if (!membership?.isSuspensionPending) return;
    if (await isOnTrip(transaction, services, userId)) return;
    writeSuspendedStatus(transaction, services, userId);
  });
}

export function applyPendingSuspensions(services: Services): Promise<void> {
  return processDocuments(
    services.database.collection('memberships').where('isSuspensionPending', '==', true),
    (snapshot) => applyPendingSuspension(services, snapshot.id),
  );
}
