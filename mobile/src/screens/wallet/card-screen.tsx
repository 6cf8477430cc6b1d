import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/shared/form-screen';
import { QueryState } from '../../components/shared/query-state';
import { CardSkeletons } from '../../components/shared/skeleton';
import { CardManager } from '../../components/wallet/card-manager';
import { DirectPaymentGuide } from '../../components/wallet/direct-payment-guide';
import { usePaymentSettings } from '../../hooks/wallet/use-payment-settings';

export function CardScreen() {
  const { t } = useTranslation('wallet');
  const settings = usePaymentSettings();
  if (settings.data?.mode === 'card') return <CardManager card={settings.data.card ?? null} />;

  return (
    <FormScreen title={t('card.title')}>
      <QueryState query={settings} skeleton={<CardSkeletons />}>
        {() => <DirectPaymentGuide />}
      </QueryState>
    </FormScreen>
  );
}
