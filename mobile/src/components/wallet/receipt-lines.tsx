import type { RideTransaction } from '@liftgate/domain/documents/payment';
import type { Ride } from '@liftgate/domain/documents/ride';
import { getPaymentReference } from '@liftgate/domain/payment-rules';
import { useTranslation } from 'react-i18next';

import { useUserId } from '../../contexts/session-context';
import { useRideTimeFormatter } from '../../hooks/rides/use-ride-time-formatter';
import { formatDistance, formatDuration, formatMoney } from '../../utils/format-number';
import { joinDetails } from '../../utils/format-text';
import { ListGroup, ValueRow } from '../shared/list-row';

export function ReceiptLines({ payment, ride }: { payment: RideTransaction; ride: Ride | null }) {
  const { t } = useTranslation('wallet');
  const formatTime = useRideTimeFormatter();
  const isRider = payment.riderId === useUserId();
  const { kind, currency, savedMinor, paidAt, refundedAt } = payment;
  const formatAmount = (amountMinor: number) => formatMoney(amountMinor, currency);

  const valuesByLine = {
    trip:
      ride &&
      kind === 'contribution' &&
      joinDetails(formatDistance(ride.distanceKm), formatDuration(ride.durationMin)),
    rideHail: ride && kind === 'contribution' && formatAmount(ride.equivalentFareMinor),
    fuelShare: ride && formatAmount(ride.contributionMinor),
    cancellationFee: kind === 'cancellationFee' && formatAmount(payment.amountMinor),
    saved: isRider && savedMinor > 0 && payment.status === 'succeeded' && formatAmount(savedMinor),
    method: t(`receipt.modes.${payment.mode}`),
    paid: paidAt !== null && formatTime(paidAt),
    refunded: refundedAt !== null && formatTime(refundedAt),
    reference: getPaymentReference(payment),
  };
  const lines = Object.keys(valuesByLine) as (keyof typeof valuesByLine)[];

  return (
    <ListGroup>
      {lines.map((line) => {
        const value = valuesByLine[line];
        return value ? (
          <ValueRow key={line} label={t(`receipt.lines.${line}`)} value={value} />
        ) : null;
      })}
    </ListGroup>
  );
}
