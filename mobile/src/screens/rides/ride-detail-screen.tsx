import { MissingRide } from '../../components/rides/missing-ride';
import { RideDetails } from '../../components/rides/ride-details';
import { RouteMap } from '../../components/rides/route-map';
import { Button } from '../../components/shared/button';
import { MapScreen } from '../../components/shared/map-screen';
import { QueryState } from '../../components/shared/query-state';
import { CardSkeletons } from '../../components/shared/skeleton';
import { useMainRideAction } from '../../hooks/rides/use-main-ride-action';
import { useRide } from '../../hooks/rides/use-ride';
import type { ScreenProps } from '../../navigation/types';

export function RideDetailScreen({ route }: ScreenProps<'RideDetail'>) {
  const query = useRide(route.params.rideId);
  const ride = query.data ?? null;
  const mainAction = useMainRideAction(ride);

  return (
    <MapScreen
      map={
        <RouteMap pickup={ride?.pickup} destination={ride?.destination} polyline={ride?.polyline} />
      }
      footer={mainAction && <Button {...mainAction} />}
    >
      <QueryState query={query} skeleton={<CardSkeletons />} empty={<MissingRide />}>
        {(loadedRide) => <RideDetails ride={loadedRide} />}
      </QueryState>
    </MapScreen>
  );
}
