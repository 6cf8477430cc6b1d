import type { Services } from '../../services/services';
import { withdrawPendingOffers } from '../offers/withdraw-offer';
import { closeSeriesOffers } from '../series-offers/close-series-offers';
import { endRiderSeries } from '../series/end-series';
import { queryMemberRides } from './read-rides';
import { cancelRideIf } from './write-cancellation';

/**
 * Ends the series, offers and unstarted rides of a member who was suspended, left or was deleted.
 * Call it after the membership has changed, so that nothing new can appear. Idempotent.
 */
export async function releaseMemberRides(services: Services, userId: string): Promise<void> {
  await endRiderSeries(services, userId);
  await closeSeriesOffers(services, 'driverId', userId, userId);
  await withdrawPendingOffers(services, userId);

  const rides = await queryMemberRides(services, userId, [
    'open',
    'matched',
    'driverArriving',
  ]).get();
  for (const { id } of rides.docs) {
    await cancelRideIf(services, id, () => true, {
      cancelledBy: userId,
      reason: 'memberUnavailable',
    });
  }
}
