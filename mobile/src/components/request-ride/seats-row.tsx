import { MAX_RIDE_SEATS, MIN_RIDE_SEATS } from '@liftgate/domain/ride-rules';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../shared/list-row';
import { Stepper } from '../shared/stepper';

export function SeatsRow(props: { value: number; onChange: (seats: number) => void }) {
  const { t } = useTranslation('rides');
  return (
    <ListRow
      icon="people-outline"
      title={t('request.seats')}
      subtitle={t('request.seatsHint')}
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
