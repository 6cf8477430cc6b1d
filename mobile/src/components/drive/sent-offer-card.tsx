import type { Offer } from '@liftgate/domain/documents/ride';

import { useRide } from '../../hooks/rides/use-ride';
import { RideSummaryCard } from '../rides/ride-summary-card';
import { QueryState } from '../shared/query-state';
import { CardSkeletons } from '../shared/skeleton';
import { RequestCard } from './request-card';

/** An accepted offer shows its ride, which may have been completed or cancelled since. */
export function SentOfferCard({ offer }: { offer: Offer }) {
  const ride = useRide(offer.status === 'accepted' ? offer.rideId : null);
  if (offer.status !== 'accepted')
    return <RequestCard request={offer.request} offerStatus={offer.status} />;
  return (
    <QueryState query={ride} isCompact skeleton={<CardSkeletons count={1} />}>
      {(acceptedRide) => <RideSummaryCard ride={acceptedRide} />}
    </QueryState>
  );
}
