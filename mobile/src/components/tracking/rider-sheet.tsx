import type { Ride } from '@liftgate/domain/documents/ride';
import type { TripPhase } from '@liftgate/domain/tracking';
import { useTranslation } from 'react-i18next';

import { useRideTimeFormatter } from '../../hooks/rides/use-ride-time-formatter';
import { useOtherParty } from '../../hooks/tracking/use-other-party';
import { getPassengerWording } from '../../utils/passenger-wording';
import { CancelRideButton } from '../rides/cancel-ride-button';
import { ContactButtons } from '../rides/contact-buttons';
import { MemberRow } from '../rides/member-row';
import { RideProgress } from '../rides/ride-progress';
import { VehicleLine } from '../rides/vehicle-line';
import { RiderBoarding } from '../safety/rider-boarding';
import { Card } from '../shared/card';
import { Notice } from '../shared/notice';
import { RiderEstimate } from './trip-estimate';
import { TripHeadline } from './trip-headline';

export function RiderSheet({ ride, phase }: { ride: Ride; phase: TripPhase }) {
  const { t } = useTranslation('tracking');
  const formatRideTime = useRideTimeFormatter();
  const { name } = useOtherParty(ride);
  const { driverId, vehicle } = ride;

  return (
    <>
      {phase === 'scheduled' ? (
        <TripHeadline
          title={formatRideTime(ride.scheduledAt)}
          subtitle={t('rider.scheduled', { name })}
        />
      ) : (
        <RiderEstimate ride={ride} name={name} />
      )}
      <RideProgress status={ride.status} />
      {driverId && vehicle && (
        <Card>
          <MemberRow userId={driverId} />
          <VehicleLine vehicle={vehicle} />
        </Card>
      )}
      <RiderBoarding ride={ride} />
      {phase === 'atPickup' && vehicle && (
        <Notice
          tone="primary"
          icon="shield-checkmark-outline"
          message={t('rider.checkPlate', { ...getPassengerWording(ride), plate: vehicle.plate })}
        />
      )}
      <ContactButtons ride={ride} />
      <CancelRideButton ride={ride} />
    </>
  );
}
