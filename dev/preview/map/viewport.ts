import type { Coordinates } from '@liftgate/domain/geography';
import {
  projectCoordinates,
  type WorldPoint,
} from '@liftgate/mobile/src/services/map/map-projection';
import { createContext } from 'react';

/** The part of the world that the map element shows. */
export interface Viewport {
  /** The world point at the element's top left corner. */
  origin: WorldPoint;
  /** The width of the whole world, in CSS pixels. */
  worldSize: number;
}

export const ViewportContext = createContext<Viewport>({ origin: { x: 0, y: 0 }, worldSize: 1 });

export function toScreenPoint(coordinates: Coordinates, { origin, worldSize }: Viewport) {
  const { x, y } = projectCoordinates(coordinates);
  return { x: (x - origin.x) * worldSize, y: (y - origin.y) * worldSize };
}
