import type { OpenRequest } from '@liftgate/domain/documents/ride';
import { hasTimeConflict } from '@liftgate/domain/ride-rules';

import { useUserId } from '../../contexts/session-context';
import { useLiveDocument } from '../data/use-live-document';
import { useLicence } from '../licences/use-licence';
import { useUpcomingRides } from '../rides/use-upcoming-rides';
import { usePaymentReadiness } from '../wallet/use-payment-readiness';

/** What the server would refuse an offer for, so that the screen can say so first. */
export function useDriverReadiness() {
  const userId = useUserId();
  const { data: vehicle } = useLiveDocument('vehicles', userId);
  const { isPayoutAccountMissing } = usePaymentReadiness();
  const { canDriveToday } = useLicence();
  const { data: rides = [] } = useUpcomingRides();

  return {
    canOffer: vehicle !== null && !isPayoutAccountMissing && canDriveToday,
    /** Returns the time of a drive that is too close to `request`, or `null`. */
    findConflictTime: (request: OpenRequest) =>
      rides.find((ride) => ride.driverId === userId && hasTimeConflict(ride, request))
        ?.scheduledAt ?? null,
  };
}
