import type { Ride } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { useUserId } from '../../contexts/session-context';
import { useRideStatus } from '../../hooks/rides/use-ride-status';
import { useRideTimeFormatter } from '../../hooks/rides/use-ride-time-formatter';
import { useSkipRide } from '../../hooks/series/use-skip-ride';
import { useMemberName } from '../../hooks/use-member-name';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { formatMoney } from '../../utils/format-number';
import { joinDetails } from '../../utils/format-text';
import { Button } from '../shared/button';
import type { IconName } from '../shared/icon';
import { ListRow } from '../shared/list-row';
import { Row, Stack } from '../shared/stack';

const STATUS_ICONS: Record<Ride['status'], IconName> = {
  open: 'hourglass-outline',
  matched: 'checkmark',
  driverArriving: 'car-outline',
  inProgress: 'car-outline',
  completed: 'checkmark-done',
  cancelled: 'close',
  expired: 'close',
};

export function OccurrenceRow({ ride }: { ride: Ride }) {
  const { t } = useTranslation(['series', 'rides']);
  const navigation = useAppNavigation();
  const time = useRideTimeFormatter()(ride.scheduledAt);
  const isRider = useUserId() === ride.riderId;
  const driverName = useMemberName(isRider ? ride.driverId : null);
  const { skipRide, isSkipping } = useSkipRide(ride);
  const isCancelled = ride.status === 'cancelled';
  const status = useRideStatus(ride);
  const details = joinDetails(
    status.label,
    driverName,
    formatMoney(ride.contributionMinor, ride.currency),
  );

  return (
    <Row gap="sm">
      <Stack fill>
        <ListRow
          icon={STATUS_ICONS[ride.status]}
          tone={isCancelled ? 'neutral' : status.tone}
          title={time}
          subtitle={ride.cancelledBy === ride.riderId ? t('rides.skipped') : details}
          trailing={null}
          onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
        />
      </Stack>
      {(ride.status === 'open' || ride.status === 'matched') && (
        <Button
          label={t('rides.skip')}
          accessibilityLabel={t('rides.skipLabel', { time })}
          variant="text"
          size="small"
          requiresNetwork
          isLoading={isSkipping}
          onPress={() => void skipRide()}
        />
      )}
    </Row>
  );
}
