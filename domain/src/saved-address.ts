import { z } from 'zod';

import { SAVED_ADDRESS_CATEGORIES } from './documents/saved-address';
import { waypointSchema } from './geography';
import { createLineSchema } from './schemas';

// `firestore.rules` repeats both limits.
export const MAX_SAVED_ADDRESSES = 10;
export const MAX_SAVED_ADDRESS_NAME_LENGTH = 24;

export const savedAddressSchema = z.strictObject({
  name: createLineSchema(MAX_SAVED_ADDRESS_NAME_LENGTH),
  category: z.enum(SAVED_ADDRESS_CATEGORIES),
  waypoint: waypointSchema,
});
export type SavedAddressInput = z.infer<typeof savedAddressSchema>;

/** Rules cannot count documents, so each user has a fixed set of ids. `null` means all are used. */
export function findUnusedSavedAddressId(userId: string, usedIds: string[]): string | null {
  const ids = Array.from({ length: MAX_SAVED_ADDRESSES }, (_, index) => `${userId}_${index}`);
  return ids.find((id) => !usedIds.includes(id)) ?? null;
}
