import type { Ride } from '@liftgate/domain/documents/ride';
import { ENDED_STATUSES, UNDER_WAY_STATUSES } from '@liftgate/domain/ride-status';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../components/shared/button';
import { useUserId } from '../../contexts/session-context';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useCanRate } from '../ratings/use-can-rate';

/** The user's primary next action for `ride`, if there is one. */
export function useMainRideAction(ride: Ride | null): ButtonProps | null {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  const userId = useUserId();
  const canRate = useCanRate(ride);
  if (!ride) return null;

  const { id: rideId, status, replacedByRideId } = ride;
  const openTracking = () => navigation.navigate('LiveTracking', { rideId });

  if (canRate) {
    return {
      label: t('detail.rate'),
      icon: 'star-outline',
      onPress: () => navigation.navigate('Rate', { rideId }),
    };
  }
  if (ride.driverId === userId) {
    return ENDED_STATUSES.includes(status)
      ? null
      : { label: t('detail.openTrip'), icon: 'navigate-outline', onPress: openTracking };
  }
  if (UNDER_WAY_STATUSES.includes(status)) {
    return { label: t('detail.track'), icon: 'navigate-outline', onPress: openTracking };
  }
  if (replacedByRideId) {
    return {
      label: t('detail.openReplacement'),
      onPress: () => navigation.replace('RideDetail', { rideId: replacedByRideId }),
    };
  }
  if (ENDED_STATUSES.includes(status)) {
    return {
      label: t('detail.bookAgain'),
      icon: 'refresh-outline',
      onPress: () => navigation.navigate('RequestRide', { copyRideId: rideId }),
    };
  }
  return null;
}
