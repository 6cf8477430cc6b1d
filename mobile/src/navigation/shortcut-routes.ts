import type { Waypoint } from '@liftgate/domain/geography';

import { CommutesScreen } from '../screens/commutes/commutes-screen';
import { EditCommuteScreen } from '../screens/commutes/edit-commute-screen';
import { EditSavedAddressScreen } from '../screens/saved-addresses/edit-saved-address-screen';
import { SavedAddressesScreen } from '../screens/saved-addresses/saved-addresses-screen';
import { TrustedDriversScreen } from '../screens/trusted-drivers/trusted-drivers-screen';
import type { CommuteDraft } from '../utils/create-commute-draft';
import type { ScreenDefinition } from './types';

export type ShortcutParams = {
  SavedAddresses: undefined;
  /** Without `addressId`, saves `waypoint` as a new address. */
  EditSavedAddress: { waypoint: Waypoint; addressId?: string };
  TrustedDrivers: undefined;
  Commutes: undefined;
  /** Without `commuteId`, saves `draft` as a new commute. */
  EditCommute: { draft: CommuteDraft; commuteId?: string };
};

export const shortcutScreens: ScreenDefinition[] = [
  { name: 'SavedAddresses', getComponent: () => SavedAddressesScreen, path: 'saved-places' },
  { name: 'EditSavedAddress', getComponent: () => EditSavedAddressScreen },
  { name: 'TrustedDrivers', getComponent: () => TrustedDriversScreen, path: 'trusted-drivers' },
  { name: 'Commutes', getComponent: () => CommutesScreen, path: 'commutes' },
  { name: 'EditCommute', getComponent: () => EditCommuteScreen },
];
