import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/shared/empty-state';
import { FormScreen } from '../../components/shared/form-screen';
import { QueryState } from '../../components/shared/query-state';
import { CardSkeletons } from '../../components/shared/skeleton';
import { Receipt } from '../../components/wallet/receipt';
import { useLiveDocument } from '../../hooks/data/use-live-document';
import type { ScreenProps } from '../../navigation/types';

export function ReceiptScreen({ route, navigation }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation('wallet');
  const query = useLiveDocument('transactions', route.params.transactionId);

  const emptyState = (
    <EmptyState
      icon="receipt-outline"
      title={t('receipt.missing.title')}
      message={t('receipt.missing.message')}
      action={{
        label: t('receipt.missing.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Wallet' }),
      }}
    />
  );

  return (
    <FormScreen title={t('receipt.title')}>
      <QueryState query={query} skeleton={<CardSkeletons />} empty={emptyState}>
        {(payment) => <Receipt payment={payment} />}
      </QueryState>
    </FormScreen>
  );
}
