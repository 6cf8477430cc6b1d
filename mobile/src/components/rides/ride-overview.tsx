import type { Ride } from '@liftgate/domain/documents/ride';
import { isCancelledOrExpired } from '@liftgate/domain/ride-status';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme';
import { useRideStatus } from '../../hooks/rides/use-ride-status';
import { useRideTimeFormatter } from '../../hooks/rides/use-ride-time-formatter';
import { useScreenReaderMessage } from '../../hooks/use-screen-reader-message';
import {
  formatDistance,
  formatDuration,
  formatInteger,
  formatMoney,
} from '../../utils/format-number';
import { Card } from '../shared/card';
import { RouteEndpoints } from '../shared/route-endpoints';
import { Row } from '../shared/stack';
import { StatRow } from '../shared/stat-row';
import { Text } from '../shared/text';
import { RideOutcomeNotice } from './ride-outcome-notice';
import { RideProgress } from './ride-progress';
import { RideStatusTag } from './ride-status-tag';

/** When, where and how much. */
export function RideOverview({ ride, isDriver }: { ride: Ride; isDriver: boolean }) {
  const { t } = useTranslation('rides');
  const formatRideTime = useRideTimeFormatter();
  useScreenReaderMessage(useRideStatus(ride).label);

  const shareLabel = isDriver ? t('detail.driverShare') : t('detail.riderShare');

  return (
    <>
      <Row gap="xs" justify="space-between" wrap>
        <Text role="heading" variant="heading">
          {formatRideTime(ride.scheduledAt)}
        </Text>
        <RideStatusTag ride={ride} />
      </Row>
      <RideProgress status={ride.status} />
      {isCancelledOrExpired(ride.status) && <RideOutcomeNotice ride={ride} />}
      <RouteEndpoints
        pickup={ride.pickup.address}
        destination={ride.destination.address}
        numberOfLines={4}
      />
      <Card style={{ paddingVertical: spacing.md }}>
        <StatRow
          stats={[
            { value: formatDistance(ride.distanceKm), label: formatDuration(ride.durationMin) },
            { value: formatInteger(ride.seats), label: t('detail.seats', { count: ride.seats }) },
            {
              value: formatMoney(ride.contributionMinor, ride.currency),
              label: isCancelledOrExpired(ride.status) ? t('detail.unchargedShare') : shareLabel,
            },
          ]}
        />
      </Card>
    </>
  );
}
