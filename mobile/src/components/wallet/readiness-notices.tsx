import { useTranslation } from 'react-i18next';

import { usePaymentReadiness } from '../../hooks/wallet/use-payment-readiness';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Notice } from '../shared/notice';

/** Says why the user cannot request a ride, if a card or a debt is the cause. */
export function RiderPaymentNotice() {
  const { t } = useTranslation(['wallet', 'errors']);
  const navigation = useAppNavigation();
  const { riderBlocker, overduePayment } = usePaymentReadiness();
  if (riderBlocker === null) return null;

  const action =
    riderBlocker === 'paymentOverdue' && overduePayment
      ? {
          label: t('failed.payNow'),
          onPress: () => navigation.navigate('Receipt', { transactionId: overduePayment.id }),
        }
      : { label: t('card.add'), onPress: () => navigation.navigate('AddCard') };
  return (
    <Notice
      tone="warning"
      icon="card-outline"
      message={t(`errors:${riderBlocker}`)}
      action={action}
    />
  );
}

/** Says that the user cannot offer a ride without a payout account, if they have none. */
export function PayoutAccountNotice() {
  const { t } = useTranslation(['wallet', 'errors']);
  const navigation = useAppNavigation();
  if (!usePaymentReadiness().isPayoutAccountMissing) return null;
  return (
    <Notice
      tone="warning"
      icon="business-outline"
      message={t('errors:payoutAccountRequired')}
      action={{ label: t('payout.setUp'), onPress: () => navigation.navigate('PayoutAccount') }}
    />
  );
}
