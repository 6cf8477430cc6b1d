import type { MemberContext } from '../../api/trpc';
import { readOwnRide } from '../rides/read-rides';
import { notifyRiderOfTrip } from './notify-rider-of-trip';
import { requireRideStatus } from './require-ride-status';

export function markArrived(context: MemberContext, rideId: string): Promise<void> {
  const { services } = context;

  return services.database.runTransaction(async (transaction) => {
    const ride = await readOwnRide(transaction, context, rideId, 'driver');
    const now = services.clock.getTime();
    requireRideStatus(ride, ['driverArriving'], now);
    if (ride.arrivedAt !== null) return;

    transaction.update(services.database.collection('rides').doc(rideId), { arrivedAt: now });
    notifyRiderOfTrip(transaction, services, ride, 'arrived');
  });
}
