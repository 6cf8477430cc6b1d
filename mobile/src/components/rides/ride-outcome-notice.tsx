import type { Ride } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { useUserId } from '../../contexts/session-context';
import { formatMoney } from '../../utils/format-number';
import { Notice } from '../shared/notice';

function getTitleKey({ cancelledBy, riderId }: Ride, userId: string) {
  if (cancelledBy === null) return 'outcome.cancelled';
  if (cancelledBy === userId) return 'outcome.cancelledByYou';
  return cancelledBy === riderId ? 'outcome.cancelledByRider' : 'outcome.cancelledByDriver';
}

function getFeeKey({ cancellationFeeMinor, riderId, replacedByRideId }: Ride, userId: string) {
  const isRider = userId === riderId;
  if (cancellationFeeMinor > 0) return isRider ? 'outcome.feeOwed' : 'outcome.feeEarned';
  return isRider && replacedByRideId ? 'outcome.noFeeAndReplaced' : 'outcome.noFee';
}

/** Why a cancelled or expired ride did not happen, and what it cost. */
export function RideOutcomeNotice({ ride }: { ride: Ride }) {
  const { t } = useTranslation('rides');
  const userId = useUserId();
  if (ride.status === 'expired') {
    return <Notice tone="neutral" icon="time-outline" message={t('outcome.expired')} />;
  }

  // The stored reason is null between a passed deadline and the job that records it.
  const reason = ride.cancellationReason ?? 'notStarted';
  const fee = t(getFeeKey(ride, userId), {
    fee: formatMoney(ride.cancellationFeeMinor, ride.currency),
  });
  return (
    <Notice
      tone={ride.cancellationFeeMinor > 0 ? 'warning' : 'neutral'}
      icon="close-circle-outline"
      title={t(getTitleKey(ride, userId))}
      message={
        reason === 'other'
          ? fee
          : t('outcome.reasonAndFee', { reason: t(`reasons.${reason}`), fee })
      }
    />
  );
}
