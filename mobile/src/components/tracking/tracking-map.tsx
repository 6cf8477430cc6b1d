import type { Ride } from '@liftgate/domain/documents/ride';
import type { Coordinates } from '@liftgate/domain/geography';
import { UNDER_WAY_STATUSES } from '@liftgate/domain/ride-status';
import { decodePolyline } from '@liftgate/domain/route-progress';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useMapPadding } from '../../hooks/use-screen-padding';
import type { MapPolylineHandle } from '../../services/map/map-service';
import { MapCanvas, type MapCanvasHandle } from '../map/map-canvas';
import { PlaceMarker } from '../map/place-marker';
import { RouteLine } from '../map/route-line';
import { IconButton } from '../shared/icon-button';
import { type CarFocus, LiveCar } from './live-car';

export function TrackingMap({ ride }: { ride: Ride }) {
  const { t } = useTranslation('tracking');
  const padding = useMapPadding();
  const mapRef = useRef<MapCanvasHandle>(null);
  const remainingRouteRef = useRef<MapPolylineHandle>(null);
  const [carFocus, setCarFocus] = useState<CarFocus | null>(null);
  const [pannedFocus, setPannedFocus] = useState<Coordinates[] | null>(null);
  const routePoints = useMemo(() => decodePolyline(ride.polyline), [ride.polyline]);

  const isUnderWay = UNDER_WAY_STATUSES.includes(ride.status);
  const isHeadingToPickup = ride.status === 'driverArriving';
  const stopFocus = useMemo(
    () => (isHeadingToPickup ? [ride.pickup] : [ride.pickup, ride.destination, ...routePoints]),
    [isHeadingToPickup, ride.pickup, ride.destination, routePoints],
  );
  const isFollowingCar = isUnderWay && carFocus !== null;
  const focus = isFollowingCar ? carFocus.points : stopFocus;

  function recenterMap() {
    setPannedFocus(null);
    mapRef.current?.recenter();
  }

  return (
    <>
      <MapCanvas
        ref={mapRef}
        focus={focus}
        padding={padding}
        onCenterChange={() => setPannedFocus(focus)}
      >
        {!isHeadingToPickup && !isFollowingCar && <RouteLine points={routePoints} />}
        {isFollowingCar && carFocus.routePoints.length > 0 && (
          <RouteLine ref={remainingRouteRef} points={carFocus.routePoints} />
        )}
        {ride.status !== 'inProgress' && <PlaceMarker kind="pickup" position={ride.pickup} />}
        {!isHeadingToPickup && <PlaceMarker kind="destination" position={ride.destination} />}
        {isUnderWay && (
          <LiveCar
            ride={ride}
            onFocusChange={setCarFocus}
            onMoveEnd={(points) => remainingRouteRef.current?.setPoints(points)}
          />
        )}
      </MapCanvas>
      {pannedFocus === focus && (
        <View style={styles.recenterButton}>
          <IconButton
            icon="locate-outline"
            variant="floating"
            label={t('recenter')}
            onPress={recenterMap}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  recenterButton: { position: 'absolute', right: spacing.screen, bottom: radii.sheet + spacing.md },
});
