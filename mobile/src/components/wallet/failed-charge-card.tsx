import type { RideTransaction } from '@liftgate/domain/documents/payment';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRideTimeFormatter } from '../../hooks/rides/use-ride-time-formatter';
import { usePayNow } from '../../hooks/wallet/use-payment-actions';
import { usePaymentDetails } from '../../hooks/wallet/use-payment-details';
import { usePaymentReadiness } from '../../hooks/wallet/use-payment-readiness';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button } from '../shared/button';
import { ErrorNotice } from '../shared/notice';
import { Row } from '../shared/stack';
import { ActionCard } from './action-card';

/** For the rider, whose card was declined. */
export function FailedChargeCard({ payment }: { payment: RideTransaction }) {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const formatTime = useRideTimeFormatter();
  const { name, amount } = usePaymentDetails(payment);
  const { payNow, clearError, isPending, error } = usePayNow(payment);
  const isCardMissing = usePaymentReadiness().riderBlocker === 'cardRequired';

  function changeCard() {
    clearError();
    navigation.navigate('AddCard');
  }

  function getMessage() {
    if (payment.isProcessing) return t('failed.processing');
    if (payment.retryAt === null) return t('failed.overdue');
    return t('failed.retry', { time: formatTime(payment.retryAt) });
  }

  return (
    <ActionCard state="failed" title={t('failed.title', { name, amount })} message={getMessage()}>
      <ErrorNotice error={error} />
      <Row gap="sm" wrap>
        <Button
          label={t(isCardMissing ? 'card.add' : 'failed.changeCard')}
          variant="secondary"
          size="small"
          onPress={changeCard}
          style={styles.button}
        />
        <Button
          label={t('failed.payNow')}
          size="small"
          onPress={payNow}
          isLoading={isPending || payment.isProcessing}
          isDisabled={isCardMissing}
          requiresNetwork
          style={styles.button}
        />
      </Row>
    </ActionCard>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
