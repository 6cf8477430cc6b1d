import type { Ride } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { useRequestAgain } from '../../hooks/rides/use-request-again';
import { useRideTimeFormatter } from '../../hooks/rides/use-ride-time-formatter';
import { useUpcomingRides } from '../../hooks/rides/use-upcoming-rides';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { formatMoney } from '../../utils/format-number';
import { joinDetails } from '../../utils/format-text';
import { findRepeatedRequest } from '../../utils/request-again';
import { Button } from '../shared/button';
import { Text } from '../shared/text';

/** States the time and price, because one tap posts the request. */
export function RequestAgainButton({ ride }: { ride: Ride }) {
  const { t } = useTranslation(['rides', 'common']);
  const navigation = useAppNavigation();
  const formatRideTime = useRideTimeFormatter();
  const { scheduledAt, requestAgain, isSubmitting } = useRequestAgain(ride);
  const repeatedRide = findRepeatedRequest(ride, useUpcomingRides().data ?? []);

  if (repeatedRide && !isSubmitting) {
    return (
      <Button
        label={t('detail.openReplacement')}
        onPress={() => navigation.replace('RideDetail', { rideId: repeatedRide.id })}
      />
    );
  }

  const terms = joinDetails(
    scheduledAt === null ? t('common:time.now') : formatRideTime(scheduledAt),
    formatMoney(ride.contributionMinor, ride.currency),
  );
  return (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {t('detail.requestAgainTerms', { terms })}
      </Text>
      <Button
        label={t('detail.requestAgain')}
        icon="refresh-outline"
        onPress={requestAgain}
        isLoading={isSubmitting}
        requiresNetwork
      />
    </>
  );
}
