import { projectDistance } from '@liftgate/mobile/src/services/map/map-projection';
import {
  MARKER_ANIMATION_DURATION_MS,
  type MapCircleProps,
  type MapMarkerProps,
  type MapPolylineProps,
  type MapService,
} from '@liftgate/mobile/src/services/map/map-service';
import { type CSSProperties, use, useImperativeHandle, useLayoutEffect, useRef } from 'react';

import { PreviewMapView } from './preview-map-view';
import { toScreenPoint, ViewportContext } from './viewport';

const OVERLAY_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };
/** The curve is the phone's quadratic ease-out. */
const MARKER_TRANSITION = `transform ${MARKER_ANIMATION_DURATION_MS}ms cubic-bezier(0.33, 0.67, 0.67, 1)`;

interface PreviewMarkerProps extends MapMarkerProps {
  transition?: string;
}

/** `data-position` lets an end-to-end test read a marker's `position`, whatever the camera does. */
function PreviewMarker({
  position,
  label,
  rotation = 0,
  zIndex,
  transition,
  children,
}: PreviewMarkerProps) {
  const { x, y } = toScreenPoint(position, use(ViewportContext));
  return (
    <div
      {...(label === null ? { 'aria-hidden': true } : { role: 'img', 'aria-label': label })}
      data-position={`${position.lat.toFixed(5)},${position.lng.toFixed(5)}`}
      style={{
        position: 'absolute',
        display: 'flex',
        zIndex,
        transition,
        transform: `translate(${x}px, ${y}px) translate(-50%, -50%) rotate(${rotation}deg)`,
      }}
    >
      {children}
    </div>
  );
}

/** The key replaces the element when the camera moves, so that the marker moves with the map. */
function PreviewAnimatedMarker(props: MapMarkerProps) {
  const { origin, worldSize } = use(ViewportContext);
  const key = `${origin.x},${origin.y},${worldSize}`;
  return <PreviewMarker key={key} {...props} transition={MARKER_TRANSITION} />;
}

function PreviewPolyline({ points, color, width, ref }: MapPolylineProps) {
  const viewport = use(ViewportContext);
  const elementRef = useRef<SVGPolylineElement>(null);
  const shownPointsRef = useRef(points);

  function drawLine() {
    const screenPoints = shownPointsRef.current.map((point) => toScreenPoint(point, viewport));
    elementRef.current?.setAttribute(
      'points',
      screenPoints.map(({ x, y }) => `${x},${y}`).join(' '),
    );
  }

  useLayoutEffect(() => {
    shownPointsRef.current = points;
  }, [points]);
  useLayoutEffect(drawLine);
  useImperativeHandle(ref, () => ({
    setPoints(newPoints) {
      shownPointsRef.current = newPoints;
      drawLine();
    },
  }));

  return (
    <svg aria-hidden style={OVERLAY_STYLE}>
      <polyline
        ref={elementRef}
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
  AnimatedMarker: PreviewAnimatedMarker,
  Polyline: PreviewPolyline,
  Circle: PreviewCircle,
};
