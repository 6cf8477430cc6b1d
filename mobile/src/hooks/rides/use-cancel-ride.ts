import type { Ride } from '@liftgate/domain/documents/ride';
import type { RideCancellationInput } from '@liftgate/domain/ride-inputs';
import { calculateCancellationFee } from '@liftgate/domain/ride-rules';
import { SECOND_MS } from '@liftgate/domain/time';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '../../contexts/api-context';
import { useUserId } from '../../contexts/session-context';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useNow } from '../use-now';

type Reason = RideCancellationInput['reason'];

function listReasons(ride: Ride, userId: string, nowMs: number): Reason[] {
  if (userId !== ride.riderId) {
    return ride.arrivedAt === null
      ? ['plansChanged', 'vehicleProblem', 'other']
      : ['riderAbsent', 'plansChanged', 'vehicleProblem', 'other'];
  }
  return ride.driverId !== null && nowMs >= ride.scheduledAt
    ? ['plansChanged', 'foundAnotherRide', 'driverLate', 'other']
    : ['plansChanged', 'foundAnotherRide', 'other'];
}

export function useCancelRide(ride: Ride) {
  const api = useApi();
  const userId = useUserId();
  const navigation = useAppNavigation();
  // The fee starts at an exact time, and the server refuses a fee that the rider has not seen.
  const nowMs = useNow(SECOND_MS);
  const feeMinor = calculateCancellationFee(ride, userId, nowMs);
  const [reason, setReason] = useState<Reason | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const cancellation = useMutation(api.rides.cancelRide.mutationOptions());

  function cancelRide() {
    setWasSubmitted(true);
    if (!reason) return;
    cancellation.mutate(
      { rideId: ride.id, reason, expectedFeeMinor: feeMinor },
      { onSuccess: () => navigation.popTo('RideDetail', { rideId: ride.id }) },
    );
  }

  return {
    reasons: listReasons(ride, userId, nowMs),
    reason,
    setReason,
    isReasonMissing: wasSubmitted && reason === null,
    feeMinor,
    cancelRide,
    isCancelling: cancellation.isPending || cancellation.isSuccess,
    error: cancellation.error,
  };
}
