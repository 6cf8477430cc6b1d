import type { Coordinates } from '@liftgate/domain/geography';

import { AddressMapScreen } from '../screens/addresses/address-map-screen';
import { AddressSearchScreen } from '../screens/addresses/address-search-screen';
import type { ScreenDefinition } from './types';

export type AddressPurpose = 'pickup' | 'destination' | 'home' | 'gate' | 'saved';

export type AddressParams = {
  /** Opened by `useAddressPicker`, which receives the result. */
  AddressSearch: { purpose: AddressPurpose; initialQuery?: string };
  AddressMap: { purpose: AddressPurpose; position?: Coordinates; label?: string };
};

export const addressScreens: ScreenDefinition[] = [
  { name: 'AddressSearch', getComponent: () => AddressSearchScreen },
  { name: 'AddressMap', getComponent: () => AddressMapScreen },
];
