import type { Waypoint } from '@liftgate/domain/geography';

import { useCommunity, useUserDetails } from '../../contexts/session-context';

/** Falls back to the community's gate until the member sets a home address. */
export function useHomeWaypoint(): Waypoint {
  const { gate } = useCommunity();
  return useUserDetails().home ?? gate;
}
