import type { Offer, Ride } from '@liftgate/domain/documents/ride';
import { REQUEST_EXPIRY_MS } from '@liftgate/domain/ride-rules';
import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import { useRideOffers } from '../../hooks/rides/use-ride-offers';
import { usePendingRegularOffers } from '../../hooks/series/use-series-offers';
import { useMemberName } from '../../hooks/use-member-name';
import { joinDetails } from '../../utils/format-text';
import { formatTime } from '../../utils/format-time';
import { formatVehicle } from '../../utils/format-vehicle';
import { LicenceBadge } from '../licences/licence-badge';
import { RegularDriverCard } from '../series/regular-drivers';
import { Button } from '../shared/button';
import { Card } from '../shared/card';
import { DetailLine } from '../shared/detail-line';
import { EmptyState } from '../shared/empty-state';
import { QueryState } from '../shared/query-state';
import { SectionHeading } from '../shared/section-heading';
import { RowSkeletons } from '../shared/skeleton';
import { MemberRow } from './member-row';

export function RideOffers({ ride }: { ride: Ride }) {
  const { t } = useTranslation('rides');
  const { timeZone } = useCommunity();
  const { offers, acceptingDriverId, acceptOffer } = useRideOffers(ride);
  const regularOffers = usePendingRegularOffers(ride);
  const expiryTime = formatTime(ride.scheduledAt + REQUEST_EXPIRY_MS, timeZone);
  const emptyState = (
    <EmptyState
      isCompact
      icon="megaphone-outline"
      title={t('offers.emptyTitle')}
      message={t('offers.emptyMessage', { time: expiryTime })}
    />
  );

  return (
    <QueryState
      query={offers}
      isCompact
      skeleton={<RowSkeletons count={2} />}
      empty={regularOffers.length === 0 ? emptyState : undefined}
    >
      {(pendingOffers) => (
        <>
          <SectionHeading title={t('offers.title')} />
          {regularOffers.map((offer) => (
            <RegularDriverCard key={offer.id} offer={offer} />
          ))}
          {pendingOffers.map((offer) => (
            <OfferCard
              key={offer.id}
              offer={offer}
              acceptingDriverId={acceptingDriverId}
              onAccept={() => acceptOffer(offer)}
            />
          ))}
        </>
      )}
    </QueryState>
  );
}

interface OfferCardProps {
  offer: Offer;
  acceptingDriverId: string | null;
  onAccept: () => void;
}

function OfferCard({ offer, acceptingDriverId, onAccept }: OfferCardProps) {
  const { t } = useTranslation('rides');
  const name = useMemberName(offer.driverId);
  const isAccepting = acceptingDriverId === offer.driverId;
  const hasDrivenRider = offer.sharedRideCount > 0;

  return (
    <Card isHighlighted={hasDrivenRider}>
      <MemberRow
        userId={offer.driverId}
        trailing={
          <Button
            label={t('offers.accept')}
            accessibilityLabel={t('offers.acceptLabel', { name })}
            size="small"
            requiresNetwork
            isLoading={isAccepting}
            isDisabled={acceptingDriverId !== null && !isAccepting}
            onPress={onAccept}
          />
        }
      >
        <DetailLine
          icon="car-outline"
          text={joinDetails(
            formatVehicle(offer.vehicle),
            hasDrivenRider && t('offers.sharedRides', { count: offer.sharedRideCount }),
          )}
        />
        <LicenceBadge offer={offer} />
      </MemberRow>
    </Card>
  );
}
