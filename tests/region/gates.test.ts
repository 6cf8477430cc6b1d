import { describe, expect, test } from 'vitest';

import { buildTestRegion, createWay, toCoordinates } from './test-map';

/*
 *   (0,1000) ┌───────── public road ─────────┐ (1000,1000)
 *            │                               │
 *            │                               │
 *      (0,0) ├─ gate ──── estate ── HOME ╌╌╌╌┤ (1000,0)
 *            │                               │
 *          WEST                            EAST
 *
 * HOME is 100 m from the east side, so a router that cannot enter the estate starts there.
 */
const HOME = [900, 0];
const WEST = [0, -200];
const EAST = [1000, -200];
const MAIN_GATE = [100, 0];
const BACK_GATE = [950, 0];
const PRIVATE_GATE = { barrier: 'gate', access: 'private' };

/** Valhalla prefers a road that reaches 50 junctions to a nearer one that does not. */
function createSideStreets() {
  return Array.from({ length: 60 }, (_, index) => {
    const north = -200 - index * 20;
    return createWay({ highway: 'residential' }, 0, north, 0, north - 20, -40, north - 20);
  });
}

function buildEstate({ gate = {}, road = {}, backGate = null, backRoad = null }) {
  const roadTags = { highway: 'residential', ...road };
  const hasBackEntrance = backGate !== null || backRoad !== null;
  return buildTestRegion({
    nodes: [
      { point: MAIN_GATE, tags: gate },
      { point: BACK_GATE, tags: backGate ?? {} },
    ],
    ways: [
      createWay({ highway: 'tertiary' }, ...WEST, 0, 0, 0, 1000, 1000, 1000, 1000, 0, ...EAST),
      ...createSideStreets(),
      createWay(roadTags, 0, 0, ...MAIN_GATE, 500, 0, 920, 0),
      ...(hasBackEntrance ? [createWay(backRoad ?? roadTags, 920, 0, ...BACK_GATE, 1000, 0)] : []),
    ],
  });
}

/** Returns the distance in each direction, to the nearest 100 m. */
async function getDistancesKm({ routing }, first, second) {
  const routes = await Promise.all([
    routing.getRoute(toCoordinates(first), toCoordinates(second)),
    routing.getRoute(toCoordinates(second), toCoordinates(first)),
  ]);
  return routes.map(({ distanceKm }) => Number(distanceKm.toFixed(1)));
}

const ESTATE_TAGGINGS = [
  { gate: { barrier: 'gate' } },
  { gate: PRIVATE_GATE },
  { gate: { barrier: 'gate', access: 'no' } },
  { gate: { barrier: 'lift_gate', access: 'private', emergency: 'yes' } },
  { gate: { barrier: 'sliding_gate', access: 'no', emergency: 'yes' } },
  { gate: { barrier: 'gate', access: 'no', motor_vehicle: 'private' } },
  { gate: { barrier: 'gate', motor_vehicle: 'no' } },
  { road: { access: 'private' } },
  { road: { access: 'no' } },
  { road: { access: 'private', emergency: 'yes' } },
  { road: { highway: 'service', access: 'no', emergency: 'yes' } },
  { gate: { barrier: 'gate', access: 'no' }, road: { access: 'no', emergency: 'yes' } },
];

describe.each(ESTATE_TAGGINGS)('an estate tagged %j', (tagging) => {
  test('routes a home through its entrance', async () => {
    const region = await buildEstate(tagging);

    expect(await getDistancesKm(region, HOME, EAST)).toEqual([4.1, 4.1]);
  });

  test('keeps through-traffic out when it has two entrances', async () => {
    const region = await buildEstate({ ...tagging, backGate: tagging.gate ?? {} });

    expect(await getDistancesKm(region, WEST, EAST)).toEqual([3.4, 3.4]);
  });
});

test('routes a home through the nearer of two residents’ gates', async () => {
  const region = await buildEstate({ gate: PRIVATE_GATE, backGate: PRIVATE_GATE });

  expect(await getDistancesKm(region, HOME, EAST)).toEqual([0.3, 0.3]);
});

test('does not price a shortcut through an emergency gate', async () => {
  const backGate = { barrier: 'gate', access: 'no', emergency: 'yes' };
  const region = await buildEstate({ gate: PRIVATE_GATE, backGate });

  expect(await getDistancesKm(region, HOME, EAST)).toEqual([4.1, 4.1]);
});

test('does not price a shortcut along an emergency lane', async () => {
  const backRoad = { highway: 'service', service: 'emergency_access' };
  const region = await buildEstate({ gate: PRIVATE_GATE, backRoad });

  expect(await getDistancesKm(region, HOME, EAST)).toEqual([4.1, 4.1]);
});

test('does not price a shortcut along a bus road', async () => {
  const backRoad = { highway: 'service', access: 'no', bus: 'yes' };
  const region = await buildEstate({ gate: PRIVATE_GATE, backRoad });

  expect(await getDistancesKm(region, HOME, EAST)).toEqual([4.1, 4.1]);
});

test('routes from a point 240 m from a road', async () => {
  const region = await buildEstate({});

  expect(await getDistancesKm(region, [500, 1240], EAST)).toEqual([1.7, 1.7]);
});

test.each([
  { from: [500, 1260], to: EAST, reason: 'pickupOffRoad' },
  { from: EAST, to: [500, 1260], reason: 'destinationOffRoad' },
])('refuses a point 260 m from a road with $reason', async ({ from, to, reason }) => {
  const { routing } = await buildEstate({});

  await expect(routing.getRoute(toCoordinates(from), toCoordinates(to))).rejects.toMatchObject({
    reason,
  });
});

test('does not count a footpath as a usable road', async () => {
  const { routing } = await buildTestRegion({
    ways: [
      createWay({ highway: 'residential' }, 0, 0, 500, 0),
      createWay({ highway: 'footway' }, 500, 0, 1000, 0),
    ],
  });

  await expect(
    routing.getRoute(toCoordinates([0, 0]), toCoordinates([1000, 0])),
  ).rejects.toMatchObject({ reason: 'destinationOffRoad' });
});

test('refuses two roads that do not connect', async () => {
  const { routing } = await buildTestRegion({
    ways: [
      createWay({ highway: 'residential' }, 0, 0, 500, 0),
      createWay({ highway: 'residential' }, 0, 900, 500, 900),
    ],
  });

  await expect(
    routing.getRoute(toCoordinates([100, 0]), toCoordinates([100, 900])),
  ).rejects.toMatchObject({ reason: 'routeUnavailable' });
});
