import type { MapColors } from '@liftgate/mobile/src/constants/theme';
import {
  getWorldBounds,
  getWorldSize,
  type MapSize,
  projectCoordinates,
  type WorldBounds,
  type WorldPoint,
} from '@liftgate/mobile/src/services/map/map-projection';
import polyline from '@mapbox/polyline';

import type { BaseMapData, LayerName } from './base-map-data';
import type { Viewport } from './viewport';

interface LayerStyle {
  name: LayerName;
  color: keyof MapColors | 'building';
  /** In CSS pixels at `REFERENCE_ZOOM`. A layer without it is filled. */
  lineWidth?: number;
  minZoom: number;
}

interface Feature {
  lines: WorldPoint[][];
  bounds: WorldBounds;
}

const REFERENCE_ZOOM = 14;
const BUILDING_COLOR = 'rgba(120, 140, 135, 0.17)';
/** Wider than any road, so that one just outside the viewport still shows its edge. */
const CULLING_MARGIN = 20;

/** From bottom to top. */
const LAYER_STYLES: LayerStyle[] = [
  { name: 'parks', color: 'park', minZoom: 0 },
  { name: 'water', color: 'water', minZoom: 0 },
  { name: 'rivers', color: 'water', lineWidth: 2, minZoom: 0 },
  { name: 'buildings', color: 'building', minZoom: 14.5 },
  { name: 'lanes', color: 'road', lineWidth: 1.2, minZoom: 13.5 },
  { name: 'streets', color: 'road', lineWidth: 2.6, minZoom: 10 },
  { name: 'throughRoads', color: 'road', lineWidth: 4, minZoom: 0 },
  { name: 'mainRoads', color: 'mainRoad', lineWidth: 5, minZoom: 0 },
];

const decodedLayers: Partial<Record<LayerName, Feature[]>> = {};

function decodeFeature(encodedFeature: string): Feature {
  const lines = encodedFeature
    .split(' ')
    .map((line) => polyline.decode(line).map(([lat, lng]) => projectCoordinates({ lat, lng })));
  return { lines, bounds: getWorldBounds(lines.flat()) };
}

function getFeatures(baseMapData: BaseMapData, name: LayerName): Feature[] {
  return (decodedLayers[name] ??= (baseMapData[name] ?? []).map(decodeFeature));
}

function isVisible({ bounds }: Feature, { origin, worldSize }: Viewport, size: MapSize): boolean {
  return (
    (bounds.right - origin.x) * worldSize > -CULLING_MARGIN &&
    (bounds.bottom - origin.y) * worldSize > -CULLING_MARGIN &&
    (bounds.left - origin.x) * worldSize < size.width + CULLING_MARGIN &&
    (bounds.top - origin.y) * worldSize < size.height + CULLING_MARGIN
  );
}

function traceFeature(context: CanvasRenderingContext2D, feature: Feature, viewport: Viewport) {
  context.beginPath();
  for (const line of feature.lines) {
    line.forEach((point, index) => {
      const x = (point.x - viewport.origin.x) * viewport.worldSize;
      const y = (point.y - viewport.origin.y) * viewport.worldSize;
      if (index === 0) context.moveTo(x, y);
      else context.lineTo(x, y);
    });
  }
}

export function drawBaseMap(
  canvas: HTMLCanvasElement,
  baseMapData: BaseMapData,
  viewport: Viewport,
  size: MapSize,
  mapColors: MapColors,
) {
  const context = canvas.getContext('2d');
  if (!context) return;
  // Setting the size also clears the canvas and resets the context.
  canvas.width = size.width * devicePixelRatio;
  canvas.height = size.height * devicePixelRatio;
  context.scale(devicePixelRatio, devicePixelRatio);
  context.lineCap = 'round';
  context.lineJoin = 'round';

  const zoom = Math.log2(viewport.worldSize / getWorldSize(0));
  const colors = { ...mapColors, building: BUILDING_COLOR };
  for (const { name, color, lineWidth, minZoom } of LAYER_STYLES) {
    if (zoom < minZoom) continue;
    context.fillStyle = colors[color];
    context.strokeStyle = colors[color];
    context.lineWidth = (lineWidth ?? 1) * 1.5 ** (zoom - REFERENCE_ZOOM);
    for (const feature of getFeatures(baseMapData, name)) {
      if (!isVisible(feature, viewport, size)) continue;
      traceFeature(context, feature, viewport);
      if (lineWidth) context.stroke();
      else context.fill('evenodd');
    }
  }
}
