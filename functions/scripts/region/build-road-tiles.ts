import { createWriteStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { execa } from 'execa';

import { createValhallaConfig } from '../../src/services/routing/valhalla-config';
import { parseOplLine, readLines, replaceOplTags, type OplObject } from './opl';
import { runOsmium } from './osmium';
import { CommandError } from './command-error';
import { createRoutingTags, findEmergencyEntrances, isGate, isRoad } from './road-access';

const ROAD_FILTERS = ['w/highway', 'w/route=ferry', 'r/type=restriction'];

export interface BuildPaths {
  extractPath: string;
  regionDirectory: string;
  temporaryDirectory: string;
}

async function readRoadsAndGates(oplPath: string) {
  const roads: OplObject[] = [];
  const gates: OplObject[] = [];
  for await (const line of readLines(oplPath)) {
    const object = parseOplLine(line);
    if (object.id.startsWith('w') && isRoad(object.tags)) roads.push(object);
    if (object.id.startsWith('n') && isGate(object.tags)) gates.push(object);
  }
  return { roads, gates };
}

async function* rewriteAccessTags(oplPath: string, closedIds: Set<string>) {
  for await (const line of readLines(oplPath)) {
    const object = parseOplLine(line);
    const affectsAccess = isRoad(object.tags) || isGate(object.tags);
    yield `${affectsAccess ? replaceOplTags(line, createRoutingTags(object, closedIds)) : line}\n`;
  }
}

export async function buildRoadTiles(paths: BuildPaths) {
  const { extractPath, regionDirectory, temporaryDirectory } = paths;
  const originalPath = path.join(temporaryDirectory, 'roads.opl');
  const rewrittenPath = path.join(temporaryDirectory, 'rewritten-roads.opl');
  const pbfPath = path.join(temporaryDirectory, 'rewritten-roads.osm.pbf');
  const configPath = path.join(temporaryDirectory, 'valhalla.json');

  await runOsmium(
    ...['tags-filter', extractPath, ...ROAD_FILTERS],
    ...['--output-format=opl,add_metadata=false', `--output=${originalPath}`],
  );
  const { roads, gates } = await readRoadsAndGates(originalPath);
  if (roads.length === 0) throw new CommandError('The extract contains no roads for cars.');

  const closedIds = findEmergencyEntrances(roads, gates);
  await pipeline(rewriteAccessTags(originalPath, closedIds), createWriteStream(rewrittenPath));
  await runOsmium('cat', rewrittenPath, `--output=${pbfPath}`);

  await writeFile(configPath, JSON.stringify(createValhallaConfig(regionDirectory)));
  const result = await execa('valhalla', ['build_tiles', '--config', configPath, pbfPath], {
    preferLocal: true,
    localDir: import.meta.dirname,
    reject: false,
  });
  if (result.failed) throw new CommandError(`Valhalla failed: ${result.message}`);

  return { roadCount: roads.length, gateCount: gates.length };
}
