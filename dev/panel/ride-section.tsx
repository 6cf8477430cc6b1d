import { ListGroup, ListRow } from '@liftgate/mobile/src/components/shared/list-row';
import { useServices } from '@liftgate/mobile/src/contexts/services-context';
import { useMutation } from '@tanstack/react-query';

import type { LocationSimulator } from '../fakes/app/location-simulator';
import { devClient } from './dev-api';
import { PanelSection } from './panel-section';

const DRIVING_SPEED_KMH = 300;

/** `locationSimulator` is absent on a real phone, which reports its real position. */
export function RideSection({ locationSimulator }: { locationSimulator?: LocationSimulator }) {
  const { auth } = useServices();
  const userAction = useMutation({
    async mutationFn(action: (userId: string) => Promise<void>) {
      const userId = await auth.getUserId();
      if (!userId) throw new Error('Sign in first.');
      await action(userId);
    },
  });

  function offerAsNeighbour(userId: string) {
    return devClient.offerAsNeighbour.mutate({ userId });
  }

  async function driveAlongRoute(userId: string) {
    const polyline = await devClient.getCurrentPolyline.query({ userId });
    locationSimulator?.followRoute(polyline, DRIVING_SPEED_KMH);
  }

  return (
    <PanelSection title="Ride" error={userAction.error}>
      <ListGroup>
        <ListRow
          icon="hand-left-outline"
          title="Have a neighbour offer"
          subtitle="Sam offers on your next request, and drives it once you accept."
          isDisabled={userAction.isPending}
          onPress={() => userAction.mutate(offerAsNeighbour)}
        />
        {locationSimulator && (
          <ListRow
            icon="navigate-outline"
            title="Drive along the route"
            subtitle="Moves this phone to the next stop of the trip you are driving."
            isDisabled={userAction.isPending}
            onPress={() => userAction.mutate(driveAlongRoute)}
          />
        )}
      </ListGroup>
    </PanelSection>
  );
}
