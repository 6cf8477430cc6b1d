import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/services-context';
import type { LocationPermission } from '../services/location/location-service';

const PERMISSION_QUERY_KEY = ['locationPermission'];

/** Read again whenever the app returns to the foreground, such as from Settings. */
export function useLocationPermission() {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => location.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });

  async function recordPermission(result: Promise<LocationPermission>) {
    const newPermission = await result;
    queryClient.setQueryData(PERMISSION_QUERY_KEY, newPermission);
    return newPermission;
  }

  return {
    /** Undefined until the first read. */
    permission,
    refreshPermission: () => recordPermission(location.getPermission()),
    requestPermission: () => recordPermission(location.requestPermission()),
  };
}
