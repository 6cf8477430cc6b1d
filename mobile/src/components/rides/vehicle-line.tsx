import type { Ride } from '@liftgate/domain/documents/ride';

import { formatVehicle } from '../../utils/format-vehicle';
import { DetailLine } from '../shared/detail-line';
import { Row } from '../shared/stack';
import { LicencePlate } from './licence-plate';

/** What a rider looks for at the kerb. */
export function VehicleLine({ vehicle }: { vehicle: NonNullable<Ride['vehicle']> }) {
  return (
    <Row gap="sm" justify="space-between" wrap>
      <DetailLine icon="car-outline" text={formatVehicle(vehicle)} />
      <LicencePlate plate={vehicle.plate} />
    </Row>
  );
}
