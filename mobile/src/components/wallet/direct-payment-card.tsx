import type { PayoutAccount, RideTransaction } from '@liftgate/domain/documents/payment';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/services-context';
import { useRideTimeFormatter } from '../../hooks/rides/use-ride-time-formatter';
import { useConfirmPayment } from '../../hooks/wallet/use-payment-actions';
import { usePaymentDetails } from '../../hooks/wallet/use-payment-details';
import { Button } from '../shared/button';
import { Divider } from '../shared/card';
import { IconButton } from '../shared/icon-button';
import { ErrorNotice } from '../shared/notice';
import { useOverlays } from '../shared/overlay-provider';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';
import { ActionCard } from './action-card';

/** A pending direct payment: instructions for the rider, and the confirmation for the driver. */
export function DirectPaymentCard({ payment }: { payment: RideTransaction }) {
  const { t } = useTranslation('wallet');
  const formatTime = useRideTimeFormatter();
  const { role, name, amount } = usePaymentDetails(payment);
  const { canConfirm, confirmPayment, isPending, error } = useConfirmPayment(payment);
  const { instructions } = payment;

  function getRiderInstructions() {
    if (canConfirm) return t('direct.rider.driverUnavailable');
    return t(`direct.rider.${instructions?.method ?? 'cash'}`, { name });
  }

  return (
    <ActionCard
      state="due"
      title={t(`direct.${role}.title`, { name, amount })}
      message={formatTime(payment.createdAt)}
    >
      {role === 'rider' && <Text>{getRiderInstructions()}</Text>}
      {role === 'rider' && instructions?.method === 'bank' && (
        <BankDetails account={instructions} />
      )}
      <ErrorNotice error={error} />
      {canConfirm && (
        <Button
          label={t(`direct.${role}.confirm`)}
          size="small"
          onPress={() => void confirmPayment()}
          isLoading={isPending}
          requiresNetwork
        />
      )}
    </ActionCard>
  );
}

function BankDetails({ account }: { account: Extract<PayoutAccount, { method: 'bank' }> }) {
  const { t } = useTranslation('wallet');
  const { sharing } = useServices();
  const { showToast, showError } = useOverlays();

  function copyDetails() {
    sharing.copyText(account.accountDetails).then(() => showToast(t('direct.copied')), showError);
  }

  return (
    <>
      <Divider />
      <Row>
        <Stack gap="none" fill>
          <Text variant="caption" color="textSecondary" selectable>
            {account.holderName}
          </Text>
          <Text variant="bodyStrong" selectable>
            {account.accountDetails}
          </Text>
        </Stack>
        <IconButton icon="copy-outline" label={t('direct.copy')} onPress={copyDetails} />
      </Row>
    </>
  );
}
