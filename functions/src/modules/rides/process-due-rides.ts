import type { Ride } from '@liftgate/domain/documents/ride';
import type { Transaction } from 'firebase-admin/firestore';

import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';
import { readRide } from './read-rides';

type TimerField = 'unmatchedWarningAt' | 'overdueAt' | 'contactExpiresAt' | 'countDueAt';

/**
 * Calls `writeOutcome` in a transaction for each ride whose `timerField` is due. The changes that
 * it returns are stored with the timer cleared, so overlapping runs act once.
 */
export function processDueRides(
  services: Services,
  timerField: TimerField,
  writeOutcome: (transaction: Transaction, ride: Ride) => Partial<Ride>,
): Promise<void> {
  const { database, clock } = services;
  return processDocuments(
    database.collection('rides').where(timerField, '<=', clock.getTime()),
    ({ id, ref }) =>
      database.runTransaction(async (transaction) => {
        const ride = await readRide(transaction, services, id);
        const dueAt = ride?.[timerField] ?? Infinity;
        if (!ride || dueAt > clock.getTime()) return;
        transaction.update(ref, { [timerField]: null, ...writeOutcome(transaction, ride) });
      }),
  );
}
