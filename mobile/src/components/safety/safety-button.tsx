import type { Ride } from '@liftgate/domain/documents/ride';
import { formatPhoneNumber } from '@liftgate/domain/phone-number';
import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import { useShareTrip } from '../../hooks/safety/use-share-trip';
import { useCallNumber } from '../../hooks/use-call-number';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { SheetAction } from '../shared/action-sheet';
import { IconButton } from '../shared/icon-button';
import { useOverlays } from '../shared/overlay-provider';

/** Opens the safety sheet, for either party. Calling and sharing work offline. */
export function SafetyButton({ ride }: { ride: Ride }) {
  const { t } = useTranslation(['safety', 'tracking']);
  const navigation = useAppNavigation();
  const { showActionSheet } = useOverlays();
  const { emergencyNumber, gatehousePhone } = useCommunity().safety;
  const callNumber = useCallNumber();
  const shareTrip = useShareTrip(ride);

  function showSafetySheet() {
    const actions: (SheetAction | null)[] = [
      {
        label: t('sheet.emergency', { number: formatPhoneNumber(emergencyNumber) }),
        description: t('sheet.emergencyDescription'),
        icon: 'call-outline',
        isDestructive: true,
        onPress: () => callNumber(emergencyNumber),
      },
      gatehousePhone === null
        ? null
        : {
            label: t('sheet.gatehouse'),
            description: formatPhoneNumber(gatehousePhone),
            icon: 'business-outline',
            onPress: () => callNumber(gatehousePhone),
          },
      {
        label: t('sheet.share'),
        description: t('sheet.shareDescription'),
        icon: 'share-outline',
        onPress: shareTrip,
      },
      {
        label: t('sheet.report'),
        description: t('sheet.reportDescription'),
        icon: 'flag-outline',
        onPress: () => navigation.navigate('Report', { kind: 'ride', targetId: ride.id }),
      },
      {
        label: t('tracking:rideDetails'),
        description: t('sheet.detailsDescription'),
        icon: 'document-text-outline',
        onPress: () => navigation.popTo('RideDetail', { rideId: ride.id }),
      },
    ];
    showActionSheet({
      title: t('sheet.title'),
      actions: actions.filter((action) => action !== null),
    });
  }

  return (
    <IconButton
      icon="shield-checkmark-outline"
      variant="floating"
      label={t('sheet.title')}
      onPress={showSafetySheet}
    />
  );
}
