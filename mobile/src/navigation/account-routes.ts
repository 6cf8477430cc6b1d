import type { ScreenDefinition } from './types';

export type AccountParams = {
  Account: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
};

export const accountScreens: ScreenDefinition[] = [
  {
    name: 'Account',
    getComponent: () => require('../screens/account/account-screen').AccountScreen,
    path: 'account',
  },
  {
    name: 'DeleteAccount',
    getComponent: () => require('../screens/account/delete-account-screen').DeleteAccountScreen,
  },
];

/** Reachable when signed out too. */
export const publicScreens: ScreenDefinition[] = [
  {
    name: 'Privacy',
    getComponent: () => require('../screens/account/privacy-screen').PrivacyScreen,
    path: 'privacy',
  },
];
