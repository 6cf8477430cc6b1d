import type { z } from 'zod';

import { memberReferenceSchema } from './community-inputs';
import type { Ride } from './documents/ride';
import { rideCancellationSchema } from './ride-inputs';
import { calculateCancellationFee, getEffectiveStatus } from './ride-rules';
import { canTransition } from './ride-status';
import type { EpochMs } from './time';

export const MAX_BLOCK_COUNT = 100;
export const MAX_BLOCKS_PER_DAY = 10;

export const blockSchema = memberReferenceSchema.extend({
  expectedFeeMinor: rideCancellationSchema.shape.expectedFeeMinor,
});
export type BlockInput = z.infer<typeof blockSchema>;

/** Returns what `blockerId` would pay for cancelling each of the pair's `rides` at `now`. */
export function calculateBlockFee(rides: Ride[], blockerId: string, now: EpochMs): number {
  return rides
    .filter((ride) => canTransition(getEffectiveStatus(ride, now), 'cancelled'))
    .reduce((sum, ride) => sum + calculateCancellationFee(ride, blockerId, now), 0);
}
