import type { RideTransaction } from '@liftgate/domain/documents/payment';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';
import { usePaymentDetails } from './use-payment-details';

export function usePayNow({ rideId }: RideTransaction) {
  const { t } = useTranslation('wallet');
  const api = useApi();
  const { showToast } = useOverlays();
  const { mutate, reset, isPending, error } = useMutation(
    api.payments.retryCharge.mutationOptions({
      onSuccess: ({ isProcessing }) => showToast(t(isProcessing ? 'failed.sent' : 'failed.paid')),
    }),
  );
  return { payNow: () => mutate({ rideId }), clearError: reset, isPending, error };
}

export function useConfirmPayment(payment: RideTransaction) {
  const { t } = useTranslation('wallet');
  const api = useApi();
  const { showConfirmation, showToast } = useOverlays();
  const { role, name, amount } = usePaymentDetails(payment);
  const input = { rideId: payment.rideId };

  const canRiderConfirm = useQuery(
    api.payments.canConfirmPayment.queryOptions(input, { enabled: role === 'rider' }),
  );
  const { mutate, isPending, error } = useMutation(
    api.payments.confirmPayment.mutationOptions({
      onSuccess: () => showToast(t('direct.confirmed')),
    }),
  );

  async function confirmPayment() {
    const isConfirmed = await showConfirmation({
      title: t(`direct.${role}.confirmTitle`, { name, amount }),
      message: t('direct.confirmMessage'),
      confirmLabel: t(`direct.${role}.confirmYes`),
      cancelLabel: t('direct.notYet'),
    });
    if (isConfirmed) mutate(input);
  }

  const canConfirm = role === 'driver' || canRiderConfirm.data === true;
  return { canConfirm, confirmPayment, isPending, error };
}

export function useRefundPayment(payment: RideTransaction) {
  const { t } = useTranslation('wallet');
  const api = useApi();
  const { showConfirmation } = useOverlays();
  const { name, amount } = usePaymentDetails(payment);
  const { mutate, isPending, error } = useMutation(api.payments.refundPayment.mutationOptions());

  async function refundPayment() {
    const isConfirmed = await showConfirmation({
      title: t('refund.title', { name, amount }),
      message: t(`refund.${payment.mode}.message`),
      confirmLabel: t(`refund.${payment.mode}.confirm`, { amount }),
      isDestructive: true,
    });
    if (isConfirmed) mutate({ rideId: payment.rideId });
  }

  return { refundPayment, isPending, error };
}
