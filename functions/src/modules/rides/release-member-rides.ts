import type { Services } from '../../services/services';
import { withdrawDriverOffer } from '../offers/withdraw-offer';
import { queryMemberRides } from './read-rides';
import { cancelRideIf } from './write-cancellation';

/**
 * Withdraws the offers and cancels the unstarted rides of a member who was suspended, left or was
 * deleted. Call it after the membership has changed, so that nothing new can appear. Idempotent.
 */
export async function releaseMemberRides(services: Services, userId: string): Promise<void> {
  const offers = await services.database
    .collection('offers')
    .where('driverId', '==', userId)
    .where('status', '==', 'pending')
    .get();
  for (const offer of offers.docs) {
    await withdrawDriverOffer(services, offer.data().rideId, userId);
  }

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
