import type { Ride } from '@liftgate/domain/documents/ride';
import { canTransition } from '@liftgate/domain/ride-status';
import { useTranslation } from 'react-i18next';

import { useUserId } from '../../contexts/session-context';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button } from '../shared/button';
import { Notice } from '../shared/notice';
import { PaymentStatus } from '../wallet/payment-status';
import { RideOffers } from './ride-offers';
import { RideOverview } from './ride-overview';
import { RideParty } from './ride-party';

/** The content of Ride detail's sheet, for either party and every status. */
export function RideDetails({ ride }: { ride: Ride }) {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  const isDriver = useUserId() === ride.driverId;
  const isOpen = ride.status === 'open';
  const canCancel = canTransition(ride.status, 'cancelled');

  return (
    <>
      <RideOverview ride={ride} isDriver={isDriver} />
      <PaymentStatus ride={ride} />
      {isOpen ? <RideOffers ride={ride} /> : <RideParty ride={ride} isDriver={isDriver} />}
      {ride.note !== '' && (
        <Notice
          tone="info"
          icon="reader-outline"
          title={isDriver ? t('note.fromRider') : t('note.title')}
          message={ride.note}
        />
      )}
      {canCancel && (
        <Button
          label={isOpen ? t('detail.cancelRequest') : t('detail.cancelRide')}
          variant="destructiveText"
          size="small"
          onPress={() => navigation.navigate('CancelRide', { rideId: ride.id })}
        />
      )}
    </>
  );
}
