import type { Coordinates } from '@liftgate/domain/geography';
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Circle,
  type Details,
  type LatLng,
  type MapPolyline,
  Polyline,
  PROVIDER_GOOGLE,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../hooks/use-theme';
import { createGoogleMapStyle } from './google-map-style';
import type {
  MapCamera,
  MapCircleProps,
  MapPolylineProps,
  MapService,
  MapViewProps,
} from './map-service';
import { NativeAnimatedMarker, NativeMarker } from './native-markers';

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

function NativePolyline({ points, color, width, zIndex, ref }: MapPolylineProps) {
  const polylineRef = useRef<MapPolyline>(null);

  useImperativeHandle(ref, () => ({
    setPoints: (newPoints) =>
      polylineRef.current?.setNativeProps({ coordinates: newPoints.map(toLatLng) }),
  }));

  return (
    <Polyline
      ref={polylineRef}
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
  AnimatedMarker: NativeAnimatedMarker,
  Polyline: NativePolyline,
  Circle: NativeCircle,
};
