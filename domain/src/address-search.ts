import { z } from 'zod';

import { type AddressResult, type Coordinates, MAX_ADDRESS_LENGTH } from './geography';
import { createLineSchema } from './schemas';

/** A point further than this from a usable road gets no route, and so no fare. */
export const MAX_ROAD_DISTANCE_M = 250;

export const addressQuerySchema = z.strictObject({ query: createLineSchema(MAX_ADDRESS_LENGTH) });

export type VenueKind =
  | 'airport'
  | 'station'
  | 'busStation'
  | 'school'
  | 'nursery'
  | 'university'
  | 'hospital'
  | 'doctor'
  | 'pharmacy'
  | 'mall'
  | 'supermarket'
  | 'shop'
  | 'restaurant'
  | 'cafe'
  | 'hotel'
  | 'park'
  | 'sports'
  | 'worship'
  | 'library'
  | 'cinema'
  | 'museum'
  | 'bank'
  | 'fuel'
  | 'venue';

export type AddressKind = VenueKind | 'house' | 'street' | 'locality';

export interface AddressSuggestion extends AddressResult {
  kind: AddressKind;
  /** The map lacks the typed house number, so the position is only on the right street. */
  isApproximate: boolean;
}

/** The area that the deployed region covers. */
export interface CoveredArea {
  name: string;
  center: Coordinates;
}
