import { useIsFocused } from '@react-navigation/native';

import { useLiveDocument } from '../data/use-live-document';

/** The driver's newest position. While its screen is on top, the caller renders on every ping. */
export function usePing(rideId: string) {
  const options = { skipsPendingWrites: true, rendersOnChange: useIsFocused() };
  return useLiveDocument('pings', rideId, options).data ?? null;
}
