import type { Offer, Ride } from '@liftgate/domain/documents/ride';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { readDocuments } from '../../database/read-documents';
import type { Services } from '../../services/services';
import { writeRideNotification } from '../rides/write-ride-notification';

export async function readPendingOffers(
  transaction: Transaction,
  { database }: Services,
  ride: Ride,
): Promise<Offer[]> {
  if (ride.pendingOfferCount === 0) return [];
  return readDocuments(
    transaction,
    database.collection('offers').where('rideId', '==', ride.id).where('status', '==', 'pending'),
  );
}

export function declineOffers(transaction: Transaction, services: Services, offers: Offer[]): void {
  for (const offer of offers) {
    transaction.update(services.database.collection('offers').doc(offer.id), {
      status: 'declined',
    });
    writeRideNotification(transaction, services, offer.request, {
      userId: offer.driverId,
      type: 'offerDeclined',
      actorId: offer.riderId,
    });
  }
}

/** Closes a pending offer on a ride that stays open. It notifies nobody. */
export function writeOfferClosure(
  transaction: Transaction,
  { database }: Services,
  offer: Offer,
  status: 'withdrawn' | 'declined',
): void {
  transaction.update(database.collection('offers').doc(offer.id), { status });
  transaction.update(database.collection('rides').doc(offer.rideId), {
    pendingOfferCount: FieldValue.increment(-1),
  });
}
