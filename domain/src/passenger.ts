import { z } from 'zod';

import { createLineSchema } from './schemas';

const MAX_PASSENGER_NAME_LENGTH = 40;

/** The person who travels when the rider books for someone else. */
export const passengerSchema = z
  .strictObject({
    name: createLineSchema(MAX_PASSENGER_NAME_LENGTH),
    isChild: z.boolean(),
    needsChildSeat: z.boolean(),
  })
  .refine(({ isChild, needsChildSeat }) => isChild || !needsChildSeat, {
    path: ['needsChildSeat'],
    message: 'invalid',
  });
export type Passenger = z.infer<typeof passengerSchema>;
