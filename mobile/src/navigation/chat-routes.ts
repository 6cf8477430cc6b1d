import type { ScreenDefinition } from './types';

export type ChatParams = {
  Chat: { rideId: string };
};

export const chatScreens: ScreenDefinition[] = [];
