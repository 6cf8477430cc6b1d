import { getOfferId, type Offer, type Ride } from '@liftgate/domain/documents/ride';

import type { Services } from '../../services/services';
import { toOpenRequest } from '../rides/write-open-ride';

/** Firestore bills a count at one read for each 1,000 entries. */
const MAX_SHARED_RIDE_COUNT = 999;

export async function countSharedRides(
  { database }: Services,
  riderId: string,
  driverId: string,
): Promise<number> {
  const sharedRides = await database
    .collection('rides')
    .where('riderId', '==', riderId)
    .where('driverId', '==', driverId)
    .where('status', '==', 'completed')
    .limit(MAX_SHARED_RIDE_COUNT)
    .count()
    .get();
  return sharedRides.data().count;
}

export function createOffer(
  { clock }: Services,
  ride: Ride,
  { driverId, vehicle, isLicenceChecked }: Pick<Offer, 'driverId' | 'vehicle' | 'isLicenceChecked'>,
  sharedRideCount: number,
): Offer {
  return {
    id: getOfferId(ride.id, driverId),
    rideId: ride.id,
    communityId: ride.communityId,
    riderId: ride.riderId,
    driverId,
    status: 'pending',
    request: toOpenRequest(ride),
    vehicle: { make: vehicle.make, model: vehicle.model, colour: vehicle.colour },
    sharedRideCount,
    isLicenceChecked,
    createdAt: clock.getTime(),
  };
}
