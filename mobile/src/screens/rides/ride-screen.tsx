import { MissingRide } from '../../components/rides/missing-ride';
import { RequestAgainButton } from '../../components/rides/request-again-button';
import { RideDetails } from '../../components/rides/ride-details';
import { RouteMap } from '../../components/rides/route-map';
import { Button } from '../../components/shared/button';
import { MapScreen } from '../../components/shared/map-screen';
import { QueryState } from '../../components/shared/query-state';
import { CardSkeletons } from '../../components/shared/skeleton';
import { useUserId } from '../../contexts/session-context';
import { useMainRideAction } from '../../hooks/rides/use-main-ride-action';
import { useRide } from '../../hooks/rides/use-ride';
import { useNow } from '../../hooks/use-now';
import type { ScreenProps } from '../../navigation/types';
import { canRequestAgain } from '../../utils/request-again';

export function RideScreen({ route }: ScreenProps<'RideDetail'>) {
  const query = useRide(route.params.rideId);
  const ride = query.data ?? null;
  const mainAction = useMainRideAction(ride);
  const userId = useUserId();
  const nowMs = useNow();

  const footer =
    ride && canRequestAgain(ride, userId, nowMs) ? (
      <RequestAgainButton key={ride.id} ride={ride} />
    ) : (
      mainAction && <Button {...mainAction} />
    );

  return (
    <MapScreen
      map={
        <RouteMap pickup={ride?.pickup} destination={ride?.destination} polyline={ride?.polyline} />
      }
      // Cancel is at the end of the sheet, and the outcome appears at its top.
      sheetKey={ride?.status === 'cancelled' ? 'cancelled' : 'current'}
      footer={footer}
    >
      <QueryState query={query} skeleton={<CardSkeletons />} empty={<MissingRide />}>
        {(loadedRide) => <RideDetails ride={loadedRide} />}
      </QueryState>
    </MapScreen>
  );
}
