import { type Coordinates, getDistanceKm } from '@liftgate/domain/geography';

import { SpatialIndex } from '../../src/services/routing/spatial-index';
import { listDistinctValues } from './collections';
import type { MapFeature } from './map-features';

/** Most settlements are mapped as a point, so each `place` value is given a typical radius. */
const TOWN_RADII_KM: Record<string, number> = { city: 12, town: 4, village: 1.5 };
const DISTRICT_RADII_KM: Record<string, number> = {
  suburb: 2,
  // The centre of a town must not be named after the next village.
  town: 2,
  village: 1.5,
  quarter: 1,
  hamlet: 0.7,
  neighbourhood: 0.7,
};
const MAX_DISTANCE_IN_RADII = 2;

export function isLocality({ tags: { name, place = '' } }: MapFeature): boolean {
  return name !== undefined && (place in TOWN_RADII_KM || place in DISTRICT_RADII_KM);
}

function createNameFinder(features: MapFeature[], radiiKm: Record<string, number>) {
  const localities = features.flatMap(({ lat, lng, tags: { name, place = '' } }) => {
    const radiusKm = radiiKm[place];
    return name && radiusKm ? [{ lat, lng, name, radiusKm }] : [];
  });
  const index = new SpatialIndex(localities);
  const searchRadiusKm = Math.max(...Object.values(radiiKm)) * MAX_DISTANCE_IN_RADII;

  return (point: Coordinates) =>
    index
      .listWithin(point, searchRadiusKm)
      .map((locality) => ({
        name: locality.name,
        distanceInRadii: getDistanceKm(point, locality) / locality.radiusKm,
      }))
      .filter(({ distanceInRadii }) => distanceInRadii <= MAX_DISTANCE_IN_RADII)
      .sort((left, right) => left.distanceInRadii - right.distanceInRadii)[0]?.name;
}

export function createLocalityFinder(features: MapFeature[]) {
  const findTown = createNameFinder(features, TOWN_RADII_KM);
  const findDistrict = createNameFinder(features, DISTRICT_RADII_KM);

  /** Returns the district and the town, such as "Broda, Neubrandenburg". */
  function formatLocality(point: Coordinates, taggedTown: string | undefined): string {
    return listDistinctValues([findDistrict(point), taggedTown ?? findTown(point)]).join(', ');
  }

  return { findTown, formatLocality };
}

export type LocalityFinder = ReturnType<typeof createLocalityFinder>;
