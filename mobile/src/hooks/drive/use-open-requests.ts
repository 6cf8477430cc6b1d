import type { OpenRequest } from '@liftgate/domain/documents/ride';
import { getFreeSeatCount, MAX_RIDE_SEATS, REQUEST_EXPIRY_MS } from '@liftgate/domain/ride-rules';
import { useEffect } from 'react';

import { useCommunity, useUserId } from '../../contexts/session-context';
import { useLiveDocument } from '../data/use-live-document';
import { usePagedQuery } from '../data/use-paged-query';
import { useNow } from '../use-now';

const PAGE_SIZE = 30;
const MIN_SHOWN_COUNT = 5;

/** Neighbours' requests that fit the user's vehicle, or all of them until a vehicle is added. */
export function useOpenRequests() {
  const userId = useUserId();
  const community = useCommunity();
  const nowMs = useNow();
  const vehicle = useLiveDocument('vehicles', userId);
  const result = usePagedQuery({
    collection: 'openRequests',
    where: [['communityId', '==', community.id]],
    orderBy: [['scheduledAt', 'asc']],
    limit: PAGE_SIZE,
  });

  const freeSeatCount = vehicle.data ? getFreeSeatCount(vehicle.data) : MAX_RIDE_SEATS;
  const canDrive = (request: OpenRequest) =>
    request.riderId !== userId &&
    request.seats <= freeSeatCount &&
    nowMs < request.scheduledAt + REQUEST_EXPIRY_MS;
  const requests = vehicle.isPending ? undefined : result.data?.filter(canDrive);

  // A page that the filter empties cannot be scrolled to its end, so the next one loads unasked.
  const needsNextPage =
    result.hasMore && requests !== undefined && requests.length < MIN_SHOWN_COUNT;
  useEffect(() => {
    if (needsNextPage) result.loadMore();
  });

  return { ...result, data: requests };
}
