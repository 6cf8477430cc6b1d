import { type Coordinates, getDistanceKm } from '@liftgate/domain/geography';

import type { AddressEntry, House } from '../../src/services/routing/region-files';
import {
  createHouseNumberKey,
  listFullForms,
  splitWords,
} from '../../src/services/routing/search-terms';
import { SpatialIndex } from '../../src/services/routing/spatial-index';
import { findMostFrequentValue, groupBy, listDistinctValues, type Group } from './collections';
import { DisjointSets } from './disjoint-sets';
import type { LocalityFinder } from './localities';
import {
  calculateCenter,
  listAliases,
  listQualifiers,
  type MapFeature,
  type Tags,
} from './map-features';

/** Parts of one name that lie further apart are different streets. */
const MAX_STREET_GAP_KM = 0.4;
/** One house number at two positions further apart means two streets that meet end to end. */
const MAX_DUPLICATE_HOUSE_DISTANCE_KM = 0.4;

interface StreetPoint extends Coordinates {
  name: string;
  /** `null` for a point on the road itself. */
  houseNumber: string | null;
  tags: Tags;
}

function listStreetPoints({ lat, lng, tags, roadPoints }: MapFeature): StreetPoint[] {
  const { name, 'addr:street': streetName, 'addr:housenumber': houseNumbers } = tags;
  if (roadPoints.length > 0) {
    return name ? roadPoints.map((point) => ({ ...point, name, houseNumber: null, tags })) : [];
  }
  if (!streetName || !houseNumbers) return [];
  return listDistinctValues(houseNumbers.split(/[;,]/).map((value) => value.trim())).map(
    (houseNumber) => ({ lat, lng, name: streetName, houseNumber, tags }),
  );
}

/** Houses often abbreviate the name that the road spells out. */
function createNameKey(name: string): string {
  return splitWords(name)
    .map((word) => listFullForms(word)[0] ?? word)
    .join('');
}

function splitAtGaps(points: StreetPoint[]): Group<StreetPoint>[] {
  const index = new SpatialIndex(points);
  const streets = new DisjointSets<StreetPoint>();
  for (const point of points) {
    for (const other of index.listWithin(point, MAX_STREET_GAP_KM)) streets.mergeSets(point, other);
  }
  return groupBy(points, (point) => streets.findRoot(point));
}

function groupByHouseNumber(points: StreetPoint[]): Group<StreetPoint>[] {
  return groupBy(
    points.filter(({ houseNumber }) => houseNumber !== null),
    ({ houseNumber }) => createHouseNumberKey(splitWords(houseNumber ?? '')),
  );
}

function splitAtLocalities(points: Group<StreetPoint>, localities: LocalityFinder) {
  const hasDuplicateHouses = groupByHouseNumber(points).some(([first, ...others]) =>
    others.some((other) => getDistanceKm(first, other) > MAX_DUPLICATE_HOUSE_DISTANCE_KM),
  );
  if (!hasDuplicateHouses) return [points];
  return groupBy(points, (point) => localities.formatLocality(point, undefined));
}

function createStreetEntry(points: Group<StreetPoint>, localities: LocalityFinder): AddressEntry {
  const roadPoints = points.filter(({ houseNumber }) => houseNumber === null);
  const centralPoint =
    new SpatialIndex(roadPoints.length > 0 ? roadPoints : points).findNearest(
      calculateCenter(points),
    ) ?? points[0];
  const towns = points.map(({ tags }) => tags['addr:city']);

  return {
    kind: 'street',
    name: centralPoint.name,
    aliases: listDistinctValues(roadPoints.flatMap(({ tags }) => listAliases(tags))),
    lat: centralPoint.lat,
    lng: centralPoint.lng,
    locality: localities.formatLocality(centralPoint, findMostFrequentValue(towns)),
    qualifiers: listDistinctValues(points.flatMap(({ tags }) => listQualifiers(tags))),
    houses: groupByHouseNumber(points).map(([{ houseNumber, lat, lng }]): House => [
      houseNumber ?? '',
      lat,
      lng,
    ]),
    roadPositions: roadPoints.map(({ lat, lng }) => [lat, lng]),
  };
}

export function createStreetEntries(features: MapFeature[], localities: LocalityFinder) {
  return groupBy(features.flatMap(listStreetPoints), ({ name }) => createNameKey(name))
    .flatMap(splitAtGaps)
    .flatMap((points) => splitAtLocalities(points, localities))
    .map((points) => createStreetEntry(points, localities));
}
