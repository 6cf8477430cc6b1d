import type { CancellationReason, Ride } from '@liftgate/domain/documents/ride';

const SERIES_REASONS: CancellationReason[] = ['seriesChanged', 'seriesEnded', 'arrangementEnded'];

/** Whether a change to its whole series or arrangement cancelled `ride`, always with no fee. */
export function isSuperseded({ cancellationReason }: Ride): boolean {
  return cancellationReason !== null && SERIES_REASONS.includes(cancellationReason);
}
