import type { Offer, Ride } from '@liftgate/domain/documents/ride';
import { getArrivalLimit, UNSTARTED_RIDE_TIMEOUT_MS } from '@liftgate/domain/ride-rules';
import type { Transaction } from 'firebase-admin/firestore';

import type { Services } from '../../services/services';
import { writeRideStatus } from '../rides/write-ride-status';
import { writeBoardingCode } from '../trips/boarding-code';
import type { Pairing } from './check-pairing';
import { declineOffers } from './pending-offers';

/** Accepts `offer` and declines the rest of the ride's `pendingOffers`. */
export function writeMatch(
  transaction: Transaction,
  services: Services,
  ride: Ride,
  offer: Offer,
  { driverId, vehicle, phones }: Pairing,
  pendingOffers: Offer[],
): void {
  declineOffers(
    transaction,
    services,
    pendingOffers.filter(({ id }) => id !== offer.id),
  );
  transaction.set(services.database.collection('offers').doc(offer.id), {
    ...offer,
    status: 'accepted',
  });
  writeBoardingCode(transaction, services, ride);
  const matchedAt = services.clock.getTime();
  writeRideStatus(transaction, services, ride, {
    status: 'matched',
    driverId,
    partyIds: [ride.riderId, driverId],
    vehicle,
    phones,
    matchedAt,
    overdueAt: ride.passenger && getArrivalLimit(ride, matchedAt),
    deadlineAt: ride.scheduledAt + UNSTARTED_RIDE_TIMEOUT_MS,
  });
}
