import { useTranslation } from 'react-i18next';

import { useLicenceDescriber } from '../../components/licences/licence-notice';
import { Button } from '../../components/shared/button';
import { DetailLine } from '../../components/shared/detail-line';
import { EmptyState } from '../../components/shared/empty-state';
import { FormScreen } from '../../components/shared/form-screen';
import { ListGroup, ValueRow } from '../../components/shared/list-row';
import { QueryState } from '../../components/shared/query-state';
import { useLicence } from '../../hooks/licences/use-licence';
import type { ScreenProps } from '../../navigation/types';
import { formatFullDate } from '../../utils/format-schedule';

export function DrivingLicenceScreen({ navigation }: ScreenProps<'DrivingLicence'>) {
  const { t } = useTranslation('licence');
  const describeLicence = useLicenceDescriber();
  const { query, isRequired, state, canDriveToday } = useLicence();
  const licence = query.data;

  if (!isRequired) {
    return (
      <FormScreen title={t('title')}>
        <EmptyState
          icon="id-card-outline"
          title={t('notRequiredTitle')}
          message={t('notRequiredMessage')}
        />
      </FormScreen>
    );
  }

  return (
    <FormScreen
      title={t('title')}
      footer={
        state && (
          <Button
            label={t(state === 'missing' ? 'send' : 'sendNew')}
            variant={state === 'valid' || state === 'pending' ? 'secondary' : 'primary'}
            onPress={() => navigation.navigate('SubmitLicence')}
          />
        )
      }
    >
      {state ? <EmptyState {...describeLicence(state, licence)} /> : <QueryState query={query} />}
      {licence && (
        <ListGroup>
          <ValueRow label={t('expiryDate')} value={formatFullDate(licence.expiryDate)} />
        </ListGroup>
      )}
      {licence?.approvedExpiryDate && licence.status !== 'approved' && canDriveToday ? (
        <DetailLine
          icon="shield-checkmark-outline"
          text={t('previousValidity', { date: formatFullDate(licence.approvedExpiryDate) })}
        />
      ) : null}
    </FormScreen>
  );
}
