import { DAY_MS } from '@liftgate/domain/time';
import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../contexts/api-context';
import { PERSISTED_QUERY } from '../../services/query-cache';

/** The school, station, airport and shops nearest to an approved member's community. */
export function useNotableDestinations() {
  const api = useApi();
  return useQuery(
    api.addresses.listNotableDestinations.queryOptions(undefined, {
      staleTime: DAY_MS,
      meta: PERSISTED_QUERY,
    }),
  );
}
