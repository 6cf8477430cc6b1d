import { hashKey, skipToken, useIsRestoring, useQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useListeners } from '../../contexts/listeners-context';
import type { StartListener } from '../../services/listener-registry';
import { PERSISTED_QUERY } from '../../services/query-cache';

export interface ListenerOptions {
  /** While false, the cache stays current but a change does not render the caller. */
  rendersOnChange?: boolean;
}

export interface LiveResult<Data> {
  /** Undefined until the cache or the server has supplied a value. */
  data: Data | undefined;
  isPending: boolean;
  error: Error | null;
  /** Starts the listener again after an error. */
  refetch: () => void;
}

/** Reads `queryKey` from the cache, and keeps it current. A null `startListener` stays pending. */
export function useListener<Data>(
  queryKey: QueryKey,
  startListener: StartListener | null,
  { rendersOnChange = true }: ListenerOptions = {},
): LiveResult<Data> {
  const listeners = useListeners();
  const isRestoring = useIsRestoring();
  const { data, error } = useQuery<Data>({
    queryKey,
    queryFn: skipToken,
    meta: PERSISTED_QUERY,
    subscribed: rendersOnChange,
  });

  const queryHash = hashKey(queryKey);
  const subscribe = useEffectEvent(() =>
    startListener ? listeners.subscribe(queryKey, startListener) : undefined,
  );
  useEffect(() => (isRestoring ? undefined : subscribe()), [isRestoring, queryHash]);

  return {
    data,
    isPending: data === undefined && error === null,
    error,
    refetch() {
      if (startListener) listeners.restartListener(queryKey, startListener);
    },
  };
}
