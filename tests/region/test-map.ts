import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildRegion } from '@liftgate/functions/scripts/region/build-region';
import { runOsmium } from '@liftgate/functions/scripts/region/osmium';
import { createRegionRoutingService } from '@liftgate/functions/src/services/routing/region-routing-service';
import { onTestFinished } from 'vitest';

/** In Johannesburg, so that the latitude is negative and house numbers come first. */
const ORIGIN = { lat: -26.1, lng: 28.1 };
const METRES_PER_DEGREE = 111_195;

/** Converts `[east, north]`, in metres from the origin, to coordinates. */
export function toCoordinates([east, north]) {
  return {
    lat: ORIGIN.lat + north / METRES_PER_DEGREE,
    lng: ORIGIN.lng + east / (METRES_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180)),
  };
}

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'region-test-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

function formatTags(tags) {
  const escapeValue = (value) =>
    value.replace(/[ ,=]/g, (character) => `%${character.charCodeAt(0).toString(16)}%`);
  return Object.entries(tags)
    .map(([key, value]) => `${key}=${escapeValue(value)}`)
    .join(',');
}

/** Writes `nodes` (`{ point, tags }`) and `ways` (`{ points, tags }`), which join at equal points. */
export async function writeExtract({ nodes = [], ways = [], relations = [] }) {
  const points = [...nodes.map(({ point }) => point), ...ways.flatMap((way) => way.points)];
  const keys = [...new Set(points.map(String))];
  const getNodeId = (point) => `n${keys.indexOf(String(point)) + 1}`;

  const lines = [
    ...keys.map((key) => {
      const { lat, lng } = toCoordinates(key.split(',').map(Number));
      const tags = nodes.find(({ point }) => String(point) === key)?.tags ?? {};
      return `${getNodeId(key)} T${formatTags(tags)} x${lng.toFixed(7)} y${lat.toFixed(7)}`;
    }),
    ...ways.map(
      (way, index) => `w${index + 1} T${formatTags(way.tags)} N${way.points.map(getNodeId)}`,
    ),
    ...relations.map(({ tags, memberPoints }, index) => {
      const members = memberPoints.map((point) => `${getNodeId(point)}@house`);
      return `r${index + 1} T${formatTags(tags)} M${members}`;
    }),
  ];

  const directory = await createTemporaryDirectory();
  const oplPath = path.join(directory, 'map.opl');
  const extractPath = path.join(directory, 'map.osm.pbf');
  await writeFile(oplPath, `${lines.join('\n')}\n`);
  await runOsmium('cat', oplPath, `--output=${extractPath}`);
  return extractPath;
}

export async function buildTestRegion(map) {
  const outputDirectory = path.join(await createTemporaryDirectory(), 'region');
  await buildRegion({ extractPath: await writeExtract(map), outputDirectory });
  return { outputDirectory, routing: createRegionRoutingService(outputDirectory) };
}

/** A way through `coordinates`, given as east, north, east, north and so on. */
export function createWay(tags, ...coordinates) {
  const points = coordinates.flatMap((east, index) =>
    index % 2 === 0 ? [[east, coordinates[index + 1]]] : [],
  );
  return { tags, points };
}
