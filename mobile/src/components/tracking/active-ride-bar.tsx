import type { Ride } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { floatingShadow, radii, sizes, spacing } from '../../constants/theme';
import { useUserId } from '../../contexts/session-context';
import { useOtherParty } from '../../hooks/tracking/use-other-party';
import { useRidesUnderWay } from '../../hooks/tracking/use-rides-under-way';
import { useTripProgress } from '../../hooks/tracking/use-trip-progress';
import { createThemedStyles } from '../../hooks/use-theme';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { summarizeTripToDriver, summarizeTripToRider } from '../../utils/describe-trip';
import { joinDetails } from '../../utils/format-text';
import { formatVehicle } from '../../utils/format-vehicle';
import { Icon } from '../shared/icon';
import { Pressable } from '../shared/pressable';
import { Stack } from '../shared/stack';
import { Text } from '../shared/text';

/** Beyond this, the bar would cover more than the tab screens leave clear for it. */
const MAX_BAR_FONT_SCALE = 1.4;

/** Floats above the tabs. With several rides under way, the one the user is driving comes first. */
export function ActiveRideBar() {
  const userId = useUserId();
  const rides = useRidesUnderWay() ?? [];
  const ride = rides.find(({ driverId }) => driverId === userId) ?? rides[0];
  return ride ? <RideBar ride={ride} /> : null;
}

function RideBar({ ride }: { ride: Ride }) {
  const { t } = useTranslation('tracking');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { name, isUserDriving } = useOtherParty(ride);
  const trip = { ...useTripProgress(ride), ride, name };
  const vehicle = joinDetails(ride.vehicle && formatVehicle(ride.vehicle), ride.vehicle?.plate);
  const { title, subtitle } = isUserDriving
    ? summarizeTripToDriver(trip)
    : summarizeTripToRider(trip, vehicle);

  return (
    <Pressable
      label={`${title}, ${subtitle}`}
      accessibilityHint={t('bar.open')}
      testID="active-ride-bar"
      onPress={() => navigation.navigate('LiveTracking', { rideId: ride.id })}
      style={styles.bar}
    >
      <View style={styles.iconDisc}>
        <Icon name="car" color="onHeader" />
      </View>
      <Stack gap="none" fill>
        <Text
          variant="bodyStrong"
          color="onHeader"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </Text>
        <Text
          variant="caption"
          color="onHeaderSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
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
  iconDisc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.headerControl,
  },
}));
