import type { Ping } from '@liftgate/domain/documents/ride';
import { SECOND_MS } from '@liftgate/domain/time';
import { isPingStale } from '@liftgate/domain/tracking';
import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useServices } from '../../contexts/services-context';
import { PERSISTED_QUERY } from '../../services/query-cache';
import { useIsOnline } from '../use-is-online';

export type PingStatus = 'waiting' | 'live' | 'stale';

function subscribeToSeconds(onTick: () => void) {
  const timer = setInterval(onTick, SECOND_MS);
  return () => clearInterval(timer);
}

/** The database's clock minus the phone's, measured again on each return to the foreground. */
function useDatabaseClockOffset() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['databaseClockOffset'],
    queryFn: async () => (await api.trips.getDatabaseTime.query()) - Date.now(),
    staleTime: 0,
    meta: PERSISTED_QUERY,
  });
}

export function usePingStatusGetter(): (ping: Ping | null) => PingStatus {
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const { data: offsetMs, isLoading } = useDatabaseClockOffset();

  return (ping) => {
    if (ping === null || isLoading) return 'waiting';
    // With the API out of reach, the app's clock is the best estimate of the database's.
    const databaseNow = offsetMs === undefined ? clock.getNow() : Date.now() + offsetMs;
    if (isPingStale(ping, databaseNow)) return 'stale';
    return isOnline ? 'live' : 'waiting';
  };
}

/** Renders the caller again only when the status changes. */
export function usePingStatus(ping: Ping | null): PingStatus {
  const getPingStatus = usePingStatusGetter();
  return useSyncExternalStore(subscribeToSeconds, () => getPingStatus(ping));
}
