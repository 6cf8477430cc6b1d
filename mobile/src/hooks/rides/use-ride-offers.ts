import type { Offer, Ride } from '@liftgate/domain/documents/ride';
import { useMutation } from '@tanstack/react-query';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';
import { useLiveQuery } from '../data/use-live-query';

const MAX_SHOWN_OFFERS = 30;

/** The pending offers on the rider's own ride, oldest first, and their acceptance. */
export function useRideOffers(ride: Ride) {
  const api = useApi();
  const { showError } = useOverlays();
  const offers = useLiveQuery({
    collection: 'offers',
    where: [
      ['communityId', '==', ride.communityId],
      ['riderId', '==', ride.riderId],
      ['rideId', '==', ride.id],
      ['status', '==', 'pending'],
    ],
    orderBy: [['createdAt', 'asc']],
    limit: MAX_SHOWN_OFFERS,
  });
  const acceptance = useMutation(api.offers.acceptOffer.mutationOptions({ onError: showError }));

  return {
    offers,
    acceptingDriverId: acceptance.isPending ? acceptance.variables.driverId : null,
    acceptOffer: ({ rideId, driverId }: Offer) => acceptance.mutate({ rideId, driverId }),
  };
}
