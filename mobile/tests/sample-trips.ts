import { POLYLINE_PRECISION } from '@liftgate/domain/geography';
import polyline from '@mapbox/polyline';

import type { TestAppOptions } from './render-screen';
import { createMatchedRide, DRIVER_ID, NOW_MS } from './sample-documents';

const KM_PER_DEGREE = 111.195;
const { pickup } = createMatchedRide();

/** A ping `distanceKm` north of the sample pickup, written at `NOW_MS`. */
export function createPing(distanceKm: number, overrides = {}) {
  const lat = pickup.lat + distanceKm / KM_PER_DEGREE;
  return { driverId: DRIVER_ID, lat, lng: pickup.lng, heading: 180, at: NOW_MS, ...overrides };
}

/** A straight road to the pickup, driven at 2 minutes a kilometre. */
function getRemainingRoute({ from }) {
  const distanceKm = Math.abs(from.lat - pickup.lat) * KM_PER_DEGREE;
  const points = [from, pickup].map(({ lat, lng }) => [lat, lng]);
  return {
    distanceKm,
    durationMin: distanceKm * 2,
    polyline: polyline.encode(points, POLYLINE_PRECISION),
  };
}

/** Options for a ride whose driver is on the way, 2 km from the pickup, unless overridden. */
export function createTripOptions({ ride = {}, ping = createPing(2), api = {}, ...options } = {}) {
  return {
    params: { rideId: 'ride-1' },
    documents: {
      rides: [createMatchedRide({ status: 'driverArriving', ...ride })],
      pings: { 'ride-1': ping },
    },
    api: {
      'trips.getDatabaseTime': () => NOW_MS,
      'trips.getRemainingRoute': jest.fn(getRemainingRoute),
      ...api,
    },
    ...options,
  } satisfies TestAppOptions;
}
