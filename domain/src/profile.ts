import { z } from 'zod';

import { residentSchema } from './community-inputs';
import { waypointSchema } from './geography';

/** The photo is stored in the user's document, which every list of neighbours loads. */
export const MAX_PHOTO_BYTES = 96 * 1024;
export const PHOTO_SIZE_PX = 256;

export const personalDetailsSchema = residentSchema.pick({ name: true, phone: true });
export type PersonalDetailsInput = z.infer<typeof personalDetailsSchema>;

export const photoUpdateSchema = z.strictObject({
  /** `null` removes the photo. */
  jpegBase64: z
    .string()
    .max((MAX_PHOTO_BYTES / 3) * 4)
    .pipe(z.base64())
    .nullable(),
});

export const homeUpdateSchema = z.strictObject({
  /** `null` returns to the community's gate. */
  home: waypointSchema.nullable(),
});
