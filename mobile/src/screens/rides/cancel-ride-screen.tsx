import { useTranslation } from 'react-i18next';

import { CancelRideForm } from '../../components/rides/cancel-ride-form';
import { MissingRide } from '../../components/rides/missing-ride';
import { FormScreen } from '../../components/shared/form-screen';
import { QueryState } from '../../components/shared/query-state';
import { CardSkeletons } from '../../components/shared/skeleton';
import { useRide } from '../../hooks/rides/use-ride';
import type { ScreenProps } from '../../navigation/types';

export function CancelRideScreen({ route }: ScreenProps<'CancelRide'>) {
  const { t } = useTranslation('rides');
  const ride = useRide(route.params.rideId);

  if (ride.data) return <CancelRideForm ride={ride.data} />;
  return (
    <FormScreen title={t('detail.cancelRide')}>
      <QueryState query={ride} skeleton={<CardSkeletons />} empty={<MissingRide />} />
    </FormScreen>
  );
}
