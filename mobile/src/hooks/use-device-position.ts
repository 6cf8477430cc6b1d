import type { Coordinates } from '@liftgate/domain/geography';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/services-context';
import { useLocationPermission } from './use-location-permission';

/** The phone's position, where the permission is already granted. Only `locateDevice` prompts. */
export function useDevicePosition() {
  const { location } = useServices();
  const { permission, requestPermission } = useLocationPermission();
  const isGranted = permission === 'granted';
  const { data, refetch } = useQuery({
    queryKey: ['devicePosition'],
    queryFn: () => location.getCurrentPosition(),
    enabled: isGranted,
    networkMode: 'always',
    retry: false,
  });

  /** Resolves to `null` when the user refuses or the phone has no fix. */
  async function locateDevice(): Promise<Coordinates | null> {
    if ((await requestPermission()) !== 'granted') return null;
    const result = await refetch();
    return result.isSuccess ? result.data : null;
  }

  return { position: isGranted ? (data ?? null) : null, permission, locateDevice };
}
