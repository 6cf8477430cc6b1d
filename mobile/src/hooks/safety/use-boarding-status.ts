import { type BoardingStatus, getBoardingStatus } from '@liftgate/domain/boarding';
import type { Ride } from '@liftgate/domain/documents/ride';

import { useCommunity } from '../../contexts/session-context';

export function useBoardingStatus(ride: Ride): BoardingStatus {
  return getBoardingStatus(ride, useCommunity());
}
