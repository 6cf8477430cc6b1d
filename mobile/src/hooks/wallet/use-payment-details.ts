import type { RideTransaction } from '@liftgate/domain/documents/payment';

import { useUserId } from '../../contexts/session-context';
import { formatMoney } from '../../utils/format-number';
import { getPaymentState } from '../../utils/payment-state';
import { useMemberName } from '../use-member-name';

/** Describes `payment` from the signed-in user's side. */
export function usePaymentDetails(payment: RideTransaction) {
  const role = payment.driverId === useUserId() ? 'driver' : 'rider';
  const otherPartyId = role === 'driver' ? payment.riderId : payment.driverId;
  return {
    role,
    otherPartyId,
    name: useMemberName(otherPartyId),
    amount: formatMoney(payment.amountMinor, payment.currency),
    state: getPaymentState(payment),
  } as const;
}
