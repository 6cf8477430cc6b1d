import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { readOwnRide } from '../rides/read-rides';
import { writeRideNotification } from '../rides/write-ride-notification';
import { checkPairing } from './check-pairing';
import { writeOfferWithdrawal } from './pending-offers';
import { readOffer } from './read-offer';
import { writeMatch } from './write-match';

export async function acceptOffer(
  context: MemberContext,
  { rideId, driverId }: { rideId: string; driverId: string },
): Promise<void> {
  const { services } = context;

  const isAccepted = await services.database.runTransaction(async (transaction) => {
    const ride = await readOwnRide(transaction, context, rideId, 'rider');
    const offer = await readOffer(transaction, services, rideId, driverId);
    if (offer?.status === 'accepted') return ride.status !== 'cancelled';
    if (offer?.status !== 'pending') return false;

    const pairing = await checkPairing(transaction, services, ride, driverId);
    if ('refusal' in pairing) {
      // Committed before the refusal is thrown, so that the offer leaves the rider's list.
      writeOfferWithdrawal(transaction, services, offer);
      return false;
    }

    await writeMatch(transaction, services, ride, offer, pairing);
    writeRideNotification(transaction, services, ride, {
      userId: driverId,
      type: 'offerAccepted',
      actorId: ride.riderId,
    });
    return true;
  });

  if (!isAccepted) throw new ProcedureError('offerUnavailable');
}
