export type RideStatus =
  'open' | 'matched' | 'driverArriving' | 'inProgress' | 'completed' | 'cancelled' | 'expired';

const NEXT_STATUSES: Record<RideStatus, RideStatus[]> = {
  open: ['matched', 'cancelled', 'expired'],
  matched: ['driverArriving', 'cancelled'],
  driverArriving: ['inProgress', 'cancelled'],
  inProgress: ['completed'],
  completed: [],
  cancelled: [],
  expired: [],
};

/** The driver shares their location. */
export const UNDER_WAY_STATUSES: RideStatus[] = ['driverArriving', 'inProgress'];
/** A driver has committed to the ride. */
export const COMMITTED_STATUSES: RideStatus[] = ['matched', ...UNDER_WAY_STATUSES];
export const UNFINISHED_STATUSES: RideStatus[] = ['open', ...COMMITTED_STATUSES];
export const ENDED_STATUSES: RideStatus[] = ['completed', 'cancelled', 'expired'];

export function canTransition(from: RideStatus, to: RideStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

export function isCancelledOrExpired(status: RideStatus): boolean {
  return status === 'cancelled' || status === 'expired';
}
