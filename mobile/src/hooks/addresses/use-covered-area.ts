import { DAY_MS } from '@liftgate/domain/time';
import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../contexts/api-context';

export function useCoveredArea() {
  const api = useApi();
  return useQuery(api.addresses.getCoveredArea.queryOptions(undefined, { staleTime: DAY_MS }));
}
