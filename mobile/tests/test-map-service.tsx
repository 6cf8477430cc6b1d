import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type { MapService } from '../src/services/map/map-service';

function TestMarker({ label, ...props }) {
  return <View accessibilityLabel={label ?? undefined} {...props} />;
}

function TestPolyline({ ref, points, ...props }) {
  const [replacement, setReplacement] = useState(null);
  useImperativeHandle(ref, () => ({ setPoints: (to) => setReplacement({ from: points, to }) }));
  const shownPoints = replacement?.from === points ? replacement.to : points;
  return <View testID="map-polyline" points={shownPoints} {...props} />;
}

/**
 * Each primitive is a view that carries its props. Find a marker by its label, and pan with
 * `fireEvent(screen.getByTestId('map-view'), 'panEnd', center)`.
 */
export const testMapService: MapService = {
  MapView: (props) => <View testID="map-view" {...props} />,
  Marker: TestMarker,
  AnimatedMarker: TestMarker,
  Polyline: TestPolyline,
  Circle: (props) => <View testID="map-circle" {...props} />,
};
