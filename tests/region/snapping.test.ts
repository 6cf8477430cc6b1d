import { describe, expect, test } from 'vitest';

import { buildTestRegion, createWay, toCoordinates } from './test-map';

/*
 *    (0,100) ┌══════════ no stopping ══════════┐ (2000,100)
 *            │               HOME              │
 *            │                ╷                │
 *            │                │ street         │
 *   (0,-500) └────────────────┴─ SHOP ─────────┘ (2000,-500)
 *
 * HOME is 20 m from the way on which no car can stop, and 80 m from its own street.
 */
const HOME = toCoordinates([1000, 80]);
const SHOP = toCoordinates([1200, -500]);
const STREET_DISTANCE_KM = 0.7;
const MOTORWAY_DISTANCE_KM = 2.4;

async function buildRouting(tags) {
  const { routing } = await buildTestRegion({
    ways: [
      createWay(tags, 0, 100, 2000, 100),
      createWay({ highway: 'tertiary' }, 0, 100, 0, -500, 1000, -500, 2000, -500, 2000, 100),
      createWay({ highway: 'residential' }, 1000, 0, 1000, -500),
    ],
  });
  return routing;
}

describe.each([
  { highway: 'motorway' },
  { highway: 'primary', tunnel: 'yes' },
  { route: 'ferry', motor_vehicle: 'yes' },
])('a home beside a way tagged %j', (tags) => {
  test('is a pickup on its own street', async () => {
    const route = await (await buildRouting(tags)).getRoute(HOME, SHOP);

    expect(route.distanceKm).toBeCloseTo(STREET_DISTANCE_KM, 1);
  });

  test('is a destination on its own street', async () => {
    const route = await (await buildRouting(tags)).getRoute(SHOP, HOME);

    expect(route.distanceKm).toBeCloseTo(STREET_DISTANCE_KM, 1);
  });
});

test('routes a vehicle from the motorway that it is on', async () => {
  const routing = await buildRouting({ highway: 'motorway' });

  const route = await routing.getRoute(HOME, SHOP, { startsAtVehicle: true });

  expect(route.distanceKm).toBeCloseTo(MOTORWAY_DISTANCE_KM, 1);
});

test('refuses a pickup that has only a motorway within reach', async () => {
  const routing = await buildRouting({ highway: 'motorway' });

  await expect(routing.getRoute(toCoordinates([1000, 300]), SHOP)).rejects.toMatchObject({
    reason: 'pickupOffRoad',
  });
});
