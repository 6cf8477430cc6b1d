import fc from 'fast-check';
import { expect, test } from 'vitest';

import { approximateCoordinates, getDistanceKm } from './geography';

test('one degree of latitude is 111.2 km', () => {
  expect(getDistanceKm({ lat: 53, lng: 13 }, { lat: 54, lng: 13 })).toBeCloseTo(111.2, 1);
});

test('neighbouring houses share their approximate coordinates', () => {
  expect(approximateCoordinates({ lat: 53.559996, lng: 13.225819 })).toEqual(
    approximateCoordinates({ lat: 53.5601, lng: 13.2259 }),
  );
});

test('approximate coordinates stay within 150 m', () => {
  const pointArbitrary = fc.record({
    lat: fc.double({ min: -70, max: 70, noNaN: true }),
    lng: fc.double({ min: -179, max: 179, noNaN: true }),
  });
  const property = fc.property(pointArbitrary, (point) => {
    expect(getDistanceKm(point, approximateCoordinates(point))).toBeLessThan(0.15);
  });

  fc.assert(property, { seed: 2027 });
});
