import type { RideSeries, SeriesOffer, SeriesPause } from '@liftgate/domain/documents/series';
import { type LocalDate, toLocalDate } from '@liftgate/domain/time';

import type { Services } from '../../services/services';
import { readSeries } from '../series/read-series';
import { readSeriesOffer } from './read-series-offers';
import { writeSeriesOffer, writeSeriesOfferNotification } from './write-series-offer';

/** Whether `pauses` has an unfinished pause that `otherPauses` lacks. */
function hasExtraPause(pauses: SeriesPause[], otherPauses: SeriesPause[], today: LocalDate) {
  return pauses.some(
    ({ startDate, endDate }) =>
      endDate >= today &&
      !otherPauses.some((other) => other.startDate === startDate && other.endDate === endDate),
  );
}

function listNotificationTypes(series: RideSeries, arrangement: SeriesOffer, today: LocalDate) {
  const types: ('arrangementPaused' | 'arrangementResumed')[] = [];
  if (hasExtraPause(series.pauses, arrangement.pauses, today)) types.push('arrangementPaused');
  if (hasExtraPause(arrangement.pauses, series.pauses, today)) types.push('arrangementResumed');
  return types;
}

/** Copies the series' pauses to `arrangement`, and notifies its driver of the difference once. */
export async function syncArrangementPauses(
  services: Services,
  series: RideSeries,
  arrangement: SeriesOffer,
): Promise<void> {
  const today = toLocalDate(services.clock.getTime(), series.timeZone);
  if (listNotificationTypes(series, arrangement, today).length === 0) return;

  await services.database.runTransaction(async (transaction) => {
    const [currentSeries, offer] = await Promise.all([
      readSeries(transaction, services, series.id),
      readSeriesOffer(transaction, services, arrangement),
    ]);
    if (!currentSeries || offer?.status !== 'accepted') return;

    writeSeriesOffer(transaction, services, { ...offer, pauses: currentSeries.pauses }, 'accepted');
    for (const type of listNotificationTypes(currentSeries, offer, today)) {
      writeSeriesOfferNotification(transaction, services, offer, 'driver', type);
    }
  });
}
