import type { Ride } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { formatVehicle } from '../../utils/format-vehicle';
import { Card } from '../shared/card';
import { DetailLine } from '../shared/detail-line';
import { SectionHeading } from '../shared/section-heading';
import { ContactButtons } from './contact-buttons';
import { LicencePlate } from './licence-plate';
import { MemberRow } from './member-row';

/** The other person on a matched ride. The rider also sees the car. */
export function RideParty({ ride, isDriver }: { ride: Ride; isDriver: boolean }) {
  const { t } = useTranslation('rides');
  if (ride.driverId === null) return null;
  const vehicle = isDriver ? null : ride.vehicle;

  return (
    <>
      <SectionHeading title={isDriver ? t('detail.yourRider') : t('detail.yourDriver')} />
      <Card>
        <MemberRow
          userId={isDriver ? ride.riderId : ride.driverId}
          trailing={vehicle && <LicencePlate plate={vehicle.plate} />}
        />
        {vehicle && <DetailLine icon="car-outline" text={formatVehicle(vehicle)} />}
      </Card>
      <ContactButtons ride={ride} />
    </>
  );
}
