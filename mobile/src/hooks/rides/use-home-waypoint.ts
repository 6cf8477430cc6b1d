import type { Waypoint } from '@liftgate/domain/geography';

import { useCommunity, useUserDetails } from '../../contexts/session-context';

/** The community's gate stands in until the member sets a home address. */
export function useHomeWaypoint(): Waypoint {
  const { gate } = useCommunity();
  return useUserDetails().home ?? gate;
}
