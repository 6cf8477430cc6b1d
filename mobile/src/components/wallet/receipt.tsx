import type { RideTransaction } from '@liftgate/domain/documents/payment';
import { useTranslation } from 'react-i18next';

import { useLiveDocument } from '../../hooks/data/use-live-document';
import { useRefundPayment } from '../../hooks/wallet/use-payment-actions';
import { usePaymentDetails } from '../../hooks/wallet/use-payment-details';
import { PAYMENT_STATE_STYLES } from '../../utils/payment-state';
import { RideSummaryCard } from '../rides/ride-summary-card';
import { Button } from '../shared/button';
import { IconTile } from '../shared/icon';
import { ErrorNotice, Notice } from '../shared/notice';
import { Stack } from '../shared/stack';
import { StatusTag } from '../shared/status-tag';
import { Text } from '../shared/text';
import { DirectPaymentCard } from './direct-payment-card';
import { FailedChargeCard } from './failed-charge-card';
import { ReceiptLines } from './receipt-lines';

export function Receipt({ payment }: { payment: RideTransaction }) {
  const { t } = useTranslation('wallet');
  const { role, name, amount, state } = usePaymentDetails(payment);
  const ride = useLiveDocument('rides', payment.rideId).data;
  const { icon, tone } = PAYMENT_STATE_STYLES[state];

  return (
    <>
      <Stack align="center" gap="sm">
        <IconTile name={icon} tone={tone} size={56} isRound />
        <Stack align="center" gap="none">
          <Text role="heading" variant="display">
            {amount}
          </Text>
          <Text color="textSecondary" align="center">
            {t(`kinds.${payment.kind}.${role}`, { name })}
          </Text>
        </Stack>
        <StatusTag label={t(`states.${state}`)} tone={tone} />
      </Stack>
      {state === 'due' && <DirectPaymentCard payment={payment} />}
      {role === 'rider' && payment.status === 'failed' && <FailedChargeCard payment={payment} />}
      {role === 'driver' && state === 'failed' && (
        <Notice
          tone="warning"
          message={t(payment.retryAt === null ? 'failed.driverOverdue' : 'failed.driverRetry', {
            name,
          })}
        />
      )}
      <ReceiptLines payment={payment} ride={ride ?? null} />
      {ride && <RideSummaryCard ride={ride} />}
      {role === 'driver' && state === 'paid' && payment.amountMinor > 0 && (
        <RefundButton payment={payment} />
      )}
    </>
  );
}

function RefundButton({ payment }: { payment: RideTransaction }) {
  const { t } = useTranslation('wallet');
  const { refundPayment, isPending, error } = useRefundPayment(payment);
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('refund.action')}
        variant="destructiveText"
        onPress={() => void refundPayment()}
        isLoading={isPending}
        requiresNetwork
      />
    </>
  );
}
