import { z } from 'zod';

import { PARTY_CANCELLATION_REASONS } from './documents/ride';
import { waypointSchema } from './geography';
import { passengerSchema } from './passenger';
import { MAX_RIDE_NOTE_LENGTH, MAX_RIDE_SEATS, MIN_RIDE_SEATS } from './ride-rules';
import { clientIdSchema, createTextSchema, epochMsSchema, idSchema } from './schemas';

export const rideReferenceSchema = z.strictObject({ rideId: idSchema });

export const tripSchema = z.strictObject({
  pickup: waypointSchema,
  destination: waypointSchema,
  seats: z.int().min(MIN_RIDE_SEATS).max(MAX_RIDE_SEATS),
});
export type TripInput = z.infer<typeof tripSchema>;

export const quotedTripSchema = tripSchema.extend({
  /** The contribution that the rider saw. A different one is refused with `quoteChanged`. */
  expectedContributionMinor: z.int().min(0),
  note: createTextSchema(MAX_RIDE_NOTE_LENGTH).default(''),
  passenger: passengerSchema.nullable().default(null),
});

export const rideRequestSchema = quotedTripSchema.extend({
  rideId: clientIdSchema,
  /** `null` means now. */
  scheduledAt: epochMsSchema.nullable(),
});
export type RideRequestInput = z.infer<typeof rideRequestSchema>;

export const rideCancellationSchema = rideReferenceSchema.extend({
  reason: z.enum(PARTY_CANCELLATION_REASONS),
  /** The fee that the caller saw. A higher one is refused with `cancellationFeeChanged`. */
  expectedFeeMinor: z.int().min(0).default(0),
});
export type RideCancellationInput = z.infer<typeof rideCancellationSchema>;
