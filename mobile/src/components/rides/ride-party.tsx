import type { Ride } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { Card } from '../shared/card';
import { SectionHeading } from '../shared/section-heading';
import { ContactButtons } from './contact-buttons';
import { MemberRow } from './member-row';
import { VehicleLine } from './vehicle-line';

/** The other person on a matched ride. The rider also sees the car. */
export function RideParty({ ride, isDriver }: { ride: Ride; isDriver: boolean }) {
  const { t } = useTranslation('rides');
  if (ride.driverId === null) return null;
  const vehicle = isDriver ? null : ride.vehicle;

  return (
    <>
      <SectionHeading title={isDriver ? t('detail.yourRider') : t('detail.yourDriver')} />
      <Card>
        <MemberRow userId={isDriver ? ride.riderId : ride.driverId} />
        {vehicle && <VehicleLine vehicle={vehicle} />}
      </Card>
      <ContactButtons ride={ride} />
    </>
  );
}
