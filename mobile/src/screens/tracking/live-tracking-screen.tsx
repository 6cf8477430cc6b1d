import type { Ride } from '@liftgate/domain/documents/ride';
import { getTripPhase } from '@liftgate/domain/tracking';

import { MissingRide } from '../../components/rides/missing-ride';
import { RouteMap } from '../../components/rides/route-map';
import { SafetyButton } from '../../components/safety/safety-button';
import { GoBackButton } from '../../components/shared/go-back-button';
import { MapScreen } from '../../components/shared/map-screen';
import { QueryState } from '../../components/shared/query-state';
import { Row } from '../../components/shared/stack';
import { DirectionsButton } from '../../components/tracking/directions-button';
import { DriverControls } from '../../components/tracking/driver-controls';
import { DriverSheet } from '../../components/tracking/driver-sheet';
import { EndedSheet } from '../../components/tracking/ended-sheet';
import { RiderSheet } from '../../components/tracking/rider-sheet';
import { TrackingMap } from '../../components/tracking/tracking-map';
import { TrackingSkeleton } from '../../components/tracking/tracking-skeleton';
import { useUserId } from '../../contexts/session-context';
import { useRide } from '../../hooks/rides/use-ride';
import { useRideStatus } from '../../hooks/rides/use-ride-status';
import { useScreenReaderMessage } from '../../hooks/use-screen-reader-message';
import type { ScreenProps } from '../../navigation/types';

const closeButton = <GoBackButton icon="chevron-down" variant="floating" />;

export function LiveTrackingScreen({ route }: ScreenProps<'LiveTracking'>) {
  const rideQuery = useRide(route.params.rideId);
  if (rideQuery.data) return <RideTracking ride={rideQuery.data} />;

  return (
    <MapScreen map={<RouteMap />} topLeft={closeButton}>
      <QueryState
        query={rideQuery}
        isCompact
        skeleton={<TrackingSkeleton />}
        empty={<MissingRide />}
      />
    </MapScreen>
  );
}

function RideTracking({ ride }: { ride: Ride }) {
  const userId = useUserId();
  useScreenReaderMessage(useRideStatus(ride).label);

  const phase = getTripPhase(ride);
  const frame = { map: <TrackingMap key={ride.id} ride={ride} />, topLeft: closeButton };

  if (phase === null) {
    return (
      <MapScreen {...frame}>
        <EndedSheet ride={ride} />
      </MapScreen>
    );
  }
  if (ride.driverId === userId) {
    return (
      <MapScreen
        {...frame}
        topRight={
          <Row gap="sm">
            {phase !== 'scheduled' && <DirectionsButton ride={ride} />}
            <SafetyButton ride={ride} />
          </Row>
        }
        footer={<DriverControls ride={ride} phase={phase} />}
      >
        <DriverSheet ride={ride} phase={phase} />
      </MapScreen>
    );
  }
  return (
    <MapScreen {...frame} topRight={<SafetyButton ride={ride} />}>
      <RiderSheet ride={ride} phase={phase} />
    </MapScreen>
  );
}
