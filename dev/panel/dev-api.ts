import { QueryClient } from '@tanstack/react-query';
import { createTRPCClient, httpLink } from '@trpc/client';
import { createTRPCOptionsProxy } from '@trpc/tanstack-react-query';

import type { DevRouter } from '../functions/dev-router';
import { getFunctionUrl } from '../functions/project';
import { launchOptions } from './launch-options';

const POLL_INTERVAL_MS = 3_000;

const url = getFunctionUrl(launchOptions.host, launchOptions.functionsPort, 'handleDevRequest');

export const panelQueryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { refetchInterval: POLL_INTERVAL_MS },
    mutations: { onSettled: () => panelQueryClient.invalidateQueries() },
  },
});

export const devClient = createTRPCClient<DevRouter>({ links: [httpLink({ url })] });

export const devApi = createTRPCOptionsProxy<DevRouter>({
  client: devClient,
  queryClient: panelQueryClient,
});
