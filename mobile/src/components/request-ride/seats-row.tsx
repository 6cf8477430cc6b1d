import { MAX_RIDE_SEATS, MIN_RIDE_SEATS } from '@liftgate/domain/ride-rules';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../shared/list-row';
import { Stepper } from '../shared/stepper';

interface SeatsRowProps {
  value: number;
  onChange: (seats: number) => void;
  isForSomeoneElse?: boolean;
}

export function SeatsRow({ isForSomeoneElse = false, ...props }: SeatsRowProps) {
  const { t } = useTranslation(['rides', 'safety']);
  return (
    <ListRow
      icon="people-outline"
      title={t('request.seats')}
      subtitle={isForSomeoneElse ? t('safety:passenger.seatsHint') : t('request.seatsHint')}
      trailing={
        <Stepper
          label={t('request.seatsQuantity')}
          min={MIN_RIDE_SEATS}
          max={MAX_RIDE_SEATS}
          {...props}
        />
      }
    />
  );
}
