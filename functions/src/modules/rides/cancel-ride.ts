import type { RideCancellationInput } from '@liftgate/domain/ride-inputs';
import { calculateCancellationFee, getEffectiveStatus } from '@liftgate/domain/ride-rules';
import { canTransition } from '@liftgate/domain/ride-status';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { collectPayment } from '../payments/collect-payment';
import { writeDeadlineOutcome } from './apply-ride-deadlines';
import { readOwnRide } from './read-rides';
import { writeCancellation } from './write-cancellation';

export async function cancelRide(
  context: MemberContext,
  { rideId, reason, expectedFeeMinor }: RideCancellationInput,
): Promise<void> {
  const { services, userId } = context;

  const isFeeDue = await services.database.runTransaction(async (transaction) => {
    const ride = await readOwnRide(transaction, context, rideId, 'party');
    const now = services.clock.getTime();
    if (ride.status === 'cancelled' || ride.status === 'expired') return false;
    if (!canTransition(ride.status, 'cancelled')) {
      throw new ProcedureError('rideStatusChanged', { status: ride.status });
    }
    if (getEffectiveStatus(ride, now) !== ride.status) {
      await writeDeadlineOutcome(transaction, services, ride);
      return false;
    }

    const feeMinor = calculateCancellationFee(ride, userId, now);
    if (feeMinor > expectedFeeMinor) {
      throw new ProcedureError('cancellationFeeChanged', { feeMinor, currency: ride.currency });
    }
    await writeCancellation(transaction, services, ride, { cancelledBy: userId, reason, feeMinor });
    return feeMinor > 0;
  });

  if (isFeeDue) await collectPayment(services, rideId);
}
