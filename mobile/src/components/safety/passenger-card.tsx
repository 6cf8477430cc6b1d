import type { Passenger } from '@liftgate/domain/passenger';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../shared/list-row';

interface PassengerCardProps {
  passenger: Passenger | null;
  /** Shows the driver's instruction to collect the passenger. */
  isAwaitingPickup?: boolean;
}

export function PassengerCard({ passenger, isAwaitingPickup = false }: PassengerCardProps) {
  const { t } = useTranslation('safety');
  if (!passenger) return null;
  const { name, isChild, needsChildSeat } = passenger;
  const role = isChild ? t('passenger.child') : t('passenger.label');
  return (
    <ListGroup>
      <ListRow
        icon={isChild ? 'happy-outline' : 'person-outline'}
        tone="info"
        title={isAwaitingPickup ? t('passenger.collect', { passenger: name }) : name}
        subtitle={needsChildSeat ? t('passenger.childSeat') : role}
      />
    </ListGroup>
  );
}
