import { useTranslation } from 'react-i18next';

import { VehicleForm } from '../../components/profile/vehicle-form';
import { FormScreen } from '../../components/shared/form-screen';
import { QueryState } from '../../components/shared/query-state';
import { FieldSkeletons } from '../../components/shared/skeleton';
import { useUserId } from '../../contexts/session-context';
import { useLiveDocument } from '../../hooks/data/use-live-document';

export function VehicleScreen() {
  const { t } = useTranslation('profile');
  const vehicle = useLiveDocument('vehicles', useUserId());

  if (vehicle.data !== undefined) return <VehicleForm savedVehicle={vehicle.data} />;
  return (
    <FormScreen title={t('vehicle.title')}>
      <QueryState query={vehicle} skeleton={<FieldSkeletons count={4} />} />
    </FormScreen>
  );
}
