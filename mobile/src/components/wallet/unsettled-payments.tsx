import { useFailedCharges, usePendingDirectPayments } from '../../hooks/wallet/use-transactions';
import { DirectPaymentCard } from './direct-payment-card';
import { FailedChargeCard } from './failed-charge-card';

export function UnsettledPayments() {
  const failedCharges = useFailedCharges();
  const directPayments = usePendingDirectPayments();
  return (
    <>
      {failedCharges.map((payment) => (
        <FailedChargeCard key={payment.id} payment={payment} />
      ))}
      {directPayments.map((payment) => (
        <DirectPaymentCard key={payment.id} payment={payment} />
      ))}
    </>
  );
}
