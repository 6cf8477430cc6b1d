import type { Ride } from '@liftgate/domain/documents/ride';
import { MAX_OFFERS_PER_HOUR } from '@liftgate/domain/ride-rules';
import { HOUR_MS } from '@liftgate/domain/time';
import type { Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { checkRateLimit } from '../rate-limits/consume-rate-limit';
import { readRide } from '../rides/read-rides';
import { writeRideNotification } from '../rides/write-ride-notification';
import { checkPairing } from './check-pairing';
import { countSharedRides, createOffer } from './create-offer';
import { isTrustedDriver } from './is-trusted-driver';
import { readPendingOffers } from './pending-offers';
import { readOffer } from './read-offer';
import { writeMatch } from './write-match';

export const OFFER_RATE_LIMIT = {
  name: 'offers',
  maxCount: MAX_OFFERS_PER_HOUR,
  windowMs: HOUR_MS,
};

export async function readCommunityRide(
  transaction: Transaction,
  { services, communityId }: MemberContext,
  rideId: string,
): Promise<Ride> {
  const ride = await readRide(transaction, services, rideId);
  if (ride?.communityId !== communityId) {
    throw new ProcedureError('notFound', { collection: 'rides' });
  }
  return ride;
}

export function offerRide(context: MemberContext, rideId: string): Promise<{ isMatched: boolean }> {
  const { services, userId: driverId } = context;

  return services.database.runTransaction(async (transaction) => {
    const [ride, existingOffer] = await Promise.all([
      readCommunityRide(transaction, context, rideId),
      readOffer(transaction, services, rideId, driverId),
    ]);
    if (existingOffer?.status === 'pending') return { isMatched: false };
    if (existingOffer?.status === 'accepted') return { isMatched: true };

    const recordOffer = await checkRateLimit(transaction, services, OFFER_RATE_LIMIT, driverId);
    const [pairing, isTrusted, sharedRideCount] = await Promise.all([
      checkPairing(transaction, services, ride, driverId),
      isTrustedDriver(transaction, services, ride, driverId),
      countSharedRides(services, ride.riderId, driverId),
    ]);
    if ('refusal' in pairing) throw new ProcedureError(pairing.refusal);
    const offer = createOffer(services, ride, pairing, sharedRideCount);

    if (isTrusted) {
      const pendingOffers = await readPendingOffers(transaction, services, ride);
      writeMatch(transaction, services, ride, offer, pairing, pendingOffers);
      writeRideNotification(transaction, services, ride, {
        userId: driverId,
        type: 'offerAccepted',
        actorId: ride.riderId,
      });
    } else {
      transaction.set(services.database.collection('offers').doc(offer.id), offer);
      transaction.update(services.database.collection('rides').doc(rideId), {
        pendingOfferCount: ride.pendingOfferCount + 1,
      });
    }
    if (ride.firstOfferAt === null) {
      transaction.update(services.database.collection('rides').doc(rideId), {
        firstOfferAt: offer.createdAt,
      });
    }
    writeRideNotification(transaction, services, ride, {
      userId: ride.riderId,
      type: isTrusted ? 'offerAcceptedAutomatically' : 'offerReceived',
      actorId: driverId,
    });
    recordOffer();
    return { isMatched: isTrusted };
  });
}
