import type { Services } from '../../services/services';
import { closeDriverOffers } from '../offers/close-driver-offers';
import { endRiderSeries } from '../series/end-series';
import { queryMemberRides } from './read-rides';
import { cancelRides } from './write-cancellation';

async function cancelMemberRides(services: Services, userId: string): Promise<void> {
  await endRiderSeries(services, userId);
  await cancelRides(
    services,
    queryMemberRides(services, userId, ['open', 'matched', 'driverArriving']),
    { cancelledBy: userId, reason: 'memberUnavailable' },
  );
}

/**
 * Ends the series, offers and unstarted rides of a member who was suspended, left or was deleted.
 * Call it after the membership has changed, so that nothing new can appear. Idempotent.
 */
export async function releaseMemberRides(services: Services, userId: string): Promise<void> {
  await Promise.all([cancelMemberRides(services, userId), closeDriverOffers(services, userId)]);
}
