import { useEffect, useState } from 'react';
import { Animated, Easing, useAnimatedValue } from 'react-native';
import { Marker, MarkerAnimated } from 'react-native-maps';

import { MARKER_ANIMATION_DURATION_MS, type MapMarkerProps } from './map-service';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Long enough for a marker's icon font to be drawn. */
const MARKER_DRAW_DURATION_MS = 1000;

function useAppearanceProps({ label, zIndex, children }: MapMarkerProps) {
  // While this is set, the map redraws the marker's bitmap on every frame.
  const [tracksViewChanges, setTracksViewChanges] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), MARKER_DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return {
    anchor: CENTER_ANCHOR,
    accessibilityLabel: label ?? undefined,
    zIndex,
    tracksViewChanges,
    children,
  };
}

function useEasedValue(toValue: number): Animated.Value {
  const value = useAnimatedValue(toValue);

  useEffect(() => {
    // The native driver animates only style props. A new animation stops the previous one.
    Animated.timing(value, {
      toValue,
      duration: MARKER_ANIMATION_DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: false,
    }).start();
  }, [value, toValue]);

  return value;
}

export function NativeMarker(props: MapMarkerProps) {
  const { position, rotation } = props;
  const coordinate = { latitude: position.lat, longitude: position.lng };
  return <Marker {...useAppearanceProps(props)} coordinate={coordinate} rotation={rotation} />;
}

/** Uses `MarkerAnimated` because Google Maps on iOS has no `animateMarkerToCoordinate`. */
export function NativeAnimatedMarker(props: MapMarkerProps) {
  const latitude = useEasedValue(props.position.lat);
  const longitude = useEasedValue(props.position.lng);
  const rotation = useEasedValue(props.rotation ?? 0);
  return (
    <MarkerAnimated
      {...useAppearanceProps(props)}
      coordinate={{ latitude, longitude }}
      rotation={rotation}
    />
  );
}
