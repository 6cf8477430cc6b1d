import { View } from 'react-native';

import type { MapService } from '../src/services/map/map-service';

/**
 * Each primitive is a view that carries its props. Find a marker by its label, and pan with
 * `fireEvent(screen.getByTestId('map-view'), 'panEnd', center)`.
 */
export const testMapService: MapService = {
  MapView: (props) => <View testID="map-view" {...props} />,
  Marker: ({ label, ...props }) => <View accessibilityLabel={label ?? undefined} {...props} />,
  Polyline: (props) => <View testID="map-polyline" {...props} />,
  Circle: (props) => <View testID="map-circle" {...props} />,
};
