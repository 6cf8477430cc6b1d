import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { readOwnRide } from '../rides/read-rides';
import { writeRideNotification } from '../rides/write-ride-notification';
import { checkPairing } from './check-pairing';
import { readPendingOffers, writeOfferClosure } from './pending-offers';
import { readOffer } from './read-offer';
import { writeMatch } from './write-match';

export async function acceptOffer(
  context: MemberContext,
  { rideId, driverId }: { rideId: string; driverId: string },
): Promise<void> {
  const { services } = context;

  const isAccepted = await services.database.runTransaction(async (transaction) => {
    const [ride, offer] = await Promise.all([
      readOwnRide(transaction, context, rideId, 'rider'),
      readOffer(transaction, services, rideId, driverId),
    ]);
    if (offer?.status === 'accepted') return ride.status !== 'cancelled';
    if (offer?.status !== 'pending') return false;

    const [pairing, pendingOffers] = await Promise.all([
      checkPairing(transaction, services, ride, driverId),
      readPendingOffers(transaction, services, ride),
    ]);
    if ('refusal' in pairing) {
      // Committed before the refusal is thrown, so that the offer leaves the rider's list.
      writeOfferClosure(transaction, services, offer, 'withdrawn');
      return false;
    }

    writeMatch(transaction, services, ride, offer, pairing, pendingOffers);
    writeRideNotification(transaction, services, ride, {
      userId: driverId,
      type: 'offerAccepted',
      actorId: ride.riderId,
    });
    return true;
  });

  if (!isAccepted) throw new ProcedureError('offerUnavailable');
}
