import type { OpenRequest } from '@liftgate/domain/documents/ride';
import { getFreeSeatCount, MAX_RIDE_SEATS, REQUEST_EXPIRY_MS } from '@liftgate/domain/ride-rules';

import { useCommunity, useUserId } from '../../contexts/session-context';
import { collapseSeries } from '../../utils/collapse-series';
import { useFilteredPages } from '../data/use-filtered-pages';
import { useLiveDocument } from '../data/use-live-document';
import { usePagedQuery } from '../data/use-paged-query';
import { useHiddenMembers } from '../moderation/use-hidden-members';
import { useNow } from '../use-now';

const PAGE_SIZE = 30;

/**
 * Neighbours' requests that fit the user's vehicle, or all of them until a vehicle is added.
 * A series appears once, as its earliest open date.
 */
export function useOpenRequests() {
  const userId = useUserId();
  const community = useCommunity();
  const nowMs = useNow();
  const vehicle = useLiveDocument('vehicles', userId);
  const hiddenMembers = useHiddenMembers();
  const result = usePagedQuery({
    collection: 'openRequests',
    where: [['communityId', '==', community.id]],
    orderBy: [['scheduledAt', 'asc']],
    limit: PAGE_SIZE,
  });

  const freeSeatCount = vehicle.data ? getFreeSeatCount(vehicle.data) : MAX_RIDE_SEATS;
  const canDrive = (request: OpenRequest) =>
    request.riderId !== userId &&
    !hiddenMembers.isHidden(request.riderId) &&
    request.seats <= freeSeatCount &&
    nowMs < request.scheduledAt + REQUEST_EXPIRY_MS;
  const requests =
    vehicle.isPending || hiddenMembers.isPending ? undefined : result.data?.filter(canDrive);

  return useFilteredPages(result, requests && collapseSeries(requests));
}
