import type { Ride } from './documents/ride';
import { createTextSchema } from './schemas';
import type { EpochMs } from './time';

/** `firestore.rules` repeats this limit and `getChatState`. */
export const MAX_MESSAGE_LENGTH = 1000;

export const messageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH).min(1, 'required');

export function getChatState(
  ride: Pick<Ride, 'driverId' | 'chatClosesAt'>,
  now: EpochMs,
): 'unmatched' | 'open' | 'closed' {
  if (ride.driverId === null) return 'unmatched';
  return ride.chatClosesAt === null || now < ride.chatClosesAt ? 'open' : 'closed';
}
