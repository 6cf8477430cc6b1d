import type { Ping, Ride } from '@liftgate/domain/documents/ride';
import { type Coordinates, getDistanceKm, type Route } from '@liftgate/domain/geography';
import { getRouteProgress } from '@liftgate/domain/route-progress';
import {
  getTripPhase,
  OFF_ROUTE_DISTANCE_KM,
  REROUTE_INTERVAL_MS,
} from '@liftgate/domain/tracking';
import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '../../contexts/services-context';
import { PERSISTED_QUERY } from '../../services/query-cache';
import { usePing } from './use-ping';
import { usePingStatus } from './use-ping-status';

interface RemainingRoute extends Route {
  from: Coordinates;
}

/** The route that the driver is following, fetched only when there is none or they have left it. */
function useCurrentRoute(ride: Ride, ping: Ping | null): Route | null {
  const { api } = useServices();
  const phase = getTripPhase(ride);
  const quotedRoute = phase === 'toDestination' ? ride : null;

  function isNewRouteNeeded(fetchedRoute: RemainingRoute | undefined): boolean {
    if (!ping || (phase !== 'toPickup' && phase !== 'toDestination')) return false;
    // A car that is parked away from any road would get the same route again.
    if (fetchedRoute && getDistanceKm(fetchedRoute.from, ping) < OFF_ROUTE_DISTANCE_KM)
      return false;
    const route = fetchedRoute ?? quotedRoute;
    return route === null || getRouteProgress(route, ping).isOffRoute;
  }

  async function fetchRoute({ lat, lng }: Coordinates): Promise<RemainingRoute> {
    const from = { lat, lng };
    return { ...(await api.trips.getRemainingRoute.query({ rideId: ride.id, from })), from };
  }

  const { data } = useQuery({
    queryKey: ['remainingRoute', ride.id, phase],
    queryFn: ping ? () => fetchRoute(ping) : skipToken,
    enabled: (query) => isNewRouteNeeded(query.state.data),
    staleTime: REROUTE_INTERVAL_MS,
    refetchInterval: REROUTE_INTERVAL_MS,
    meta: PERSISTED_QUERY,
  });
  return data ?? quotedRoute;
}

/** For a ride that is under way. The caller renders again on every ping. */
export function useTripProgress(ride: Ride) {
  const ping = usePing(ride.id);
  const pingStatus = usePingStatus(ping);
  const route = useCurrentRoute(ride, ping);
  return { ping, pingStatus, route, progress: ping && route && getRouteProgress(route, ping) };
}

export type TripProgress = ReturnType<typeof useTripProgress>;
