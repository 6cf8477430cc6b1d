import type { Waypoint } from '@liftgate/domain/geography';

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
  {
    name: 'SavedAddresses',
    getComponent: () =>
      require('../screens/saved-addresses/saved-addresses-screen').SavedAddressesScreen,
    path: 'saved-places',
  },
  {
    name: 'EditSavedAddress',
    getComponent: () =>
      require('../screens/saved-addresses/edit-saved-address-screen').EditSavedAddressScreen,
  },
  {
    name: 'TrustedDrivers',
    getComponent: () =>
      require('../screens/trusted-drivers/trusted-drivers-screen').TrustedDriversScreen,
    path: 'trusted-drivers',
  },
  {
    name: 'Commutes',
    getComponent: () => require('../screens/commutes/commutes-screen').CommutesScreen,
    path: 'commutes',
  },
  {
    name: 'EditCommute',
    getComponent: () => require('../screens/commutes/edit-commute-screen').EditCommuteScreen,
  },
];
