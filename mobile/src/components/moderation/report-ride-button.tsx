import type { Ride } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button } from '../shared/button';

/** Renders nothing for a ride that never had a driver. */
export function ReportRideButton({ ride }: { ride: Ride }) {
  const { t } = useTranslation('moderation');
  const navigation = useAppNavigation();
  if (ride.driverId === null) return null;
  return (
    <Button
      label={t('report.titles.ride')}
      icon="flag-outline"
      variant="text"
      size="small"
      onPress={() => navigation.navigate('Report', { kind: 'ride', targetId: ride.id })}
    />
  );
}
