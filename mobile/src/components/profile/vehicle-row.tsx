import { useTranslation } from 'react-i18next';

import { useUserId } from '../../contexts/session-context';
import { useLiveDocument } from '../../hooks/data/use-live-document';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { joinDetails } from '../../utils/format-text';
import { formatVehicle } from '../../utils/format-vehicle';
import { ListRow } from '../shared/list-row';

export function VehicleRow() {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useAppNavigation();
  const vehicle = useLiveDocument('vehicles', useUserId()).data;

  function describeVehicle() {
    if (vehicle === undefined) return undefined;
    if (vehicle === null) return t('menu.vehicleEmpty');
    return joinDetails(formatVehicle(vehicle), t('common:seats', { count: vehicle.seats }));
  }

  return (
    <ListRow
      icon="car-outline"
      title={t('vehicle.title')}
      subtitle={describeVehicle()}
      onPress={() => navigation.navigate('Vehicle')}
    />
  );
}
