import type { Ride } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { useUserId } from '../../contexts/session-context';
import { ReportRideButton } from '../moderation/report-ride-button';
import { PassengerCard } from '../safety/passenger-card';
import { RiderBoarding } from '../safety/rider-boarding';
import { SeriesLink } from '../series/series-link';
import { Notice } from '../shared/notice';
import { PaymentStatus } from '../wallet/payment-status';
import { CancelRideButton } from './cancel-ride-button';
import { RideOffers } from './ride-offers';
import { RideOverview } from './ride-overview';
import { RideParty } from './ride-party';
import { RiderShortcuts } from './rider-shortcuts';

/** The content of Ride detail's sheet, for either party and every status. */
export function RideDetails({ ride }: { ride: Ride }) {
  const { t } = useTranslation('rides');
  const isDriver = useUserId() === ride.driverId;
  const isOpen = ride.status === 'open';

  return (
    <>
      <RideOverview ride={ride} isDriver={isDriver} />
      <PaymentStatus ride={ride} />
      {ride.seriesId && (
        <SeriesLink seriesId={ride.seriesId} recurrence={ride.recurrence} isDriver={isDriver} />
      )}
      <PassengerCard passenger={ride.passenger} />
      {!isDriver && <RiderBoarding ride={ride} />}
      {isOpen ? <RideOffers ride={ride} /> : <RideParty ride={ride} isDriver={isDriver} />}
      {ride.note !== '' && (
        <Notice
          tone="info"
          icon="reader-outline"
          title={isDriver ? t('note.fromRider') : t('note.title')}
          message={ride.note}
        />
      )}
      {!isDriver && <RiderShortcuts ride={ride} />}
      <CancelRideButton ride={ride} />
      <ReportRideButton ride={ride} />
    </>
  );
}
