import type { OfferStatus } from '@liftgate/domain/documents/ride';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { listAll } from '../../database/bulk-operations';
import type { Services } from '../../services/services';
import { writeOfferClosure } from './pending-offers';
import { readOffer } from './read-offer';

/** Withdraws the offer if it is pending, and returns the status that it had. */
function withdrawDriverOffer(
  services: Services,
  rideId: string,
  driverId: string,
): Promise<OfferStatus | undefined> {
  return services.database.runTransaction(async (transaction) => {
    const offer = await readOffer(transaction, services, rideId, driverId);
    if (offer?.status === 'pending') writeOfferClosure(transaction, services, offer, 'withdrawn');
    return offer?.status;
  });
}

export async function withdrawPendingOffers(services: Services, driverId: string): Promise<void> {
  const offers = await listAll(
    services.database
      .collection('offers')
      .where('driverId', '==', driverId)
      .where('status', '==', 'pending'),
  );
  for (const { rideId } of offers) await withdrawDriverOffer(services, rideId, driverId);
}

export async function withdrawOffer(
  { services, userId }: MemberContext,
  rideId: string,
): Promise<void> {
  const status = await withdrawDriverOffer(services, rideId, userId);
  if (status === undefined) throw new ProcedureError('notFound', { collection: 'offers' });
  if (status === 'accepted') throw new ProcedureError('offerAlreadyAccepted');
}
