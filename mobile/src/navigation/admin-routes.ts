import type { ScreenDefinition } from './types';

export type AdminParams = {
  Admin: undefined;
};

export const adminScreens: ScreenDefinition[] = [];
