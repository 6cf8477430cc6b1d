import type { Ride } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../utils/format-text';
import { formatVehicle } from '../../utils/format-vehicle';
import { useRideTimeFormatter } from '../rides/use-ride-time-formatter';
import { useMember } from '../use-member';

/** The values of a shared message that identify a matched ride's time, driver and car. */
export function useTripSummary({ driverId, scheduledAt, vehicle }: Ride) {
  const { t } = useTranslation('tracking');
  const formatRideTime = useRideTimeFormatter();
  return {
    time: formatRideTime(scheduledAt),
    driver: useMember(driverId)?.name ?? t('yourDriver'),
    vehicle: joinDetails(vehicle && formatVehicle(vehicle), vehicle?.plate),
  };
}
