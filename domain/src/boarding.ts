import type { z } from 'zod';

import type { Community } from './documents/community';
import type { Ride } from './documents/ride';
import { rideReferenceSchema } from './ride-inputs';
import { createDigitCodeSchema } from './schemas';

export const BOARDING_CODE_LENGTH = 4;
export const MAX_WRONG_BOARDING_CODES = 5;

export const tripStartSchema = rideReferenceSchema.extend({
  boardingCode: createDigitCodeSchema(BOARDING_CODE_LENGTH, 'invalid').optional(),
});
export type TripStartInput = z.infer<typeof tripStartSchema>;

/** In `codeRequired` and `locked`, the driver cannot start the trip by a tap alone. */
export type BoardingStatus = 'notRequired' | 'codeRequired' | 'locked' | 'confirmed';

export function getBoardingStatus(ride: Ride, { safety }: Community): BoardingStatus {
  const isBeforeTrip = ride.status === 'matched' || ride.status === 'driverArriving';
  const isRequired = ride.passenger?.isChild || safety.isBoardingCodeRequired;
  if (!isBeforeTrip || !isRequired) return 'notRequired';
  if (ride.boardingConfirmedAt !== null) return 'confirmed';
  return ride.wrongBoardingCodeCount < MAX_WRONG_BOARDING_CODES ? 'codeRequired' : 'locked';
}
