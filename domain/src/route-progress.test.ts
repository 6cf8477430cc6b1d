import polylineCodec from '@mapbox/polyline';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { POLYLINE_PRECISION } from './geography';
import { findPositionAlong, getRouteProgress, getTurnAngle } from './route-progress';

const KM_PER_DEGREE = 111.195;

/** A point `eastKm` and `northKm` from where the equator crosses the prime meridian. */
function createPoint(eastKm, northKm) {
  return { lat: northKm / KM_PER_DEGREE, lng: eastKm / KM_PER_DEGREE };
}

function createPosition(eastKm, northKm, heading = null) {
  return { ...createPoint(eastKm, northKm), heading };
}

function createRoute(points, distanceKm, durationMin) {
  const pairs = points.map(({ lat, lng }) => [lat, lng]);
  return { distanceKm, durationMin, polyline: polylineCodec.encode(pairs, POLYLINE_PRECISION) };
}

const cornerPoints = [createPoint(0, 0), createPoint(6, 0), createPoint(6, 4)];
const cornerRoute = createRoute(cornerPoints, 10, 20);

describe('getRouteProgress', () => {
  test.each([
    ['start', createPosition(0, 0), 10, 20],
    ['middle of a segment', createPosition(3, 0), 7, 14],
    ['corner', createPosition(6, 0), 4, 8],
    ['end', createPosition(6, 4), 0, 0],
  ])('estimates the remainder at the %s', (_name, position, distanceKm, durationMin) => {
    const progress = getRouteProgress(cornerRoute, position);

    expect(progress.distanceKm).toBeCloseTo(distanceKm);
    expect(progress.durationMin).toBeCloseTo(durationMin);
  });

  test('drops the points that the car has passed', () => {
    const { remainingPoints } = getRouteProgress(cornerRoute, createPosition(6, 1));

    expect(remainingPoints.map(({ lat }) => Math.round(lat * KM_PER_DEGREE))).toEqual([1, 4]);
  });

  test('treats 50 m of GPS error as on the route', () => {
    expect(getRouteProgress(cornerRoute, createPosition(3, 0.05)).isOffRoute).toBe(false);
  });

  test('treats 100 m as off the route', () => {
    expect(getRouteProgress(cornerRoute, createPosition(3, 0.1)).isOffRoute).toBe(true);
  });

  test('adds the way back to the route when the car is off it', () => {
    const progress = getRouteProgress(cornerRoute, createPosition(6, 6));

    expect(progress.distanceKm).toBeCloseTo(2);
    expect(progress.durationMin).toBeCloseTo(4);
  });

  test.each([
    [90, 3.5],
    [270, 0.5],
  ])('uses heading %d to choose the leg of a road driven both ways', (heading, distanceKm) => {
    const route = createRoute([createPoint(0, 0), createPoint(2, 0), createPoint(0, 0)], 4, 8);

    const progress = getRouteProgress(route, createPosition(0.5, 0, heading));

    expect(progress.distanceKm).toBeCloseTo(distanceKm);
  });

  test('has nothing left of a route that starts at its end', () => {
    const route = createRoute([createPoint(0, 0), createPoint(0, 0)], 0, 0);

    expect(getRouteProgress(route, createPosition(0, 0))).toMatchObject({
      distanceKm: 0,
      durationMin: 0,
    });
  });

  test('leaves the length of the route minus the distance driven', () => {
    fc.assert(
      fc.property(fc.double({ min: 0, max: 9.99, noNaN: true }), (drivenKm) => {
        const progress = getRouteProgress(cornerRoute, findPositionAlong(cornerPoints, drivenKm));

        expect(progress.distanceKm).toBeCloseTo(10 - drivenKm);
      }),
      { seed: 1 },
    );
  });
});

describe('findPositionAlong', () => {
  test('heads along the segment that it is on', () => {
    expect(findPositionAlong(cornerPoints, 1).heading).toBeCloseTo(90);
    expect(findPositionAlong(cornerPoints, 7).heading).toBeCloseTo(0);
  });

  test('returns null past the end', () => {
    expect(findPositionAlong(cornerPoints, 10.1)).toBeNull();
  });
});

test('getTurnAngle turns the shorter way across north', () => {
  expect(getTurnAngle(350, 10)).toBe(20);
  expect(getTurnAngle(10, 350)).toBe(-20);
});
