import type { ScreenDefinition } from './types';

export type AddressParams = {
  SavedAddresses: undefined;
};

export const addressScreens: ScreenDefinition[] = [];
