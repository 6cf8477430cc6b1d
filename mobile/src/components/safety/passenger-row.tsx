import type { Passenger } from '@liftgate/domain/passenger';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../utils/format-text';
import { ListRow } from '../shared/list-row';

interface PassengerRowProps {
  passenger: Passenger;
  /** Tells the driver to collect the passenger. */
  isAwaitingPickup?: boolean;
}

export function PassengerRow({ passenger, isAwaitingPickup = false }: PassengerRowProps) {
  const { t } = useTranslation('safety');
  const { name, isChild, needsChildSeat } = passenger;
  return (
    <ListRow
      icon={isChild ? 'happy-outline' : 'person-outline'}
      tone="info"
      title={isAwaitingPickup ? t('passenger.collect', { passenger: name }) : name}
      subtitle={joinDetails(
        isChild ? t('passenger.child') : t('passenger.label'),
        needsChildSeat && t('passenger.childSeat'),
      )}
    />
  );
}
