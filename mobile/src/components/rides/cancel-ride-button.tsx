import type { Ride } from '@liftgate/domain/documents/ride';
import { canTransition } from '@liftgate/domain/ride-status';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button } from '../shared/button';

/** Renders nothing once the trip has started. */
export function CancelRideButton({ ride }: { ride: Ride }) {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  if (!canTransition(ride.status, 'cancelled')) return null;
  return (
    <Button
      label={ride.status === 'open' ? t('detail.cancelRequest') : t('detail.cancelRide')}
      variant="destructiveText"
      size="small"
      onPress={() => navigation.navigate('CancelRide', { rideId: ride.id })}
    />
  );
}
