import type { Waypoint } from '../geography';
import type { EpochMs } from '../time';

export const SAVED_ADDRESS_CATEGORIES = [
  'school',
  'work',
  'station',
  'airport',
  'shops',
  'sport',
  'family',
  'other',
] as const;
export type SavedAddressCategory = (typeof SAVED_ADDRESS_CATEGORIES)[number];

/** `savedAddresses/{userId}_{index}`: private to the user, who writes it. */
export interface SavedAddress {
  id: string;
  userId: string;
  name: string;
  category: SavedAddressCategory;
  waypoint: Waypoint;
  /** Immutable, so a new address cannot overwrite one that another phone has just saved. */
  createdAt: EpochMs;
}
