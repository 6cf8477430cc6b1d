import type { Ride } from '@liftgate/domain/documents/ride';

import { useCommunity } from '../../contexts/session-context';
import { formatDate } from '../../utils/format-time';
import { RideSummaryCard } from '../rides/ride-summary-card';
import { SectionHeading } from '../shared/section-heading';
import { Stack } from '../shared/stack';

/** A ride, under the name of its month when it is the first of that month in the list. */
export function PastRideItem({ ride, previousRide }: { ride: Ride; previousRide?: Ride }) {
  const { timeZone } = useCommunity();
  const formatMonth = ({ scheduledAt }: Ride) =>
    formatDate(scheduledAt, timeZone, { month: 'long', year: 'numeric' });
  const month = formatMonth(ride);

  return (
    <Stack gap="sm">
      {(!previousRide || formatMonth(previousRide) !== month) && <SectionHeading title={month} />}
      <RideSummaryCard ride={ride} />
    </Stack>
  );
}
