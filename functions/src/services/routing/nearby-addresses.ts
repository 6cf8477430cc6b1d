import {
  type AddressSuggestion,
  MAX_ROAD_DISTANCE_M,
  type VenueKind,
} from '@liftgate/domain/address-search';
import type { Coordinates } from '@liftgate/domain/geography';

import { createEntrySuggestion, createHouseSuggestion } from './address-suggestions';
import type { AddressEntry, AddressFile, House } from './region-files';
import { SpatialIndex } from './spatial-index';

/** A building further away than this is a neighbour, and its address would mislead the driver. */
const MAX_BUILDING_DISTANCE_KM = 0.04;
/** A venue and its house number are often mapped at one position. */
const SAME_POSITION_DISTANCE_KM = 0.002;
const NOTABLE_KINDS: VenueKind[] = [
  'school',
  'station',
  'airport',
  'mall',
  'supermarket',
  'hospital',
];

interface AddressPoint extends Coordinates {
  entry: AddressEntry;
  house?: House;
}

export function createReverseGeocoder(addressFile: AddressFile) {
  const buildings: AddressPoint[] = [];
  const roadPoints: AddressPoint[] = [];
  for (const entry of addressFile.entries) {
    const isVenue = entry.kind !== 'street' && entry.kind !== 'locality';
    if (isVenue) buildings.push({ lat: entry.lat, lng: entry.lng, entry });
    for (const house of entry.houses)
      buildings.push({ lat: house[1], lng: house[2], entry, house });
    for (const [lat, lng] of entry.roadPositions) roadPoints.push({ lat, lng, entry });
  }
  const buildingIndex = new SpatialIndex(buildings);
  const roadIndex = new SpatialIndex(roadPoints);

  return function getNearestAddress(point: Coordinates): AddressSuggestion | null {
    const nearest =
      buildingIndex.listWithin(point, SAME_POSITION_DISTANCE_KM).find(({ house }) => !house) ??
      buildingIndex.findNearest(point, MAX_BUILDING_DISTANCE_KM) ??
      roadIndex.findNearest(point, MAX_ROAD_DISTANCE_M / 1000);
    if (!nearest) return null;
    const { entry, house, lat, lng } = nearest;
    return house
      ? createHouseSuggestion(addressFile, entry, house)
      : { ...createEntrySuggestion(entry), lat, lng };
  };
}

export function createNotableDestinationFinder({ entries }: AddressFile) {
  const indexes = NOTABLE_KINDS.map(
    (kind) => new SpatialIndex(entries.filter((entry) => entry.kind === kind)),
  );
  return (near: Coordinates): AddressSuggestion[] =>
    indexes.flatMap((index) => index.findNearest(near) ?? []).map(createEntrySuggestion);
}
