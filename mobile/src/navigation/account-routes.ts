import type { ScreenDefinition } from './types';

export type AccountParams = {
  Account: undefined;
  Privacy: undefined;
};

export const accountScreens: ScreenDefinition[] = [];

/** Reachable when signed out too. */
export const publicScreens: ScreenDefinition[] = [];
