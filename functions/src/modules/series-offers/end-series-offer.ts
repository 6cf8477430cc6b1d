import { CURRENT_SERIES_OFFER_STATUSES } from '@liftgate/domain/documents/series';
import type { SeriesOfferReference } from '@liftgate/domain/series-inputs';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { writeSeriesOfferClosure } from './close-series-offers';
import { readSeriesOffer } from './read-series-offers';
import { releaseArrangedRides } from './release-arranged-rides';

/** Either party closes an offer. Rides matched under an arrangement are posted again. */
export async function endSeriesOffer(
  { services, userId, communityId }: MemberContext,
  reference: SeriesOfferReference,
): Promise<void> {
  const offer = await services.database.runTransaction(async (transaction) => {
    const stored = await readSeriesOffer(transaction, services, reference);
    if (
      stored?.communityId !== communityId ||
      ![stored.riderId, stored.driverId].includes(userId)
    ) {
      throw new ProcedureError('notFound', { collection: 'seriesOffers' });
    }
    if (!CURRENT_SERIES_OFFER_STATUSES.includes(stored.status)) return stored;

    const closed = { ...stored, releaseRequestedBy: stored.status === 'pending' ? null : userId };
    writeSeriesOfferClosure(transaction, services, closed, userId);
    return closed;
  });
  await releaseArrangedRides(services, offer);
}
