import { getDistanceKm } from '@liftgate/domain/geography';
import { expect, test } from 'vitest';

import { buildTestRegion, createWay, toCoordinates } from './test-map';

const MAIN_ROAD = createWay({ highway: 'tertiary', name: 'Main Road' }, 0, 0, 2500, 0, 5000, 0);

function createHouse(point, houseNumber, street) {
  const streetTags = street ? { 'addr:street': street } : {};
  return { point, tags: { 'addr:housenumber': houseNumber, ...streetTags } };
}

function createArea(tags, west, south, east, north) {
  return createWay(tags, west, south, east, south, east, north, west, north, west, south);
}

async function searchMap({ nodes = [], ways = [], relations = [] }, query) {
  const { routing } = await buildTestRegion({ nodes, ways: [MAIN_ROAD, ...ways], relations });
  return routing.searchAddresses(query, toCoordinates([0, 0]));
}

function getOffsetM(result, point) {
  return Math.round(getDistanceKm(result, toCoordinates(point)) * 1000);
}

test('writes the house number first in South Africa', async () => {
  const [result] = await searchMap(
    { nodes: [createHouse([100, 20], '12', 'Main Road')] },
    'main road 12',
  );

  expect(result).toMatchObject({ address: '12 Main Road', publicName: 'Main Road' });
});

test('joins a house to a street whose name it abbreviates', async () => {
  const results = await searchMap({ nodes: [createHouse([100, 20], '12', 'Main Rd')] }, '12 main');

  expect(results.map(({ address }) => address)).toEqual(['12 Main Road']);
});

test('indexes each number of a building that lists several', async () => {
  const [result] = await searchMap(
    { nodes: [createHouse([100, 20], '12;14', 'Main Road')] },
    '14 main road',
  );

  expect(result).toMatchObject({ address: '14 Main Road', isApproximate: false });
});

test('takes a house’s street from its associatedStreet relation', async () => {
  const relation = {
    tags: { type: 'associatedStreet', name: 'Main Road' },
    memberPoints: [[100, 20]],
  };

  const [result] = await searchMap(
    { nodes: [createHouse([100, 20], '12')], relations: [relation] },
    '12 main road',
  );

  expect(result).toMatchObject({ address: '12 Main Road', isApproximate: false });
});

test('keeps two streets with one name apart', async () => {
  const street = { highway: 'residential', name: 'Church Street' };
  const results = await searchMap(
    {
      nodes: [
        { point: [0, 300], tags: { place: 'village', name: 'Westdene' } },
        { point: [5000, 300], tags: { place: 'village', name: 'Eastleigh' } },
        createHouse([20, 100], '3', 'Church Street'),
        createHouse([5020, 100], '3', 'Church Street'),
      ],
      ways: [createWay(street, 0, 0, 0, 200), createWay(street, 5000, 0, 5000, 200)],
    },
    '3 church street',
  );

  expect(results.map(({ locality }) => locality)).toEqual(['Westdene', 'Eastleigh']);
  expect(getOffsetM(results[1], [5020, 100])).toBe(0);
});

test('keeps both houses when one street repeats its numbers in the next village', async () => {
  const results = await searchMap(
    {
      nodes: [
        { point: [1500, 300], tags: { place: 'village', name: 'Westdene' } },
        { point: [3500, 300], tags: { place: 'village', name: 'Eastleigh' } },
        createHouse([1500, 20], '3', 'Main Road'),
        createHouse([3500, 20], '3', 'Main Road'),
      ],
    },
    '3 main road',
  );

  expect(results.map(({ locality }) => locality)).toEqual(['Westdene', 'Eastleigh']);
});

test.each([
  { terminalTags: {}, expected: 'Rand Airport' },
  { terminalTags: { name: 'Terminal B' }, expected: 'Rand Airport, Terminal B' },
])('puts $expected at its terminal', async ({ terminalTags, expected }) => {
  const results = await searchMap(
    {
      nodes: [{ point: [1100, 120], tags: { aeroway: 'terminal', ...terminalTags } }],
      ways: [createArea({ aeroway: 'aerodrome', name: 'Rand Airport' }, 1000, 100, 4000, 2000)],
    },
    'airport',
  );

  expect(results.map(({ address }) => address)).toEqual([expected]);
  expect(getOffsetM(results[0], [1100, 120])).toBe(0);
});

test('moves a large park to its nearest road', async () => {
  const park = createArea({ leisure: 'park', name: 'Delta Park' }, 1000, 10, 2000, 1000);

  const [result] = await searchMap({ ways: [park] }, 'delta park');

  expect(getOffsetM(result, [1500, 0])).toBeLessThan(30);
});

test('lists a venue once when it is mapped as a point and an area', async () => {
  const tags = { amenity: 'school', name: 'Parkview Primary' };

  const results = await searchMap(
    { nodes: [{ point: [120, 40], tags }], ways: [createArea(tags, 100, 20, 200, 90)] },
    'parkview',
  );

  expect(results).toHaveLength(1);
});

test('does not list a named home as a venue', async () => {
  const home = createArea({ building: 'house', name: 'Okafor Residence' }, 100, 20, 120, 40);

  expect(await searchMap({ ways: [home] }, 'okafor')).toEqual([]);
});
