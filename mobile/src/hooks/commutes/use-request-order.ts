import type { OpenRequest } from '@liftgate/domain/documents/ride';
import { useState } from 'react';

import { useDetours } from './use-detours';

export const REQUEST_ORDERS = ['soonest', 'leastDetour'] as const;

/** `requests` must be soonest first. That order breaks ties, and requests with no detour go last. */
export function useRequestOrder(requests: OpenRequest[] | undefined) {
  const [order, setOrder] = useState<(typeof REQUEST_ORDERS)[number]>('soonest');
  const detours = useDetours(requests ?? []);

  const getRank = (request: OpenRequest) =>
    detours.getDetourMin(request) ?? Number.MAX_SAFE_INTEGER;
  const orderedRequests =
    requests && order === 'leastDetour'
      ? [...requests].sort((first, second) => getRank(first) - getRank(second))
      : requests;

  return { ...detours, order, setOrder, requests: orderedRequests };
}

export type RequestOrder = ReturnType<typeof useRequestOrder>;
