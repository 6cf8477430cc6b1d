import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { PERSISTED_QUERY } from '../../services/query-cache';

const QUERY_KEY = ['sharingRideId'];

/**
 * The ride for which the driver chose to share this phone's location. It outlasts a restart, and
 * keeps a second phone that was left at home from sending its own position.
 */
export function useSharingRideId() {
  const queryClient = useQueryClient();
  const { data } = useQuery<string>({
    queryKey: QUERY_KEY,
    queryFn: skipToken,
    meta: PERSISTED_QUERY,
  });
  return {
    sharingRideId: data ?? null,
    setSharingRideId: (rideId: string) => void queryClient.setQueryData(QUERY_KEY, rideId),
  };
}
