import { z } from 'zod';

import type { Vehicle } from './documents/user';
import { createLineSchema } from './schemas';

// firestore.rules repeats these limits, because the owner writes the document directly.
const MAX_VEHICLE_TEXT_LENGTH = 40;
const MAX_PLATE_LENGTH = 16;
export const MIN_VEHICLE_SEATS = 1;
export const MAX_VEHICLE_SEATS = 7;

export const vehicleSchema = z.strictObject({
  make: createLineSchema(MAX_VEHICLE_TEXT_LENGTH),
  model: createLineSchema(MAX_VEHICLE_TEXT_LENGTH),
  colour: createLineSchema(MAX_VEHICLE_TEXT_LENGTH),
  // Upper case can be longer than its source (ß gives SS), so the length is checked after it.
  plate: z.string().toUpperCase().pipe(createLineSchema(MAX_PLATE_LENGTH)),
  seats: z.int().min(MIN_VEHICLE_SEATS).max(MAX_VEHICLE_SEATS),
}) satisfies z.ZodType<Vehicle>;
