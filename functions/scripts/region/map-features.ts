import { interpolateCoordinates } from '@liftgate/domain/route-progress';
import path from 'node:path';

import { type Coordinates, getDistanceKm } from '@liftgate/domain/geography';
import type { Feature, LineString, MultiPolygon, Point, Position } from 'geojson';

import type { BuildPaths } from './build-road-tiles';
import { listDistinctValues } from './collections';
import { decodeOplValue, parseOplLine, readLines } from './opl';
import { runOsmium } from './osmium';
import { isRoad } from './road-access';

const ROAD_POINT_SPACING_KM = 0.05;
const ALIAS_KEYS = [
  'name:en',
  'int_name',
  'alt_name',
  'short_name',
  'official_name',
  'old_name',
  'iata',
];
const QUALIFIER_KEYS = ['addr:city', 'addr:suburb', 'addr:postcode', 'addr:state', 'postal_code'];

export type Tags = Record<string, string | undefined>;

/** An OpenStreetMap object, located at its centre. */
export interface MapFeature extends Coordinates {
  tags: Tags;
  isArea: boolean;
  /** Evenly spaced points along a road; empty for other features. */
  roadPoints: Coordinates[];
}

type ExportedFeature = Feature<Point | LineString | MultiPolygon, Tags>;

/** Six decimal places are about 0.1 m. */
function createCoordinates(lat: number, lng: number): Coordinates {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

export function calculateCenter(points: Coordinates[]): Coordinates {
  const calculateMiddle = (values: number[]) =>
    (values.reduce((left, right) => Math.min(left, right)) +
      values.reduce((left, right) => Math.max(left, right))) /
    2;
  return createCoordinates(
    calculateMiddle(points.map(({ lat }) => lat)),
    calculateMiddle(points.map(({ lng }) => lng)),
  );
}

export function listAliases(tags: Tags): string[] {
  const aliases = ALIAS_KEYS.flatMap((key) => tags[key]?.split(';') ?? []);
  return listDistinctValues(aliases).filter((alias) => alias !== tags.name);
}

export function listQualifiers(tags: Tags): string[] {
  return listDistinctValues(QUALIFIER_KEYS.map((key) => tags[key]));
}

/** Starts half a step in, since a point on a junction would belong to two streets. */
function sampleLine(points: Coordinates[]): Coordinates[] {
  const segments = points.slice(1).map((end, index) => {
    const start = points[index] ?? end;
    return { start, end, lengthKm: getDistanceKm(start, end) };
  });
  const totalKm = segments.reduce((sum, { lengthKm }) => sum + lengthKm, 0);
  const stepKm = totalKm / Math.max(1, Math.ceil(totalKm / ROAD_POINT_SPACING_KM));
  const samples: Coordinates[] = [];
  let offsetKm = stepKm / 2;
  for (const { start, end, lengthKm } of segments) {
    for (; offsetKm < lengthKm; offsetKm += stepKm) {
      const { lat, lng } = interpolateCoordinates(start, end, offsetKm / lengthKm);
      samples.push(createCoordinates(lat, lng));
    }
    offsetKm -= lengthKm;
  }
  return samples;
}

function listPositions({ geometry }: ExportedFeature): Position[] {
  if (geometry.type === 'Point') return [geometry.coordinates];
  return geometry.type === 'LineString' ? geometry.coordinates : geometry.coordinates.flat(2);
}

/** Some countries name a house's street in an `associatedStreet` relation, not on the house. */
async function readStreetNamesByMemberId({ extractPath, temporaryDirectory }: BuildPaths) {
  const oplPath = path.join(temporaryDirectory, 'street-relations.opl');
  await runOsmium(
    ...['tags-filter', '--omit-referenced', extractPath, 'r/type=associatedStreet'],
    `--output=${oplPath}`,
  );
  const streetNames = new Map<string, string>();
  for await (const line of readLines(oplPath)) {
    const { tags, references } = parseOplLine(line);
    if (!tags.name) continue;
    for (const id of references) streetNames.set(id, decodeOplValue(tags.name));
  }
  return streetNames;
}

export async function readMapFeatures(paths: BuildPaths): Promise<MapFeature[]> {
  const exportPath = path.join(paths.temporaryDirectory, 'features.geojsonseq');
  await runOsmium(
    ...['export', paths.extractPath, '--attributes=type,id'],
    ...['--format-option=print_record_separator=false', `--output=${exportPath}`],
  );
  const streetNames = await readStreetNamesByMemberId(paths);

  const features = new Map<string, MapFeature>();
  for await (const line of readLines(exportPath)) {
    const feature: ExportedFeature = JSON.parse(line);
    const tags = feature.properties;
    const id = `${tags['@type']?.[0]}${tags['@id']}`;
    const isLine = feature.geometry.type === 'LineString';
    const isRelevant = isRoad(tags)
      ? isLine
      : tags.name || tags.aeroway || tags['addr:housenumber'];
    if (!isRelevant) continue;

    tags['addr:street'] ??= streetNames.get(id) ?? tags['addr:place'];
    const points = listPositions(feature).map(([lng = 0, lat = 0]) => ({ lat, lng }));
    // osmium exports a closed way twice, as a line and as an area, with the same id and points.
    features.set(id, {
      ...calculateCenter(points),
      tags,
      isArea: feature.geometry.type !== 'Point',
      roadPoints: isRoad(tags) ? sampleLine(points) : [],
    });
  }
  return [...features.values()];
}
