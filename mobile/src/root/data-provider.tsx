import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';

import { ApiProvider } from '../contexts/api-context';
import { ListenersContext } from '../contexts/listeners-context';
import { useServices } from '../contexts/services-context';
import type { KeyValueStorage } from '../services/key-value-storage';
import { createListenerRegistry } from '../services/listener-registry';
import { createPersistOptions, createQueryClient } from '../services/query-cache';

interface DataProviderProps {
  /** Where the cache is persisted. Null keeps it in memory. Read once, on mount. */
  storage: KeyValueStorage | null;
  children: ReactNode;
}

/** Provides one query cache, which ends when this unmounts. */
export function DataProvider({ storage, children }: DataProviderProps) {
  const { api } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [listeners] = useState(() => createListenerRegistry(queryClient));
  const [persistOptions] = useState(() => storage && createPersistOptions(queryClient, storage));

  // Each query's collection timer would hold its data in memory for weeks. The children unmount
  // after this cleanup and set those timers again, so the cache is cleared after them.
  useEffect(() => () => queueMicrotask(() => queryClient.clear()), [queryClient]);

  const content = (
    <ApiProvider queryClient={queryClient} trpcClient={api}>
      <ListenersContext value={listeners}>{children}</ListenersContext>
    </ApiProvider>
  );

  return persistOptions ? (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {content}
    </PersistQueryClientProvider>
  ) : (
    <QueryClientProvider client={queryClient}>{content}</QueryClientProvider>
  );
}
