import type { Coordinates } from '@liftgate/domain/geography';
import { type ReactNode, type Ref, useImperativeHandle, useMemo, useState } from 'react';
import { Dimensions, View } from 'react-native';

import { useServices } from '../../contexts/services-context';
import { createThemedStyles, useTheme } from '../../hooks/use-theme';
import {
  fitCamera,
  getWorldBounds,
  type MapSize,
  projectCoordinates,
} from '../../services/map/map-projection';
import type { MapCamera, MapPadding } from '../../services/map/map-service';

export interface MapCanvasHandle {
  /** Shows `focus` again after the user has panned away. */
  recenter(): void;
}

interface MapCanvasProps {
  /** The points to keep in view, compared by value. One point is shown at street level. */
  focus: readonly Coordinates[];
  /** What the sheet and the floating buttons cover. */
  padding?: Partial<MapPadding>;
  /** The middle of the uncovered area, after the user pans or zooms. */
  onCenterChange?: (center: Coordinates) => void;
  ref?: Ref<MapCanvasHandle>;
  /** Markers, route lines and circles. */
  children?: ReactNode;
}

/** Fills its parent. It follows `focus`, and leaves a panned map alone until `focus` changes. */
export function MapCanvas({ focus, padding = {}, onCenterChange, ref, children }: MapCanvasProps) {
  const { MapView } = useServices().map;
  const { mapColors } = useTheme();
  const styles = useStyles();
  const [size, setSize] = useState<MapSize>(() => Dimensions.get('window'));
  const [pan, setPan] = useState<{ bounds: object; camera: MapCamera } | null>(null);
  const [recenterCount, setRecenterCount] = useState(0);

  const { top = 0, right = 0, bottom = 0, left = 0 } = padding;
  const fullPadding = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
  const edges = getWorldBounds(focus.map(projectCoordinates));
  // A new `bounds` object makes a new camera, which moves the map even when its values are equal.
  const bounds = useMemo(
    () => ({
      left: edges.left,
      top: edges.top,
      right: edges.right,
      bottom: edges.bottom,
      recenterCount,
    }),
    [edges.left, edges.top, edges.right, edges.bottom, recenterCount],
  );
  const fittedCamera = useMemo(
    () => fitCamera(bounds, size, fullPadding),
    [bounds, size, fullPadding],
  );
  const camera = pan?.bounds === bounds ? pan.camera : fittedCamera;

  useImperativeHandle(ref, () => ({ recenter: () => setRecenterCount((count) => count + 1) }), []);

  return (
    <View
      testID="map"
      style={[styles.canvas, { backgroundColor: mapColors.land }]}
      onLayout={({ nativeEvent: { layout } }) => {
        const isResized = layout.width !== size.width || layout.height !== size.height;
        if (isResized && layout.width > 0) setSize(layout);
      }}
    >
      {focus.length > 0 && (
        <MapView
          camera={camera}
          padding={fullPadding}
          onPanEnd={(center) => {
            setPan({ bounds, camera });
            onCenterChange?.(center);
          }}
        >
          {children}
        </MapView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(() => ({ canvas: { flex: 1, overflow: 'hidden' } }));
