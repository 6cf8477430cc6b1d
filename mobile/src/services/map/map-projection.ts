import type { Coordinates } from '@liftgate/domain/geography';

import type { MapCamera, MapPadding } from './map-service';

const WORLD_SIZE_AT_ZOOM_ZERO = 256;
const EQUATOR_LENGTH_KM = 40_075;
/** Keeps a marker at the edge of the fitted area in full view. */
const FIT_MARGIN = 36;
/** Close enough to tell houses apart, and the zoom at which a single point is shown. */
const MAX_FIT_ZOOM = 16.5;

/** A Web Mercator position: 0 to 1 from west to east, and from north to south. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export function projectCoordinates({ lat, lng }: Coordinates): WorldPoint {
  const latRadians = (lat * Math.PI) / 180;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  const latRadians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: (latRadians * 180) / Math.PI, lng: (x - 0.5) * 360 };
}

export function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_ZERO * 2 ** zoom;
}

/** The length of `distanceKm` in `WorldPoint` units, which depends on the latitude. */
export function projectDistance(distanceKm: number, lat: number): number {
  return distanceKm / (EQUATOR_LENGTH_KM * Math.cos((lat * Math.PI) / 180));
}

/** Two opposite corners of the square around a circle, to use as a map's `focus`. */
export function getCircleBounds(center: Coordinates, radiusKm: number): Coordinates[] {
  const { x, y } = projectCoordinates(center);
  const radius = projectDistance(radiusKm, center.lat);
  return [
    unprojectPoint({ x: x - radius, y: y - radius }),
    unprojectPoint({ x: x + radius, y: y + radius }),
  ];
}

export interface WorldBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** `points` must not be empty. */
export function getWorldBounds(points: readonly WorldPoint[]): WorldBounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

/** The closest camera that shows `bounds` in the part of the map that `padding` leaves. */
export function fitCamera(bounds: WorldBounds, size: MapSize, padding: MapPadding): MapCamera {
  const width = Math.max(FIT_MARGIN, size.width - padding.left - padding.right - 2 * FIT_MARGIN);
  const height = Math.max(FIT_MARGIN, size.height - padding.top - padding.bottom - 2 * FIT_MARGIN);
  const worldSize = Math.min(
    width / (bounds.right - bounds.left),
    height / (bounds.bottom - bounds.top),
  );
  return {
    center: unprojectPoint({
      x: (bounds.left + bounds.right) / 2,
      y: (bounds.top + bounds.bottom) / 2,
    }),
    zoom: Math.min(MAX_FIT_ZOOM, Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_ZERO)),
  };
}
