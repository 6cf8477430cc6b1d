import type { ScreenDefinition } from './types';

export type TrackingParams = {
  LiveTracking: { rideId: string };
};

export const trackingScreens: ScreenDefinition[] = [];
