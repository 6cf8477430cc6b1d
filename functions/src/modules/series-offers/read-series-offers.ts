import {
  CURRENT_SERIES_OFFER_STATUSES,
  getSeriesOfferId,
  type SeriesOffer,
} from '@liftgate/domain/documents/series';
import type { SeriesOfferReference } from '@liftgate/domain/series-inputs';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument, readDocuments } from '../../database/read-documents';
import type { Services } from '../../services/services';

export function readSeriesOffer(
  transaction: Transaction,
  { database }: Services,
  { seriesId, driverId }: SeriesOfferReference,
): Promise<SeriesOffer | undefined> {
  const id = getSeriesOfferId(seriesId, driverId);
  return readDocument(transaction, database.collection('seriesOffers').doc(id));
}

export function queryCurrentSeriesOffers(
  { database }: Services,
  field: 'seriesId' | 'driverId',
  value: string,
) {
  return database
    .collection('seriesOffers')
    .where(field, '==', value)
    .where('status', 'in', CURRENT_SERIES_OFFER_STATUSES);
}

/** Returns other drivers' current offers that share a weekday with `offer`. */
export async function readOverlappingOffers(
  transaction: Transaction,
  services: Services,
  offer: Pick<SeriesOffer, 'seriesId' | 'driverId' | 'weekdays'>,
): Promise<SeriesOffer[]> {
  const query = queryCurrentSeriesOffers(services, 'seriesId', offer.seriesId);
  return (await readDocuments(transaction, query)).filter(
    ({ driverId, weekdays }) =>
      driverId !== offer.driverId && weekdays.some((weekday) => offer.weekdays.includes(weekday)),
  );
}

export async function listArrangements(
  services: Services,
  seriesId: string,
): Promise<SeriesOffer[]> {
  const { docs } = await queryCurrentSeriesOffers(services, 'seriesId', seriesId).get();
  return docs.map((snapshot) => snapshot.data()).filter(({ status }) => status === 'accepted');
}
