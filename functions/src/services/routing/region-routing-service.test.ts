import path from 'node:path';

import { getDistanceKm } from '@liftgate/domain/geography';
import { decodePolyline } from '@liftgate/domain/route-progress';
import { describe, expect, test } from 'vitest';

import { SAMPLE_WAYPOINTS } from '../../../../dev/fakes/server/sample-waypoints';
import { createRegionRoutingService } from './region-routing-service';

const { home, school, airport, station, shoppingCentre } = SAMPLE_WAYPOINTS;
const LAKE = { lat: 53.51, lng: 13.22 };
const BEHIND_GATE = { lat: 53.549734, lng: 13.264869 };

const routing = createRegionRoutingService(path.resolve(import.meta.dirname, '../../../region'));

describe('getRoute', () => {
  test.each([
    { to: school, expectedKm: 4.98 },
    { to: airport, expectedKm: 10.66 },
    { to: station, expectedKm: 4.18 },
    { to: shoppingCentre, expectedKm: 5.66 },
  ])('measures $expectedKm km to $to.address', async ({ to, expectedKm }) => {
    expect((await routing.getRoute(home, to)).distanceKm).toBeCloseTo(expectedKm, 1);
  });

  test('ends at an address behind a gate', async () => {
    const { polyline } = await routing.getRoute(home, BEHIND_GATE);

    expect(getDistanceKm(decodePolyline(polyline).at(-1), BEHIND_GATE)).toBeLessThan(0.02);
  });

  test('gives concurrent requests their own routes', async () => {
    const destinations = Array.from({ length: 20 }, (_, index) => [school, airport][index % 2]);

    const routes = await Promise.all(destinations.map((to) => routing.getRoute(home, to)));

    expect(routes.map(({ distanceKm }) => Math.round(distanceKm))).toEqual(
      destinations.map((to) => (to === school ? 5 : 11)),
    );
  });

  test.each([
    { name: 'a pickup in the lake', from: LAKE, to: home, reason: 'pickupOffRoad' },
    { name: 'a destination in the lake', from: home, to: LAKE, reason: 'destinationOffRoad' },
    {
      name: 'another continent',
      from: home,
      to: { lat: -26, lng: 28 },
      reason: 'destinationOffRoad',
    },
  ])('refuses $name', async ({ from, to, reason }) => {
    await expect(routing.getRoute(from, to)).rejects.toMatchObject({ reason });
  });

  test('reports missing tiles as a fault, not as a point far from a road', async () => {
    const brokenRouting = createRegionRoutingService(import.meta.dirname);

    await expect(brokenRouting.getRoute(home, school)).rejects.toMatchObject({ code: 'ENOENT' });
  });
});

describe('searchAddresses', () => {
  test.each([
    ['Walter-Karbe-Weg 1', home],
    ['airport', airport],
    ['Aeropuerto', airport],
    ['estación de tren', station],
    ['FNB', airport],
    ['Flughafen Neubrandenburg', airport],
    ['station', station],
    ['Bahnhof', station],
    ['einstein school', school],
    ['Lindetal Center', shoppingCentre],
  ])('resolves "%s" to its position', async (query, expected) => {
    const [result] = await routing.searchAddresses(query, home);

    expect(result.address).toBe(expected.address);
    expect(getDistanceKm(result, expected)).toBeLessThan(0.1);
  });

  test('gives each street of one name its own locality and route', async () => {
    const [first, second] = await routing.searchAddresses('Dorfstraße 5', home);

    const routes = await Promise.all([first, second].map((to) => routing.getRoute(home, to)));

    expect(first.locality).not.toBe(second.locality);
    expect(routes[1].distanceKm - routes[0].distanceKm).toBeGreaterThan(1);
  });
});

describe('getNearestAddress', () => {
  test('names a house, with only its street as the public name', async () => {
    expect(await routing.getNearestAddress(home)).toMatchObject({
      address: 'Walter-Karbe-Weg 1',
      publicName: 'Walter-Karbe-Weg',
    });
  });

  test('names a venue at its own position', async () => {
    const [venue] = await routing.searchAddresses('Albert-Einstein-Gymnasium', home);

    expect(await routing.getNearestAddress(venue)).toEqual(venue);
  });

  test.each([school, airport, station, shoppingCentre])(
    'gives the sample venue $address its own public name',
    async (venue) => {
      expect(await routing.getNearestAddress(venue)).toMatchObject({ publicName: venue.address });
    },
  );

  test('names only the street where no building is close', async () => {
    expect(await routing.getNearestAddress({ lat: 53.564357, lng: 13.216905 })).toMatchObject({
      address: 'Weitiner Straße',
    });
  });

  test('finds nothing far from a road', async () => {
    expect(await routing.getNearestAddress(LAKE)).toBeNull();
  });
});

test('lists one notable destination of each kind', async () => {
  const destinations = await routing.listNotableDestinations(home);

  expect(destinations.map(({ kind }) => kind)).toEqual([
    'school',
    'station',
    'airport',
    'mall',
    'supermarket',
    'hospital',
  ]);
});

test('suggests the hospital with an emergency department over a nearer medical centre', async () => {
  const destinations = await routing.listNotableDestinations(home);

  expect(destinations.find(({ kind }) => kind === 'hospital').address).toBe(
    'Dr.-Bonhoeffer-Klinikum',
  );
});

test('names the covered area after its main town', async () => {
  expect(await routing.getCoveredArea()).toMatchObject({ name: 'Neubrandenburg' });
});
