import type { Services } from '../../services/services';
import { withdrawPendingOffers } from '../offers/withdraw-offer';
import { closeSeriesOffers } from '../series-offers/close-series-offers';
import { endRiderSeries } from '../series/end-series';
import { queryMemberRides } from './read-rides';
import { cancelRides } from './write-cancellation';

/**
 * Ends the series, offers and unstarted rides of a member who was suspended, left or was deleted.
 * Call it after the membership has changed, so that nothing new can appear. Idempotent.
 */
export async function releaseMemberRides(services: Services, userId: string): Promise<void> {
  await endRiderSeries(services, userId);
  await closeSeriesOffers(services, 'driverId', userId, userId);
  await withdrawPendingOffers(services, userId);
  await cancelRides(
    services,
    queryMemberRides(services, userId, ['open', 'matched', 'driverArriving']),
    { cancelledBy: userId, reason: 'memberUnavailable' },
  );
}
