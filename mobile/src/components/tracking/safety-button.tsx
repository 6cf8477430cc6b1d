import type { Ride } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/services-context';
import { useRideTimeFormatter } from '../../hooks/rides/use-ride-time-formatter';
import { useOtherParty } from '../../hooks/tracking/use-other-party';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { joinDetails } from '../../utils/format-text';
import { formatVehicle } from '../../utils/format-vehicle';
import { IconButton } from '../shared/icon-button';
import { useOverlays } from '../shared/overlay-provider';

export function SafetyButton({ ride }: { ride: Ride }) {
  const { t } = useTranslation('tracking');
  const navigation = useAppNavigation();
  const { sharing } = useServices();
  const { showActionSheet, showError } = useOverlays();
  const formatRideTime = useRideTimeFormatter();
  const { member, name } = useOtherParty(ride);

  function shareTrip() {
    const message = t('safety.message', {
      time: formatRideTime(ride.scheduledAt),
      driver: member?.name ?? name,
      pickup: ride.pickup.address,
      destination: ride.destination.address,
      vehicle: joinDetails(ride.vehicle && formatVehicle(ride.vehicle), ride.vehicle?.plate),
    });
    sharing.shareText(message).catch(showError);
  }

  function showSafetyActions() {
    showActionSheet({
      title: t('safety.title'),
      actions: [
        {
          label: t('safety.share'),
          description: t('safety.shareDescription'),
          icon: 'share-outline',
          onPress: shareTrip,
        },
        {
          label: t('rideDetails'),
          description: t('safety.detailsDescription'),
          icon: 'document-text-outline',
          onPress: () => navigation.popTo('RideDetail', { rideId: ride.id }),
        },
      ],
    });
  }

  return (
    <IconButton
      icon="shield-checkmark-outline"
      variant="floating"
      label={t('safety.title')}
      onPress={showSafetyActions}
    />
  );
}
