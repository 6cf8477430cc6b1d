import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { isPermissionDenied, type Observer } from './document-store';

export type StartListener = (observer: Observer<unknown>) => () => void;

interface SharedListener {
  subscriberCount: number;
  /** Null once the listener has ended with an error. */
  stop: (() => void) | null;
}

export interface ListenerRegistry {
  /** Keeps `queryKey` current until the returned function is called. */
  subscribe(queryKey: QueryKey, startListener: StartListener): () => void;
  /** Starts the listener again if it has ended with an error. */
  restartListener(queryKey: QueryKey, startListener: StartListener): void;
}

/** Runs one listener per query key, however many components read it, and feeds `queryClient`. */
export function createListenerRegistry(queryClient: QueryClient): ListenerRegistry {
  const listeners = new Map<string, SharedListener>();
  const findQuery = (queryKey: QueryKey) => queryClient.getQueryCache().get(hashKey(queryKey));

  function restartListener(queryKey: QueryKey, startListener: StartListener) {
    const listener = listeners.get(hashKey(queryKey));
    if (!listener || listener.stop) return;

    const query = findQuery(queryKey);
    if (query?.state.error) {
      query.setState({
        error: null,
        status: query.state.data === undefined ? 'pending' : 'success',
      });
    }

    listener.stop = startListener({
      onValue: (value) => queryClient.setQueryData(queryKey, value),
      onError(error) {
        listener.stop = null;
        // Data that the user may no longer read must leave the cache with the listener.
        const revokedData = isPermissionDenied(error) ? { data: undefined } : {};
        findQuery(queryKey)?.setState({ status: 'error', error, ...revokedData });
      },
    });
  }

  function subscribe(queryKey: QueryKey, startListener: StartListener) {
    const hash = hashKey(queryKey);
    const listener = listeners.get(hash) ?? { subscriberCount: 0, stop: null };
    listeners.set(hash, listener);
    listener.subscriberCount += 1;
    restartListener(queryKey, startListener);

    return () => {
      listener.subscriberCount -= 1;
      if (listener.subscriberCount > 0) return;
      listener.stop?.();
      listeners.delete(hash);
    };
  }

  return { subscribe, restartListener };
}
