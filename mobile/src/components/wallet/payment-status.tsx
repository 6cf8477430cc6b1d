import type { RideTransaction } from '@liftgate/domain/documents/payment';
import type { Ride } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { useLiveDocument } from '../../hooks/data/use-live-document';
import { usePaymentDetails } from '../../hooks/wallet/use-payment-details';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { formatMoney } from '../../utils/format-number';
import { joinDetails } from '../../utils/format-text';
import { PAYMENT_STATE_STYLES } from '../../utils/payment-state';
import { ListGroup, ListRow } from '../shared/list-row';
import { StatusTag } from '../shared/status-tag';

/** The ride's payment in one row that opens its receipt. Renders nothing if nothing was owed. */
export function PaymentStatus({ ride }: { ride: Ride }) {
  // The rules deny a missing transaction, and it is written in the commit that ends the ride.
  const hasPayment = ride.status === 'completed' || ride.cancellationFeeMinor > 0;
  const payment = useLiveDocument('transactions', hasPayment ? ride.id : null).data;
  return payment ? <PaymentStatusRow payment={payment} /> : null;
}

function PaymentStatusRow({ payment }: { payment: RideTransaction }) {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const { role, name, amount, state } = usePaymentDetails(payment);
  const hasSaving = role === 'rider' && state === 'paid' && payment.savedMinor > 0;
  const saving = t('saved', { amount: formatMoney(payment.savedMinor, payment.currency) });
  const feeLabel = payment.kind === 'cancellationFee' ? t('status.cancellationFee') : null;

  return (
    <ListGroup>
      <ListRow
        {...PAYMENT_STATE_STYLES[state]}
        title={t(`status.${role}.${state}.title`, { amount })}
        subtitle={joinDetails(feeLabel, t(`status.${role}.${state}.subtitle`, { name }))}
        trailing={hasSaving ? <StatusTag label={saving} /> : undefined}
        onPress={() => navigation.navigate('Receipt', { transactionId: payment.id })}
      />
    </ListGroup>
  );
}
