/** Builds the preview's base map from the OpenStreetMap extract given as the argument. */
import { writeFile } from 'node:fs/promises';

import polyline from '@mapbox/polyline';
import { createOSMStream } from 'osm-pbf-parser-node';

import type { BaseMapData, LayerName } from '../preview/map/base-map-data';

type Tags = Record<string, string | undefined>;
type OsmItem =
  | { type: 'node'; id: number; lat: number; lon: number }
  | { type: 'way'; id: number; refs: number[]; tags?: Tags }
  | { type: 'relation'; members: { type: string; ref: number }[]; tags?: Tags };

const OUTPUT_FILE = new URL('../preview/public/base-map.json', import.meta.url);

/** The first rule whose tag matches decides the layer. */
const LAYER_RULES: { layer: LayerName; tag: string; values: RegExp }[] = [
  { layer: 'mainRoads', tag: 'highway', values: /^(motorway|trunk|primary)(_link)?$/ },
  { layer: 'throughRoads', tag: 'highway', values: /^(secondary|tertiary)(_link)?$/ },
  { layer: 'streets', tag: 'highway', values: /^(residential|unclassified|living_street)$/ },
  { layer: 'lanes', tag: 'highway', values: /^(service|pedestrian)$/ },
  { layer: 'rivers', tag: 'waterway', values: /^(river|canal)$/ },
  { layer: 'water', tag: 'natural', values: /^water$/ },
  { layer: 'water', tag: 'waterway', values: /^riverbank$/ },
  { layer: 'buildings', tag: 'building', values: /./ },
  { layer: 'parks', tag: 'leisure', values: /^(park|garden|pitch|golf_course)$/ },
  { layer: 'parks', tag: 'landuse', values: /^(forest|grass|meadow|cemetery|allotments)$/ },
  { layer: 'parks', tag: 'natural', values: /^(wood|scrub)$/ },
];

function findLayer(tags: Tags = {}): LayerName | undefined {
  return LAYER_RULES.find(({ tag, values }) => values.test(tags[tag] ?? ''))?.layer;
}

/** Joins the member ways of a multipolygon, given as node ids, end to end. */
function joinRings(ways: number[][]): number[][] {
  const unused = [...ways];
  const rings: number[][] = [];
  for (let ring = unused.pop(); ring; ring = unused.pop()) {
    while (ring[0] !== ring.at(-1)) {
      const endId = ring.at(-1);
      const index = unused.findIndex((way) => way[0] === endId || way.at(-1) === endId);
      const [next] = index === -1 ? [] : unused.splice(index, 1);
      if (!next) break;
      ring = ring.concat((next[0] === endId ? next : next.toReversed()).slice(1));
    }
    rings.push(ring);
  }
  return rings;
}

async function buildBaseMap(extractPath: string): Promise<BaseMapData> {
  const nodes = new Map<number, [number, number]>();
  const ways = new Map<number, number[]>();
  const data: BaseMapData = {};

  function addFeature(layer: LayerName | undefined, lines: number[][]) {
    if (!layer || lines.length === 0) return;
    const encodedLines = lines.map((nodeIds) =>
      polyline.encode(nodeIds.map((id) => nodes.get(id)).filter((node) => node !== undefined)),
    );
    (data[layer] ??= []).push(encodedLines.join(' '));
  }

  // An extract lists its nodes, then its ways, then its relations.
  for await (const item of createOSMStream(extractPath) as AsyncIterable<OsmItem>) {
    if (item.type === 'node') {
      nodes.set(item.id, [item.lat, item.lon]);
    } else if (item.type === 'way') {
      ways.set(item.id, item.refs);
      addFeature(findLayer(item.tags), [item.refs]);
    } else if (item.type === 'relation' && item.tags?.type === 'multipolygon') {
      const memberWays = item.members
        .filter((member) => member.type === 'way')
        .map((member) => ways.get(member.ref))
        .filter((way) => way !== undefined);
      addFeature(findLayer(item.tags), joinRings(memberWays));
    }
  }
  return data;
}

async function main() {
  const [extractPath] = process.argv.slice(2);
  if (!extractPath) throw new Error('Usage: build-preview-map.ts EXTRACT.osm.pbf');
  await writeFile(OUTPUT_FILE, JSON.stringify(await buildBaseMap(extractPath)));
}

void main();
