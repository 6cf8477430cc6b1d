import type { Ride } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { useCommunity, useUserId } from '../../contexts/session-context';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { capitalizeFirstLetter } from '../../utils/format-text';
import { formatDate } from '../../utils/format-time';
import { RideSummaryCard } from '../rides/ride-summary-card';
import { Button } from '../shared/button';
import { SectionHeading } from '../shared/section-heading';
import { Stack } from '../shared/stack';

/** A ride, under the name of its month when it is the first of that month in the list. */
export function PastRideItem({ ride, previousRide }: { ride: Ride; previousRide?: Ride }) {
  const isRider = useUserId() === ride.riderId;
  const { timeZone } = useCommunity();
  const formatMonth = ({ scheduledAt }: Ride) =>
    formatDate(scheduledAt, timeZone, { month: 'long', year: 'numeric' });
  const month = formatMonth(ride);

  return (
    <Stack gap="sm">
      {(!previousRide || formatMonth(previousRide) !== month) && (
        <SectionHeading title={capitalizeFirstLetter(month)} />
      )}
      <RideSummaryCard ride={ride} action={isRider && <RiderAction ride={ride} />} />
    </Stack>
  );
}

/** A replaced ride links to its replacement, because booking it again would duplicate that. */
function RiderAction({ ride }: { ride: Ride }) {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  const { replacedByRideId } = ride;

  if (replacedByRideId) {
    return (
      <Button
        label={t('detail.openReplacement')}
        variant="tonal"
        size="small"
        onPress={() => navigation.navigate('RideDetail', { rideId: replacedByRideId })}
      />
    );
  }
  return (
    <Button
      label={t('detail.bookAgain')}
      accessibilityLabel={t('detail.bookAgainLabel', { address: ride.destination.address })}
      variant="tonal"
      size="small"
      onPress={() => navigation.navigate('RequestRide', { copyRideId: ride.id })}
    />
  );
}
