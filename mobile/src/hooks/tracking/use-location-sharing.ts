import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useServices } from '../../contexts/services-context';
import { useLocationPermission } from '../use-location-permission';
import { useRidesUnderWay } from './use-rides-under-way';
import { useSharingRideId } from './use-sharing-ride-id';

/**
 * Shares the location for as long as the ride is under way, and resumes after a restart. Unmounting
 * does not stop it: Android unmounts the app when it is swiped away in the middle of a trip.
 */
export function useLocationSharing() {
  const { location } = useServices();
  const { t } = useTranslation('tracking');
  const { showErrorMessage } = useOverlays();
  const { permission } = useLocationPermission();
  const { sharingRideId } = useSharingRideId();
  const rides = useRidesUnderWay();
  const rideId = rides && (rides.find((ride) => ride.id === sharingRideId)?.id ?? null);

  const startSharing = useEffectEvent((id: string) => {
    location
      .startSharing(id, { title: t('sharing.noticeTitle'), body: t('sharing.noticeBody') })
      .catch(() => showErrorMessage(t('sharing.failed')));
  });

  useEffect(() => {
    if (rideId === null) void location.stopSharing();
    if (!rideId || permission !== 'granted') return;

    startSharing(rideId);
    // Android refuses to start location updates from the background, and may end them there.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') startSharing(rideId);
    });
    return () => subscription.remove();
  }, [location, permission, rideId]);
}
