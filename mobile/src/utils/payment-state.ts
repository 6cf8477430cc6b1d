import type { RideTransaction } from '@liftgate/domain/documents/payment';

import type { IconName } from '../components/shared/icon';
import type { Tone } from '../constants/theme';

export type PaymentState = 'charging' | 'due' | 'failed' | 'paid' | 'refunding' | 'refunded';

export const PAYMENT_STATE_STYLES: Record<PaymentState, { icon: IconName; tone: Tone }> = {
  charging: { icon: 'time-outline', tone: 'info' },
  due: { icon: 'cash-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
  paid: { icon: 'checkmark-circle-outline', tone: 'primary' },
  refunding: { icon: 'time-outline', tone: 'info' },
  refunded: { icon: 'arrow-undo-outline', tone: 'neutral' },
};

export function getPaymentState({ status, isProcessing }: RideTransaction): PaymentState {
  if (status === 'refunded') return 'refunded';
  if (status === 'succeeded') return isProcessing ? 'refunding' : 'paid';
  if (isProcessing) return 'charging';
  return status === 'failed' ? 'failed' : 'due';
}
