import { MAX_DETOUR_LOOKUPS } from '@liftgate/domain/commutes';
import type { OpenRequest } from '@liftgate/domain/documents/ride';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../contexts/services-context';
import { useDriverPreferences } from './use-driver-preferences';

/** Minutes by `getDetourKey`. `null` records that a request is near none of the commutes. */
type KnownDetours = Record<string, number | null>;

// A change to a series posts the same ride id again, at another time.
function getDetourKey({ id, scheduledAt }: OpenRequest): string {
  return `${id}@${scheduledAt}`;
}

/** The minutes that each request adds to a commute. Each is routed once for each set of commutes. */
export function useDetours(requests: OpenRequest[]) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const commutes = useDriverPreferences().data?.commutes;
  const hasCommutes = commutes && commutes.length > 0;

  const queryKey = ['detours', commutes];
  const { data: knownDetours = {} } = useQuery<KnownDetours>({ queryKey, queryFn: skipToken });
  const unknownRequests = requests
    .filter((request) => !(getDetourKey(request) in knownDetours))
    .slice(0, MAX_DETOUR_LOOKUPS);

  async function fetchUnknownDetours(): Promise<KnownDetours> {
    const rideIds = unknownRequests.map(({ id }) => id);
    const results = await api.commutes.listDetours.query({ rideIds });
    const newDetours = Object.fromEntries(
      unknownRequests.map((request) => [
        getDetourKey(request),
        results.find(({ rideId }) => rideId === request.id)?.detourMin ?? null,
      ]),
    );
    queryClient.setQueryData<KnownDetours>(queryKey, (detours) => ({ ...detours, ...newDetours }));
    return newDetours;
  }

  const lookup = useQuery({
    queryKey: ['detourLookup', commutes, unknownRequests.map(getDetourKey)],
    queryFn: hasCommutes && unknownRequests.length > 0 ? fetchUnknownDetours : skipToken,
    gcTime: 0,
  });

  return {
    /** Undefined while the commutes load. */
    hasCommutes,
    hasFailed: lookup.isError,
    retry: () => void lookup.refetch(),
    getDetourMin: (request: OpenRequest) => knownDetours[getDetourKey(request)] ?? null,
  };
}
