import type { SeriesOffer } from '@liftgate/domain/documents/series';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocuments } from '../../database/read-documents';
import type { Services } from '../../services/services';
import { queryCurrentSeriesOffers } from './read-series-offers';
import { writeSeriesOffer, writeSeriesOfferNotification } from './write-series-offer';

/** Ends an arrangement, or declines or withdraws a pending one, on behalf of `closedBy`. */
export function writeSeriesOfferClosure(
  transaction: Transaction,
  services: Services,
  offer: SeriesOffer,
  closedBy: string,
): void {
  const otherParty = closedBy === offer.riderId ? 'driver' : 'rider';
  if (offer.status !== 'pending') {
    writeSeriesOffer(transaction, services, offer, 'ended');
    writeSeriesOfferNotification(transaction, services, offer, otherParty, 'arrangementEnded');
  } else if (otherParty === 'driver') {
    writeSeriesOffer(transaction, services, offer, 'declined');
    writeSeriesOfferNotification(transaction, services, offer, 'driver', 'seriesOfferDeclined');
  } else {
    writeSeriesOffer(transaction, services, offer, 'withdrawn');
  }
}

/** Closes every current offer of one series or one driver. */
export function closeSeriesOffers(
  services: Services,
  field: 'seriesId' | 'driverId',
  value: string,
  closedBy: string,
): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const offers = await readDocuments(
      transaction,
      queryCurrentSeriesOffers(services, field, value),
    );
    for (const offer of offers) writeSeriesOfferClosure(transaction, services, offer, closedBy);
  });
}
