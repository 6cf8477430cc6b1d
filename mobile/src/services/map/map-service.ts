import type { Coordinates } from '@liftgate/domain/geography';
import type { ComponentType, ReactNode, Ref } from 'react';

export const MARKER_ANIMATION_DURATION_MS = 1500;

/** The parts of the map, in points, that other views cover. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapCamera {
  /** Shown in the middle of the area that the padding leaves uncovered. */
  center: Coordinates;
  /** The world is 256 × 2^zoom points wide. */
  zoom: number;
}

export interface MapViewProps {
  /** The map moves whenever this is a new object, and stays where the user left it otherwise. */
  camera: MapCamera;
  padding: MapPadding;
  /** Called when the user finishes a pan or a zoom, and never for a change of `camera`. */
  onPanEnd: (center: Coordinates) => void;
  children?: ReactNode;
}

export interface MapMarkerProps {
  position: Coordinates;
  /** `null` hides a decorative marker from screen readers. */
  label: string | null;
  /** Clockwise, in degrees. */
  rotation?: number;
  zIndex: number;
  /** Centred on `position`. A native map keeps a bitmap of it: change the key to redraw. */
  children: ReactNode;
}

export interface MapPolylineHandle {
  /** Redraws the line without a render. `points` are shown until the `points` prop changes. */
  setPoints(points: readonly Coordinates[]): void;
}

export interface MapPolylineProps {
  points: readonly Coordinates[];
  color: string;
  width: number;
  zIndex: number;
  ref?: Ref<MapPolylineHandle>;
}

export interface MapCircleProps {
  center: Coordinates;
  radiusKm: number;
  strokeColor: string;
  fillColor: string;
}

/** The drawing primitives of a map. Screens use `components/map`, which styles them. */
export interface MapService {
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  /** Animates each change of `position` or `rotation`, with no render for a frame. */
  AnimatedMarker: ComponentType<MapMarkerProps>;
  Polyline: ComponentType<MapPolylineProps>;
  Circle: ComponentType<MapCircleProps>;
}
