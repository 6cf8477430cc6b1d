import type { RideStatus } from '@liftgate/domain/ride-status';

import { ProgressSteps } from '../shared/progress-steps';

const STEPS: RideStatus[] = ['open', 'matched', 'driverArriving', 'inProgress', 'completed'];

/** Renders nothing once the ride has ended. */
export function RideProgress({ status }: { status: RideStatus }) {
  const index = STEPS.indexOf(status);
  if (index === -1 || status === 'completed') return null;
  return <ProgressSteps step={index + 1} stepCount={STEPS.length} />;
}
