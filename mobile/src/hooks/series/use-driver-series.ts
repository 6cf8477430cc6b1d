import type { OpenRequest } from '@liftgate/domain/documents/ride';
import type { SeriesOffer } from '@liftgate/domain/documents/series';
import { REQUEST_EXPIRY_MS } from '@liftgate/domain/ride-rules';

import { useCommunity } from '../../contexts/session-context';
import { combineResults } from '../data/combine-results';
import type { LiveResult } from '../data/use-listener';
import { useLiveQuery } from '../data/use-live-query';
import { useHiddenMembers } from '../moderation/use-hidden-members';
import { useNow } from '../use-now';
import { useSeriesOffers } from './use-series-offers';

const MAX_REQUEST_COUNT = 10;

/** A series as a driver sees it: only its rider can read the series document. */
export interface DriverSeries {
  id: string;
  /** The dates that have no driver, earliest first. */
  requests: OpenRequest[];
  offer: SeriesOffer | null;
  /** The occurrence whose time, seats and price are on offer or agreed. */
  terms: OpenRequest;
}

/** `data` is `null` when the series has no open date and the user no current offer on it. */
export function useDriverSeries(seriesId: string): LiveResult<DriverSeries | null> {
  const nowMs = useNow();
  const { isHidden, isPending: isHiddenListPending } = useHiddenMembers();
  const offerResult = useSeriesOffers('driver', seriesId);
  const requestResult = useLiveQuery({
    collection: 'openRequests',
    where: [
      ['communityId', '==', useCommunity().id],
      ['seriesId', '==', seriesId],
    ],
    orderBy: [['scheduledAt', 'asc']],
    limit: MAX_REQUEST_COUNT,
  });

  const result = combineResults(offerResult, requestResult, ([offer = null], allRequests) => {
    const requests = allRequests.filter(
      ({ riderId, scheduledAt }) => !isHidden(riderId) && nowMs < scheduledAt + REQUEST_EXPIRY_MS,
    );
    // The last date has the terms that later rides will have.
    const terms =
      offer && offer.status !== 'termsChanged'
        ? offer.request
        : (requests.at(-1) ?? offer?.request);
    return terms ? { id: seriesId, requests, offer, terms } : null;
  });
  return isHiddenListPending ? { ...result, data: undefined, isPending: true } : result;
}
