import type { RideStatus } from '@liftgate/domain/ride-status';

import { ProgressSteps } from '../shared/progress-steps';

const STEPS: RideStatus[] = ['open', 'matched', 'driverArriving', 'inProgress'];

/** Renders nothing once the ride has ended. */
export function RideProgress({ status }: { status: RideStatus }) {
  const index = STEPS.indexOf(status);
  return index === -1 ? null : <ProgressSteps step={index + 1} stepCount={STEPS.length} />;
}
