import { PrivacyScreen } from '../screens/account/privacy-screen';
import type { ScreenDefinition } from './types';

export type AccountParams = {
  Account: undefined;
  Privacy: undefined;
};

export const accountScreens: ScreenDefinition[] = [];

/** Reachable when signed out too. */
export const publicScreens: ScreenDefinition[] = [
  { name: 'Privacy', getComponent: () => PrivacyScreen, path: 'privacy' },
];
