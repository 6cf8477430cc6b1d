import type { Ride } from '@liftgate/domain/documents/ride';

/** Options for `t` that select a key's `_passenger` variant when the ride is for someone else. */
export function getPassengerWording({ passenger }: Pick<Ride, 'passenger'>) {
  return { context: passenger ? ('passenger' as const) : undefined, passenger: passenger?.name };
}
