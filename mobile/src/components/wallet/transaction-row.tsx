import type { RideTransaction } from '@liftgate/domain/documents/payment';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCommunity } from '../../contexts/session-context';
import { useLiveDocument } from '../../hooks/data/use-live-document';
import { useMember } from '../../hooks/use-member';
import { useNow } from '../../hooks/use-now';
import { usePaymentDetails } from '../../hooks/wallet/use-payment-details';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { joinDetails } from '../../utils/format-text';
import { formatDay } from '../../utils/format-time';
import { PAYMENT_STATE_STYLES } from '../../utils/payment-state';
import { Avatar } from '../shared/avatar';
import { ListRow } from '../shared/list-row';
import { Stack } from '../shared/stack';
import { StatusTag } from '../shared/status-tag';
import { Text } from '../shared/text';

export function TransactionRow({ payment }: { payment: RideTransaction }) {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const { timeZone } = useCommunity();
  const { role, otherPartyId, name, amount, state } = usePaymentDetails(payment);
  const member = useMember(otherPartyId);
  const ride = useLiveDocument('rides', payment.rideId).data;

  const title = t(`kinds.${payment.kind}.${role}`, { name });
  const subtitle = joinDetails(
    formatDay(payment.createdAt, timeZone, useNow()),
    ride?.destination.publicName,
  );
  const signedAmount = t(`signedAmount.${role}`, { amount });
  const stateLabel = t(`states.${state}`);

  return (
    <ListRow
      leading={<Avatar name={member?.name ?? null} photoUrl={member?.photoUrl} size="small" />}
      title={title}
      subtitle={subtitle}
      subtitleLineCount={1}
      accessibilityLabel={[title, subtitle, signedAmount, stateLabel].join(', ')}
      onPress={() => navigation.navigate('Receipt', { transactionId: payment.id })}
      trailing={
        <Stack gap="none" align="flex-end">
          <Text
            variant="bodyStrong"
            color={role === 'driver' && state === 'paid' ? 'primary' : 'text'}
            style={state === 'refunded' && styles.refunded}
          >
            {signedAmount}
          </Text>
          {state !== 'paid' && (
            <StatusTag label={stateLabel} tone={PAYMENT_STATE_STYLES[state].tone} />
          )}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({ refunded: { textDecorationLine: 'line-through' } });
