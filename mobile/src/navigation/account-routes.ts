import { AccountScreen } from '../screens/account/account-screen';
import { DeleteAccountScreen } from '../screens/account/delete-account-screen';
import { PrivacyScreen } from '../screens/account/privacy-screen';
import type { ScreenDefinition } from './types';

export type AccountParams = {
  Account: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
};

export const accountScreens: ScreenDefinition[] = [
  { name: 'Account', getComponent: () => AccountScreen, path: 'account' },
  { name: 'DeleteAccount', getComponent: () => DeleteAccountScreen },
];

/** Reachable when signed out too. */
export const publicScreens: ScreenDefinition[] = [
  { name: 'Privacy', getComponent: () => PrivacyScreen, path: 'privacy' },
];
