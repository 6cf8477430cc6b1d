import type { Ride } from '@liftgate/domain/documents/ride';
import { getEarliestDrivingTime } from '@liftgate/domain/ride-rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { floatingShadow, radii, sizes, spacing } from '../../constants/theme';
import { useUserId } from '../../contexts/session-context';
import { useUpcomingRides } from '../../hooks/rides/use-upcoming-rides';
import { useOtherParty } from '../../hooks/tracking/use-other-party';
import { useRidesUnderWay } from '../../hooks/tracking/use-rides-under-way';
import { useTripProgress } from '../../hooks/tracking/use-trip-progress';
import { useHasLargeText } from '../../hooks/use-font-scale';
import { useNow } from '../../hooks/use-now';
import { createThemedStyles } from '../../hooks/use-theme';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { summarizeTripToDriver, summarizeTripToRider } from '../../utils/describe-trip';
import { joinDetails, NO_BREAK_SPACE } from '../../utils/format-text';
import { formatTime } from '../../utils/format-time';
import { formatVehicle } from '../../utils/format-vehicle';
import { Icon } from '../shared/icon';
import { Pressable } from '../shared/pressable';
import { Stack } from '../shared/stack';
import { Text } from '../shared/text';

/** Floats above the tabs. With several rides under way, the one the user is driving comes first. */
export function ActiveRideBar() {
  const userId = useUserId();
  const rides = useRidesUnderWay() ?? [];
  const ride = rides.find(({ driverId }) => driverId === userId) ?? rides[0];
  return ride ? <TripProgressBar ride={ride} /> : <DueRideBar />;
}

/** Leads the driver to the earliest matched ride that they can already start. */
function DueRideBar() {
  const { t } = useTranslation('tracking');
  const userId = useUserId();
  const nowMs = useNow();
  const ride = useUpcomingRides().data?.find(
    ({ status, driverId }) => status === 'matched' && driverId === userId,
  );
  if (!ride || nowMs < getEarliestDrivingTime(ride)) return null;

  const time = formatTime(ride.scheduledAt, ride.timeZone);
  return <RideBar rideId={ride.id} title={t('bar.due', { time })} subtitle={ride.pickup.address} />;
}

function TripProgressBar({ ride }: { ride: Ride }) {
  const { name, isUserDriving } = useOtherParty(ride);
  const trip = { ...useTripProgress(ride), ride, name };
  const unbreakablePlate = ride.vehicle?.plate.replaceAll(' ', NO_BREAK_SPACE);
  const vehicle = joinDetails(ride.vehicle && formatVehicle(ride.vehicle), unbreakablePlate);
  const { title, subtitle } = isUserDriving
    ? summarizeTripToDriver(trip)
    : summarizeTripToRider(trip, vehicle);

  return <RideBar rideId={ride.id} title={title} subtitle={subtitle} />;
}

function RideBar({ rideId, title, subtitle }: { rideId: string; title: string; subtitle: string }) {
  const { t } = useTranslation('tracking');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();

  return (
    <Pressable
      label={`${title}, ${subtitle}`}
      accessibilityHint={t('bar.open')}
      testID="active-ride-bar"
      onPress={() => navigation.navigate('LiveTracking', { rideId })}
      style={[styles.bar, hasLargeText && styles.withoutIcon]}
    >
      {!hasLargeText && (
        <View style={styles.iconDisc}>
          <Icon name="car" color="onHeader" />
        </View>
      )}
      <Stack gap="none" fill>
        <Text variant="bodyStrong" color="onHeader" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="onHeaderSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </Stack>
      <Icon name="chevron-up" color="onHeader" />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    ...floatingShadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm + 2,
    paddingRight: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.floatingBar,
  },
  withoutIcon: { paddingLeft: spacing.lg },
  iconDisc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.headerControl,
  },
}));
