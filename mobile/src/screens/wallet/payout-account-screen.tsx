import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/shared/form-screen';
import { QueryState } from '../../components/shared/query-state';
import { FieldSkeletons } from '../../components/shared/skeleton';
import { PayoutForm } from '../../components/wallet/payout-form';
import { usePaymentSettings } from '../../hooks/wallet/use-payment-settings';

export function PayoutAccountScreen() {
  const { t } = useTranslation('wallet');
  const settings = usePaymentSettings();
  if (settings.data) return <PayoutForm settings={settings.data} />;

  return (
    <FormScreen title={t('payout.title')}>
      <QueryState query={settings} skeleton={<FieldSkeletons count={2} />} />
    </FormScreen>
  );
}
