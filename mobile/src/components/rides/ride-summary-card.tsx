import type { Ride } from '@liftgate/domain/documents/ride';
import type { Waypoint } from '@liftgate/domain/geography';
import { getOtherPartyId } from '@liftgate/domain/ride-rules';
import { isCancelledOrExpired } from '@liftgate/domain/ride-status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme';
import { useUserDetails, useUserId } from '../../contexts/session-context';
import { useRideStatus } from '../../hooks/rides/use-ride-status';
import { useRideTimeFormatter } from '../../hooks/rides/use-ride-time-formatter';
import { useMemberName } from '../../hooks/use-member-name';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { formatMoney } from '../../utils/format-number';
import { formatWeekdays } from '../../utils/format-schedule';
import { joinDetails } from '../../utils/format-text';
import { Card, PressableCard } from '../shared/card';
import { DetailLine } from '../shared/detail-line';
import { Pressable } from '../shared/pressable';
import { RouteEndpoints } from '../shared/route-endpoints';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';
import { RideStatusTag } from './ride-status-tag';

/** Below this, the action wraps onto its own line. */
const MIN_DETAILS_WIDTH = 140;

function getOtherPartyKey({ status }: Ride, isDriver: boolean) {
  if (!isDriver || isCancelledOrExpired(status)) return 'summary.withOtherParty';
  return status === 'completed' ? 'summary.droveRider' : 'summary.drivingRider';
}

/** One of the user's own rides, as rider or driver. It opens Ride detail. */
export function RideSummaryCard({ ride, action }: { ride: Ride; action?: ReactNode }) {
  const { t } = useTranslation(['rides', 'common', 'safety']);
  const navigation = useAppNavigation();
  const userId = useUserId();
  const { home } = useUserDetails();
  const formatRideTime = useRideTimeFormatter();
  const name = useMemberName(getOtherPartyId(ride, userId));
  const isDriver = ride.driverId === userId;

  const getAddress = ({ address }: Waypoint) =>
    !isDriver && address === home?.address ? t('summary.home') : address;
  const partyIcon = isDriver ? 'car-outline' : 'person-outline';
  const time = formatRideTime(ride.scheduledAt);
  const pickup = getAddress(ride.pickup);
  const destination = getAddress(ride.destination);
  const details = joinDetails(
    ride.passenger && t('safety:passenger.chosen', { passenger: ride.passenger.name }),
    name && t(getOtherPartyKey(ride, isDriver), { name }),
    ride.recurrence && formatWeekdays(ride.recurrence.weekdays),
    t('common:seats', { count: ride.seats }),
    !isCancelledOrExpired(ride.status) && formatMoney(ride.contributionMinor, ride.currency),
  );

  const status = useRideStatus(ride).label;
  const link = {
    label: t('summary.label', { time, status, pickup, destination, details }),
    onPress: () => navigation.navigate('RideDetail', { rideId: ride.id }),
  };
  const summary = (
    <Stack gap="sm">
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="button">{time}</Text>
        <RideStatusTag ride={ride} />
      </Row>
      <RouteEndpoints pickup={pickup} destination={destination} numberOfLines={1} />
    </Stack>
  );
  const detailLine = (
    <DetailLine icon={ride.recurrence && !name ? 'repeat' : partyIcon} text={details} />
  );

  if (!action) {
    return (
      <PressableCard {...link} style={{ gap: spacing.sm }}>
        {summary}
        {detailLine}
      </PressableCard>
    );
  }
  // A screen reader cannot reach a control inside another, so the action is the link's sibling.
  return (
    <Card style={{ gap: spacing.xs }}>
      <Pressable {...link}>{summary}</Pressable>
      <Row gap="sm" justify="flex-end" wrap>
        <Stack fill style={{ minWidth: MIN_DETAILS_WIDTH }}>
          {detailLine}
        </Stack>
        {action}
      </Row>
    </Card>
  );
}
