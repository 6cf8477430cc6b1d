import { getFreeSeatCount } from '@liftgate/domain/ride-rules';
import { useTranslation } from 'react-i18next';

import { useUserId } from '../../contexts/session-context';
import { useLiveDocument } from '../../hooks/data/use-live-document';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Notice } from '../shared/notice';

/** Renders nothing when the user has a vehicle with a free seat. */
export function VehicleNotice() {
  const { t } = useTranslation(['drive', 'errors']);
  const navigation = useAppNavigation();
  const { data: vehicle } = useLiveDocument('vehicles', useUserId());
  if (vehicle === undefined || (vehicle && getFreeSeatCount(vehicle) > 0)) return null;

  return (
    <Notice
      tone="warning"
      icon="car-outline"
      message={vehicle ? t('noFreeSeats') : t('errors:vehicleRequired')}
      action={{
        label: vehicle ? t('editVehicle') : t('addVehicle'),
        onPress: () => navigation.navigate('Vehicle'),
      }}
    />
  );
}
