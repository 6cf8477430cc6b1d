import type { Ride } from '@liftgate/domain/documents/ride';
import { getEffectiveStatus } from '@liftgate/domain/ride-rules';

import type { LiveResult } from '../data/use-listener';
import { useLiveDocument } from '../data/use-live-document';
import { useNow } from '../use-now';

/** A ride whose `status` reflects a passed deadline before the server has applied it. */
export function useRide(rideId: string | null): LiveResult<Ride | null> {
  const result = useLiveDocument('rides', rideId);
  const nowMs = useNow();
  const ride = result.data;
  return ride ? { ...result, data: { ...ride, status: getEffectiveStatus(ride, nowMs) } } : result;
}
