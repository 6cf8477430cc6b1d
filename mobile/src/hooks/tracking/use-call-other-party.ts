import type { Ride } from '@liftgate/domain/documents/ride';

import { useUserId } from '../../contexts/session-context';
import { useCallNumber } from '../use-call-number';

/** Returns `null` when the ride holds no phone numbers. */
export function useCallOtherParty(ride: Ride): (() => void) | null {
  const callNumber = useCallNumber();
  const phone = useUserId() === ride.riderId ? ride.phones?.driver : ride.phones?.rider;
  return phone ? () => callNumber(phone) : null;
}
