import type { SeriesOffer } from '@liftgate/domain/documents/series';
import { resolveLocalTime } from '@liftgate/domain/recurrence';
import { hasTimeConflict } from '@liftgate/domain/ride-rules';
import { toLocalDate } from '@liftgate/domain/time';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocuments } from '../../database/read-documents';
import type { Services } from '../../services/services';
import { queryCurrentSeriesOffers } from './read-series-offers';

/**
 * Whether another arrangement of the driver conflicts with `offer` every week. Accepting it would
 * leave those dates unmatched, while it kept other drivers from offering for the weekdays.
 */
export async function hasConflictingArrangement(
  transaction: Transaction,
  services: Services,
  offer: SeriesOffer,
  timeZone: string,
): Promise<boolean> {
  const localDate = toLocalDate(offer.request.scheduledAt, timeZone);
  const query = queryCurrentSeriesOffers(services, 'driverId', offer.driverId);

  return (await readDocuments(transaction, query)).some(
    ({ status, weekdays, timeOfDay, request }) =>
      status === 'accepted' &&
      localDate <= (request.recurrence?.endDate ?? '') &&
      weekdays.some((weekday) => offer.weekdays.includes(weekday)) &&
      hasTimeConflict(offer.request, {
        scheduledAt: resolveLocalTime(localDate, timeOfDay, timeZone).getTime(),
        durationMin: request.durationMin,
      }),
  );
}
