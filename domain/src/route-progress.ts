import polylineCodec from '@mapbox/polyline';

import { type Coordinates, getDistanceKm, POLYLINE_PRECISION, type Route } from './geography';
import { OFF_ROUTE_DISTANCE_KM } from './tracking';

/** Where a route uses a road in both directions, this makes the car's direction win. */
const OPPOSITE_HEADING_PENALTY_KM = 0.03;
/** 30 km/h. */
const DETOUR_MINUTES_PER_KM = 2;

export interface HeadedPosition extends Coordinates {
  /** Degrees clockwise from north, or `null` when the phone is not moving. */
  heading: number | null;
}

export interface RouteProgress {
  /** From the point of the route nearest to the car, to the route's end. */
  remainingPoints: Coordinates[];
  distanceKm: number;
  durationMin: number;
  isOffRoute: boolean;
}

interface Segment {
  start: Coordinates;
  end: Coordinates;
}

export function decodePolyline(polyline: string): Coordinates[] {
  return polylineCodec.decode(polyline, POLYLINE_PRECISION).map(([lat, lng]) => ({ lat, lng }));
}

function listSegments(points: Coordinates[]): Segment[] {
  return points.slice(1).map((end, index) => ({ start: points[index] ?? end, end }));
}

function measureLengthKm(points: Coordinates[]): number {
  return listSegments(points).reduce((sum, { start, end }) => sum + getDistanceKm(start, end), 0);
}

/** In degrees of latitude, on a plane that is accurate over the length of a road segment. */
function getOffset(from: Coordinates, to: Coordinates) {
  return {
    east: (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180),
    north: to.lat - from.lat,
  };
}

function getHeading({ start, end }: Segment): number {
  const { east, north } = getOffset(start, end);
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
}

export function interpolateCoordinates(
  start: Coordinates,
  end: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  };
}

/** The shorter turn between two headings: from -180 (left) to 180 (right) degrees. */
export function getTurnAngle(fromHeading: number, toHeading: number): number {
  return ((toHeading - fromHeading + 540) % 360) - 180;
}

function findNearestPoint({ start, end }: Segment, position: Coordinates): Coordinates {
  const direction = getOffset(start, end);
  const offset = getOffset(start, position);
  const squaredLength = direction.east ** 2 + direction.north ** 2;
  if (squaredLength === 0) return start;
  const fraction = (offset.east * direction.east + offset.north * direction.north) / squaredLength;
  return interpolateCoordinates(start, end, Math.min(1, Math.max(0, fraction)));
}

function matchToRoute(points: Coordinates[], position: HeadedPosition) {
  let best = { point: points[0] ?? position, nextIndex: 1, cost: Infinity };
  listSegments(points).forEach((segment, index) => {
    const point = findNearestPoint(segment, position);
    const isOpposite =
      position.heading !== null &&
      Math.abs(getTurnAngle(position.heading, getHeading(segment))) > 90;
    const cost = getDistanceKm(position, point) + (isOpposite ? OPPOSITE_HEADING_PENALTY_KM : 0);
    if (cost < best.cost) best = { point, nextIndex: index + 1, cost };
  });
  return best;
}

/**
 * Estimates what is left of `route` from `position`, at the route's average speed. A car that is
 * off the route must first get back to it, so that distance is added.
 */
export function getRouteProgress(route: Route, position: HeadedPosition): RouteProgress {
  const points = decodePolyline(route.polyline);
  const { point, nextIndex } = matchToRoute(points, position);
  const remainingPoints = [point, ...points.slice(nextIndex)];

  const lengthKm = measureLengthKm(points);
  const remainingFraction = lengthKm > 0 ? measureLengthKm(remainingPoints) / lengthKm : 0;
  const gapKm = getDistanceKm(position, point);
  const isOffRoute = gapKm > OFF_ROUTE_DISTANCE_KM;
  const detourKm = isOffRoute ? gapKm : 0;

  return {
    remainingPoints,
    distanceKm: route.distanceKm * remainingFraction + detourKm,
    durationMin: route.durationMin * remainingFraction + detourKm * DETOUR_MINUTES_PER_KM,
    isOffRoute,
  };
}

/** The position after `distanceKm` along `points`, or `null` past their end. */
export function findPositionAlong(
  points: Coordinates[],
  distanceKm: number,
): HeadedPosition | null {
  let remainingKm = distanceKm;
  for (const segment of listSegments(points)) {
    const segmentKm = getDistanceKm(segment.start, segment.end);
    if (remainingKm < segmentKm) {
      const point = interpolateCoordinates(segment.start, segment.end, remainingKm / segmentKm);
      return { ...point, heading: getHeading(segment) };
    }
    remainingKm -= segmentKm;
  }
  return null;
}
