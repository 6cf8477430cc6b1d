import type { Coordinates } from '@liftgate/domain/geography';
import { decodePolyline } from '@liftgate/domain/route-progress';
import { useMemo } from 'react';

import { useCommunity } from '../../contexts/session-context';
import { useMapPadding } from '../../hooks/use-screen-padding';
import { MapCanvas } from '../map/map-canvas';
import { PlaceMarker } from '../map/place-marker';
import { RouteLine } from '../map/route-line';

interface RouteMapProps {
  pickup?: Coordinates | null;
  destination?: Coordinates | null;
  polyline?: string;
}

/** Shows whichever parts of a trip are known, or the community's gate when none is. */
export function RouteMap({ pickup, destination, polyline = '' }: RouteMapProps) {
  const { gate } = useCommunity();
  const padding = useMapPadding();
  const routePoints = useMemo(() => decodePolyline(polyline), [polyline]);
  const points = [pickup, destination, ...routePoints].filter(
    (point) => point !== null && point !== undefined,
  );

  return (
    <MapCanvas focus={points.length > 0 ? points : [gate]} padding={padding}>
      {routePoints.length > 0 && <RouteLine points={routePoints} />}
      {pickup && <PlaceMarker kind="pickup" position={pickup} />}
      {destination && <PlaceMarker kind="destination" position={destination} />}
    </MapCanvas>
  );
}
