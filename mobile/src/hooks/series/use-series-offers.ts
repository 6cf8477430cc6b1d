import { CURRENT_SERIES_OFFER_STATUSES } from '@liftgate/domain/documents/series';

import { useCommunity, useUserId } from '../../contexts/session-context';
import { useLiveQuery } from '../data/use-live-query';

const MAX_OFFER_COUNT = 100;

/** The current regular offers and arrangements in which the user has `role`, newest first. */
export function useSeriesOffers(role: 'rider' | 'driver', seriesId?: string) {
  const result = useLiveQuery({
    collection: 'seriesOffers',
    where: [
      ['communityId', '==', useCommunity().id],
      [`${role}Id`, '==', useUserId()],
      ['status', 'in', CURRENT_SERIES_OFFER_STATUSES],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: MAX_OFFER_COUNT,
  });
  if (seriesId === undefined) return result;
  return { ...result, data: result.data?.filter((offer) => offer.seriesId === seriesId) };
}
