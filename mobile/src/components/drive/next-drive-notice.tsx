import { useTranslation } from 'react-i18next';

import { useUserId } from '../../contexts/session-context';
import { useRideTimeFormatter } from '../../hooks/rides/use-ride-time-formatter';
import { useUpcomingRides } from '../../hooks/rides/use-upcoming-rides';
import { useMemberName } from '../../hooks/use-member-name';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Notice } from '../shared/notice';

/** An accepted request leaves Open requests, so this leads the driver to its ride. */
export function NextDriveNotice() {
  const { t } = useTranslation('drive');
  const navigation = useAppNavigation();
  const userId = useUserId();
  const formatRideTime = useRideTimeFormatter();
  const { data: rides = [] } = useUpcomingRides();
  const ride = rides.find(({ driverId, status }) => driverId === userId && status === 'matched');
  const name = useMemberName(ride?.riderId ?? null);
  if (!ride) return null;

  return (
    <Notice
      tone="primary"
      icon="car-outline"
      message={t('nextDrive.message', { name, time: formatRideTime(ride.scheduledAt) })}
      action={{
        label: t('nextDrive.action'),
        onPress: () => navigation.navigate('RideDetail', { rideId: ride.id }),
      }}
    />
  );
}
