import type { Ride } from '@liftgate/domain/documents/ride';
import { countEndedRide } from '@liftgate/domain/overview';
import { getLocalMonth } from '@liftgate/domain/payment-rules';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Services } from '../../services/services';
import { processDueRides } from '../rides/process-due-rides';

function toIncrements(counts: Record<string, number>): Record<string, FieldValue> {
  return Object.fromEntries(
    Object.entries(counts).map(([name, count]) => [name, FieldValue.increment(count)]),
  );
}

function addToMonthlyTotals(transaction: Transaction, { database }: Services, ride: Ride): void {
  const counts = countEndedRide(ride);
  if (!counts) return;

  const { communityId } = ride;
  const month = getLocalMonth(ride.scheduledAt, ride.timeZone);
  const { offerDelayCounts, ...sums } = counts;
  const hasOfferDelay = Object.keys(offerDelayCounts).length > 0;
  transaction.set(
    database.collection('monthlyTotals').doc(`${communityId}_${month}`),
    {
      communityId,
      month,
      ...toIncrements(sums),
      // Merging an empty map would replace the stored one.
      ...(hasOfferDelay && { offerDelayCounts: toIncrements(offerDelayCounts) }),
    },
    { merge: true },
  );
}

/** Only this job writes the totals, so rides that end together do not contend for them. */
export function countEndedRides(services: Services): Promise<void> {
  return processDueRides(services, 'countDueAt', (transaction, ride) => {
    addToMonthlyTotals(transaction, services, ride);
    return {};
  });
}
