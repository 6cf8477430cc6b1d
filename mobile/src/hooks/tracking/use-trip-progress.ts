import type { Ping, Ride } from '@liftgate/domain/documents/ride';
import { type Coordinates, getDistanceKm, type Route } from '@liftgate/domain/geography';
import { getRouteProgress } from '@liftgate/domain/route-progress';
import {
  getTripPhase,
  OFF_ROUTE_DISTANCE_KM,
  REROUTE_INTERVAL_MS,
} from '@liftgate/domain/tracking';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../contexts/services-context';
import { PERSISTED_QUERY } from '../../services/query-cache';
import { getDocumentQueryKey } from '../data/use-live-document';
import { usePing } from './use-ping';
import { usePingStatus, usePingStatusGetter } from './use-ping-status';

interface RemainingRoute extends Route {
  from: Coordinates;
}

function getRouteQueryKey(ride: Ride) {
  return ['remainingRoute', ride.id, getTripPhase(ride)];
}

function getQuotedRoute(ride: Ride): Route | null {
  return getTripPhase(ride) === 'toDestination' ? ride : null;
}

/** The route that the driver is following, fetched only when there is none or they have left it. */
function useCurrentRoute(ride: Ride, ping: Ping | null): Route | null {
  const { api } = useServices();
  const phase = getTripPhase(ride);
  const quotedRoute = getQuotedRoute(ride);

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
    queryKey: getRouteQueryKey(ride),
    queryFn: ping ? () => fetchRoute(ping) : skipToken,
    enabled: (query) => isNewRouteNeeded(query.state.data),
    staleTime: REROUTE_INTERVAL_MS,
    refetchInterval: REROUTE_INTERVAL_MS,
    meta: PERSISTED_QUERY,
    // A covered screen holds an old ping, and would ask for a route from there.
    subscribed: useIsFocused(),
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

/**
 * For an event handler: reads the minutes to the next stop, which `useTripProgress` keeps current
 * elsewhere on the screen, without rendering on a ping. They are null unless the ping is live.
 */
export function useRemainingMinutesGetter(ride: Ride): () => number | null {
  const queryClient = useQueryClient();
  const getPingStatus = usePingStatusGetter();

  return () => {
    const ping = queryClient.getQueryData<Ping | null>(getDocumentQueryKey('pings', ride.id));
    const route = queryClient.getQueryData<Route>(getRouteQueryKey(ride)) ?? getQuotedRoute(ride);
    if (!ping || !route || getPingStatus(ping) !== 'live') return null;
    return getRouteProgress(route, ping).durationMin;
  };
}

export type TripProgress = ReturnType<typeof useTripProgress>;
