import type { Waypoint } from '@liftgate/domain/geography';

import type { AddressParams } from '../../navigation/address-routes';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { toWaypoint } from '../../utils/to-waypoint';

// Route params must be serialisable, so the waiting caller is kept here. One picker is open at most.
let resolveRequest: ((waypoint: Waypoint | null) => void) | null = null;

/** Answers the `pickAddress` call that is waiting, if any. */
export function settleAddressRequest(waypoint: Waypoint | null): void {
  resolveRequest?.(waypoint && toWaypoint(waypoint));
  resolveRequest = null;
}

/**
 * Returns `pickAddress`, which opens the address search above the current screen and resolves to
 * the chosen address, or to `null` if the user goes back. The current screen stays mounted.
 */
export function useAddressPicker() {
  const navigation = useAppNavigation();

  return function pickAddress(params: AddressParams['AddressSearch']): Promise<Waypoint | null> {
    settleAddressRequest(null);
    return new Promise((resolve) => {
      resolveRequest = resolve;
      navigation.navigate('AddressSearch', params);
    });
  };
}
