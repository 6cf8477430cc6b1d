import { z } from 'zod';

import { createLineSchema } from './schemas';

export const MAX_ADDRESS_LENGTH = 200;
export const POLYLINE_PRECISION = 6;

const EARTH_RADIUS_KM = 6371.0088;
const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;
const APPROXIMATION_GRID_KM = 0.2;
/** The farthest that `approximateCoordinates` moves a point: half a cell's diagonal, rounded up. */
export const MAX_APPROXIMATION_ERROR_KM = 0.15;

export const coordinatesSchema = z.strictObject({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const waypointSchema = coordinatesSchema.extend({
  address: createLineSchema(MAX_ADDRESS_LENGTH),
});
export type Waypoint = z.infer<typeof waypointSchema>;

export interface AddressResult extends Waypoint {
  /** The street or venue, never a house number. Unmatched drivers see this. */
  publicName: string;
  locality: string | null;
}

export interface Route {
  distanceKm: number;
  durationMin: number;
  /** The route's shape, encoded with `POLYLINE_PRECISION`. */
  polyline: string;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

function roundToStep(value: number, step: number): number {
  return Number((Math.round(value / step) * step).toFixed(5));
}

/** Snaps `point` to a grid of about 200 m, so that it does not identify a house. */
export function approximateCoordinates(point: Coordinates): Coordinates {
  const latStep = APPROXIMATION_GRID_KM / KM_PER_DEGREE;
  const lat = roundToStep(point.lat, latStep);
  // The step depends on the rounded latitude: the exact one could be recovered from the result.
  return { lat, lng: roundToStep(point.lng, latStep / Math.cos(toRadians(lat))) };
}
