import { projectDistance } from '@liftgate/mobile/src/services/map/map-projection';
import type {
  MapCircleProps,
  MapMarkerProps,
  MapPolylineProps,
  MapService,
} from '@liftgate/mobile/src/services/map/map-service';
import { type CSSProperties, use } from 'react';

import { PreviewMapView } from './preview-map-view';
import { toScreenPoint, ViewportContext } from './viewport';

const OVERLAY_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

/** `data-position` lets an end-to-end test read where a marker is, whatever the camera does. */
function PreviewMarker({ position, label, rotation = 0, zIndex, children }: MapMarkerProps) {
  const { x, y } = toScreenPoint(position, use(ViewportContext));
  return (
    <div
      {...(label === null ? { 'aria-hidden': true } : { role: 'img', 'aria-label': label })}
      data-position={`${position.lat.toFixed(5)},${position.lng.toFixed(5)}`}
      style={{
        position: 'absolute',
        display: 'flex',
        zIndex,
        transform: `translate(${x}px, ${y}px) translate(-50%, -50%) rotate(${rotation}deg)`,
      }}
    >
      {children}
    </div>
  );
}

function PreviewPolyline({ points, color, width }: MapPolylineProps) {
  const viewport = use(ViewportContext);
  const screenPoints = points.map((point) => toScreenPoint(point, viewport));
  return (
    <svg aria-hidden style={OVERLAY_STYLE}>
      <polyline
        points={screenPoints.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}

function PreviewCircle({ center, radiusKm, strokeColor, fillColor }: MapCircleProps) {
  const viewport = use(ViewportContext);
  const { x, y } = toScreenPoint(center, viewport);
  const radius = projectDistance(radiusKm, center.lat) * viewport.worldSize;
  return (
    <svg aria-hidden style={OVERLAY_STYLE}>
      <circle cx={x} cy={y} r={radius} fill={fillColor} stroke={strokeColor} strokeWidth={2} />
    </svg>
  );
}

/** Replaces Google Maps in the browser, drawing the sample region from OpenStreetMap. */
export const previewMapService: MapService = {
  MapView: PreviewMapView,
  Marker: PreviewMarker,
  Polyline: PreviewPolyline,
  Circle: PreviewCircle,
};
