import type { Coordinates } from '@liftgate/domain/geography';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Circle,
  type Details,
  type LatLng,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../hooks/use-theme';
import { createGoogleMapStyle } from './google-map-style';
import type {
  MapCamera,
  MapCircleProps,
  MapMarkerProps,
  MapPolylineProps,
  MapService,
  MapViewProps,
} from './map-service';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Long enough for a marker's icon font to be drawn. */
const MARKER_DRAW_DURATION_MS = 1000;

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toNativeCamera({ center, zoom }: MapCamera) {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

function NativeMapView({ camera, padding, onPanEnd, children }: MapViewProps) {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(() => toNativeCamera(camera));
  const [isReady, setIsReady] = useState(false);
  const mapStyle = useMemo(() => createGoogleMapStyle(theme), [theme]);

  useEffect(() => {
    if (!isReady) return;
    if (isMotionReduced) mapRef.current?.setCamera(toNativeCamera(camera));
    else mapRef.current?.animateCamera(toNativeCamera(camera));
  }, [camera, isReady, isMotionReduced]);

  // The camera's target is the middle of the padded area on both platforms; the region's is not.
  async function reportPan({ isGesture }: Details) {
    if (!isGesture || !mapRef.current) return;
    const { center } = await mapRef.current.getCamera();
    onPanEnd({ lat: center.latitude, lng: center.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle}
      initialCamera={initialCamera}
      // Android has no map to pad until it is ready.
      mapPadding={isReady ? padding : undefined}
      paddingAdjustmentBehavior="never"
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(_region, details) => void reportPan(details)}
    >
      {children}
    </MapView>
  );
}

function NativeMarker({ position, label, rotation, zIndex, children }: MapMarkerProps) {
  // While this is set, the map redraws the marker's bitmap on every frame.
  const [tracksViewChanges, setTracksViewChanges] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), MARKER_DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(position)}
      anchor={CENTER_ANCHOR}
      rotation={rotation}
      zIndex={zIndex}
      tracksViewChanges={tracksViewChanges}
      accessibilityLabel={label ?? undefined}
    >
      {children}
    </Marker>
  );
}

function NativePolyline({ points, color, width, zIndex }: MapPolylineProps) {
  return (
    <Polyline
      coordinates={points.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      zIndex={zIndex}
    />
  );
}

function NativeCircle({ center, radiusKm, strokeColor, fillColor }: MapCircleProps) {
  return (
    <Circle
      center={toLatLng(center)}
      radius={radiusKm * 1000}
      strokeColor={strokeColor}
      strokeWidth={2}
      fillColor={fillColor}
    />
  );
}

export const nativeMapService: MapService = {
  MapView: NativeMapView,
  Marker: NativeMarker,
  Polyline: NativePolyline,
  Circle: NativeCircle,
};
