import { fonts } from '@liftgate/mobile/src/constants/theme';
import { useTheme } from '@liftgate/mobile/src/hooks/use-theme';
import {
  getWorldSize,
  projectCoordinates,
  unprojectPoint,
} from '@liftgate/mobile/src/services/map/map-projection';
import type { MapCamera, MapViewProps } from '@liftgate/mobile/src/services/map/map-service';
import { type PointerEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BaseMapCanvas } from './base-map-canvas';
import { ViewportContext } from './viewport';

const MIN_ZOOM = 8;
const MAX_ZOOM = 19;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 250;

/** Drag to pan; use the wheel or a double click to zoom. */
export function PreviewMapView({ camera, padding, onPanEnd, children }: MapViewProps) {
  const { colors } = useTheme();
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const [gesture, setGesture] = useState<{ from: MapCamera; to: MapCamera } | null>(null);
  const dragRef = useRef<{ x: number; y: number; camera: MapCamera } | null>(null);
  const shownCamera = gesture?.from === camera ? gesture.to : camera;

  const viewport = useMemo(() => {
    if (!size) return null;
    const worldSize = getWorldSize(shownCamera.zoom);
    const center = projectCoordinates(shownCamera.center);
    const origin = {
      x: center.x - (size.width + padding.left - padding.right) / 2 / worldSize,
      y: center.y - (size.height + padding.top - padding.bottom) / 2 / worldSize,
    };
    return { origin, worldSize };
  }, [shownCamera, size, padding]);

  function startDrag(event: PointerEvent) {
    event.currentTarget.setPointerCapture(event.pointerId);
    dragRef.current = { x: event.clientX, y: event.clientY, camera: shownCamera };
  }

  function moveDrag(event: PointerEvent): MapCamera | null {
    const drag = dragRef.current;
    if (!drag || (drag.x === event.clientX && drag.y === event.clientY)) return null;
    const worldSize = getWorldSize(drag.camera.zoom);
    const start = projectCoordinates(drag.camera.center);
    const center = unprojectPoint({
      x: start.x - (event.clientX - drag.x) / worldSize,
      y: start.y - (event.clientY - drag.y) / worldSize,
    });
    const movedCamera = { center, zoom: drag.camera.zoom };
    setGesture({ from: camera, to: movedCamera });
    return movedCamera;
  }

  function endDrag(event: PointerEvent) {
    const movedCamera = moveDrag(event);
    dragRef.current = null;
    if (movedCamera) onPanEnd(movedCamera.center);
  }

  function changeZoom(change: number) {
    const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, shownCamera.zoom + change));
    setGesture({ from: camera, to: { center: shownCamera.center, zoom } });
    onPanEnd(shownCamera.center);
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <div
        style={{
          position: 'absolute',
          inset: 0,
          cursor: 'grab',
          touchAction: 'none',
          userSelect: 'none',
        }}
        onPointerDown={startDrag}
        onPointerMove={moveDrag}
        onPointerUp={endDrag}
        onLostPointerCapture={() => (dragRef.current = null)}
        onWheel={(event) => changeZoom(-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL)}
        onDoubleClick={() => changeZoom(1)}
      >
        {viewport && (
          <ViewportContext value={viewport}>
            <BaseMapCanvas />

            {children}
          </ViewportContext>
        )}
        <span
          style={{
            position: 'absolute',
            left: padding.left + 12,
            bottom: padding.bottom + 4,
            font: `9px ${fonts.regular}`,
            color: colors.textSecondary,
          }}
        >
          © OpenStreetMap contributors
        </span>
      </div>
    </View>
  );
}
