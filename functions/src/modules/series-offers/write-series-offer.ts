import type { NotificationType } from '@liftgate/domain/documents/notification';
import type { SeriesOffer, SeriesOfferStatus } from '@liftgate/domain/documents/series';
import type { Transaction } from 'firebase-admin/firestore';

import type { Services } from '../../services/services';
import { writeNotification } from '../notifications/write-notification';

export function writeSeriesOffer(
  transaction: Transaction,
  { database }: Services,
  offer: SeriesOffer,
  status: SeriesOfferStatus,
): void {
  transaction.set(database.collection('seriesOffers').doc(offer.id), { ...offer, status });
}

export function writeSeriesOfferNotification(
  transaction: Transaction,
  services: Services,
  offer: SeriesOffer,
  recipient: 'rider' | 'driver',
  type: NotificationType,
  params: { scheduledAt?: number } = {},
): void {
  const isForRider = recipient === 'rider';
  writeNotification(transaction, services, {
    userId: isForRider ? offer.riderId : offer.driverId,
    actorId: isForRider ? offer.driverId : offer.riderId,
    type,
    params: { seriesId: offer.seriesId, recipient, ...params },
  });
}

/** Accepts `offer`, declines `overlappingOffers`, and has the series' rides matched. */
export function writeArrangement(
  transaction: Transaction,
  services: Services,
  offer: SeriesOffer,
  overlappingOffers: SeriesOffer[],
): void {
  writeSeriesOffer(transaction, services, offer, 'accepted');
  writeSeriesOfferNotification(transaction, services, offer, 'driver', 'seriesOfferAccepted');
  for (const other of overlappingOffers) {
    writeSeriesOffer(transaction, services, other, 'declined');
    writeSeriesOfferNotification(transaction, services, other, 'driver', 'seriesOfferDeclined');
  }
  transaction.update(services.database.collection('rideSeries').doc(offer.seriesId), {
    nextSyncAt: services.clock.getTime(),
  });
}
