import type { RideTransaction } from '@liftgate/domain/documents/payment';
import { useTranslation } from 'react-i18next';

import { useUserId } from '../../contexts/session-context';
import { usePaymentDetails } from '../../hooks/wallet/use-payment-details';
import { usePendingDirectPayments } from '../../hooks/wallet/use-transactions';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Notice } from '../shared/notice';

/** For Home: the newest pending direct payment in each role. Wallet lists the others. */
export function DirectPaymentNotices() {
  const userId = useUserId();
  const payments = usePendingDirectPayments();
  const riderPayment = payments.find(({ riderId }) => riderId === userId);
  const driverPayment = payments.find(({ driverId }) => driverId === userId);
  return (
    <>
      {riderPayment && <DirectPaymentNotice payment={riderPayment} />}
      {driverPayment && <DirectPaymentNotice payment={driverPayment} />}
    </>
  );
}

function DirectPaymentNotice({ payment }: { payment: RideTransaction }) {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const { role, name, amount } = usePaymentDetails(payment);
  return (
    <Notice
      icon="cash-outline"
      title={t(`payment.${role}.title`, { name, amount })}
      message={t(`payment.${role}.message`)}
      action={{
        label: t(`payment.${role}.action`),
        onPress: () => navigation.navigate('Receipt', { transactionId: payment.id }),
      }}
    />
  );
}
