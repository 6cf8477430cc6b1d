import { useTranslation } from 'react-i18next';

import { CommuteList } from '../../components/commutes/commute-list';
import { RequestAlertOptions } from '../../components/commutes/request-alert-options';
import { FormScreen } from '../../components/shared/form-screen';
import { QueryState } from '../../components/shared/query-state';
import { CardSkeletons } from '../../components/shared/skeleton';
import { useDriverPreferences } from '../../hooks/commutes/use-driver-preferences';

export function CommutesScreen() {
  const { t } = useTranslation('commutes');
  const query = useDriverPreferences();

  return (
    <FormScreen title={t('title')}>
      <QueryState query={query} skeleton={<CardSkeletons />}>
        {({ commutes, requestAlerts }) => (
          <>
            <CommuteList commutes={commutes} />
            <RequestAlertOptions savedMode={requestAlerts} />
          </>
        )}
      </QueryState>
    </FormScreen>
  );
}
