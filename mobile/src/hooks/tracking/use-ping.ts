import { useLiveDocument } from '../data/use-live-document';

/** The driver's newest position. The caller renders again on every ping, so keep it small. */
export function usePing(rideId: string) {
  return useLiveDocument('pings', rideId, { skipsPendingWrites: true }).data ?? null;
}
