import type { Coordinates } from '@liftgate/domain/geography';

import type { ScreenDefinition } from './types';

export type AddressPurpose = 'pickup' | 'destination' | 'home' | 'gate' | 'saved';

export type AddressParams = {
  /** Opened by `useAddressPicker`, which receives the result. */
  AddressSearch: { purpose: AddressPurpose; initialQuery?: string };
  AddressMap: { purpose: AddressPurpose; position?: Coordinates; label?: string };
};

export const addressScreens: ScreenDefinition[] = [
  {
    name: 'AddressSearch',
    getComponent: () => require('../screens/addresses/address-search-screen').AddressSearchScreen,
  },
  {
    name: 'AddressMap',
    getComponent: () => require('../screens/addresses/address-map-screen').AddressMapScreen,
  },
];
