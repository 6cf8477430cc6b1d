import { MAX_ALERT_DETOUR_MIN } from '@liftgate/domain/commutes';
import { REQUEST_ALERT_MODES, type RequestAlertMode } from '@liftgate/domain/documents/commute';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../contexts/api-context';
import { useUserId } from '../../contexts/session-context';
import { useLiveDocument } from '../../hooks/data/use-live-document';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { ErrorNotice, Notice } from '../shared/notice';
import { RadioOptions } from '../shared/radio-options';
import { SectionHeading } from '../shared/section-heading';

export function RequestAlertOptions({ savedMode }: { savedMode: RequestAlertMode }) {
  const { t } = useTranslation('commutes');
  const navigation = useAppNavigation();
  const vehicle = useLiveDocument('vehicles', useUserId());
  // The scope sends quick successive choices in order.
  const update = useMutation(
    useApi().commutes.setRequestAlerts.mutationOptions({ scope: { id: 'requestAlerts' } }),
  );
  const mode = update.isPending ? update.variables.requestAlerts : savedMode;

  return (
    <>
      <SectionHeading title={t('alerts.title')} />
      <RadioOptions
        label={t('alerts.title')}
        options={REQUEST_ALERT_MODES.map((value) => ({
          value,
          label: t(`alerts.${value}.label`),
          description: t(`alerts.${value}.description`, { minutes: MAX_ALERT_DETOUR_MIN }),
        }))}
        value={mode}
        onChange={(requestAlerts) => update.mutate({ requestAlerts })}
      />
      <ErrorNotice error={update.error} />
      {vehicle.data === null && mode !== 'none' && (
        <Notice
          tone="info"
          icon="car-outline"
          message={t('alerts.needsVehicle')}
          action={{ label: t('alerts.addVehicle'), onPress: () => navigation.navigate('Vehicle') }}
        />
      )}
    </>
  );
}
