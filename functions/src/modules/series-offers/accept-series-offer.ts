import type { SeriesOfferReference } from '@liftgate/domain/series-inputs';
import type { EpochMs } from '@liftgate/domain/time';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { checkParties } from '../offers/check-pairing';
import { readOwnRide } from '../rides/read-rides';
import { readSeries, requireOwnSeries } from '../series/read-series';
import { syncChangedSeries } from '../series/sync-series';
import { hasConflictingArrangement } from './has-conflicting-arrangement';
import { readOverlappingOffers, readSeriesOffer } from './read-series-offers';
import { writeArrangement, writeSeriesOffer } from './write-series-offer';

/** `createdAt` identifies the offer that the rider saw: the driver may have offered again since. */
export async function acceptSeriesOffer(
  context: MemberContext,
  input: SeriesOfferReference & { createdAt: EpochMs },
): Promise<void> {
  const { services } = context;
  const { seriesId, driverId } = input;

  const isAccepted = await services.database.runTransaction(async (transaction) => {
    const [storedSeries, offer] = await Promise.all([
      readSeries(transaction, services, seriesId),
      readSeriesOffer(transaction, services, input),
    ]);
    const series = requireOwnSeries(storedSeries, context);
    if (!series.active || offer?.createdAt !== input.createdAt) return false;
    if (offer.status !== 'pending') return offer.status === 'accepted';

    const ride = await readOwnRide(transaction, context, offer.rideId, 'rider');
    const [pairing, hasConflict, overlappingOffers] = await Promise.all([
      checkParties(transaction, services, ride, driverId),
      hasConflictingArrangement(transaction, services, offer, series.timeZone),
      readOverlappingOffers(transaction, services, offer),
    ]);
    if ('refusal' in pairing || hasConflict) {
      writeSeriesOffer(transaction, services, offer, 'withdrawn');
      return false;
    }
    writeArrangement(transaction, services, offer, overlappingOffers);
    return true;
  });

  if (!isAccepted) throw new ProcedureError('offerUnavailable');
  await syncChangedSeries(services, seriesId);
}
