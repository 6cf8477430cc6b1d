import {
  type AddressSuggestion,
  MAX_ROAD_DISTANCE_M,
  type VenueKind,
} from '@liftgate/domain/address-search';
import { type Coordinates, getDistanceKm } from '@liftgate/domain/geography';

import { createEntrySuggestion, createHouseSuggestion } from './address-suggestions';
import type { AddressEntry, AddressFile } from './region-files';
import { SpatialIndex } from './spatial-index';

const MAX_ROAD_DISTANCE_KM = MAX_ROAD_DISTANCE_M / 1000;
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

interface NearbyAddress {
  distanceKm: number;
  createSuggestion: () => AddressSuggestion;
}

/** Returns the distance from the entry's own position to its furthest house or road point. */
function measureExtentKm(entry: AddressEntry): number {
  let extentKm = 0;
  for (const [, lat, lng] of entry.houses) {
    extentKm = Math.max(extentKm, getDistanceKm(entry, { lat, lng }));
  }
  for (const [lat, lng] of entry.roadPositions) {
    extentKm = Math.max(extentKm, getDistanceKm(entry, { lat, lng }));
  }
  return extentKm;
}

function findNearest(addresses: NearbyAddress[], maxDistanceKm: number): NearbyAddress | undefined {
  return addresses
    .filter(({ distanceKm }) => distanceKm <= maxDistanceKm)
    .sort((left, right) => left.distanceKm - right.distanceKm)[0];
}

/** Filters whole streets by their extent: an index of every house would slow the cold start. */
export function createReverseGeocoder(addressFile: AddressFile) {
  const extents = addressFile.entries.map((entry) => ({ entry, extentKm: measureExtentKm(entry) }));

  return function getNearestAddress(point: Coordinates): AddressSuggestion | null {
    const entries = extents
      .filter(
        ({ entry, extentKm }) => getDistanceKm(point, entry) <= extentKm + MAX_ROAD_DISTANCE_KM,
      )
      .map(({ entry }) => entry);

    const venues = entries
      .filter(({ kind }) => kind !== 'street' && kind !== 'locality')
      .map((entry) => ({
        distanceKm: getDistanceKm(point, entry),
        createSuggestion: () => createEntrySuggestion(entry),
      }));
    const houses = entries.flatMap((entry) =>
      entry.houses.map((house) => ({
        distanceKm: getDistanceKm(point, { lat: house[1], lng: house[2] }),
        createSuggestion: () => createHouseSuggestion(addressFile, entry, house),
      })),
    );
    const roadPoints = entries.flatMap((entry) =>
      entry.roadPositions.map(([lat, lng]) => ({
        distanceKm: getDistanceKm(point, { lat, lng }),
        createSuggestion: () => ({ ...createEntrySuggestion(entry), lat, lng }),
      })),
    );

    const nearest =
      findNearest(venues, SAME_POSITION_DISTANCE_KM) ??
      findNearest([...venues, ...houses], MAX_BUILDING_DISTANCE_KM) ??
      findNearest(roadPoints, MAX_ROAD_DISTANCE_KM);
    return nearest?.createSuggestion() ?? null;
  };
}

/** Medical centres are often mapped as hospitals. An emergency department marks a real one. */
function listNotableEntries(entries: AddressEntry[], kind: VenueKind): AddressEntry[] {
  const venues = entries.filter((entry) => entry.kind === kind);
  const emergencyHospitals = venues.filter((venue) => venue.hasEmergencyDepartment);
  return emergencyHospitals.length > 0 ? emergencyHospitals : venues;
}

export function createNotableDestinationFinder({ entries }: AddressFile) {
  const indexes = NOTABLE_KINDS.map((kind) => new SpatialIndex(listNotableEntries(entries, kind)));
  return (near: Coordinates): AddressSuggestion[] =>
    indexes.flatMap((index) => index.findNearest(near) ?? []).map(createEntrySuggestion);
}
