import type { ScreenDefinition } from './types';

export type TrackingParams = {
  LiveTracking: { rideId: string };
};

export const trackingScreens: ScreenDefinition[] = [
  {
    name: 'LiveTracking',
    getComponent: () => require('../screens/tracking/live-tracking-screen').LiveTrackingScreen,
    path: 'rides/:rideId/tracking',
    options: { animation: 'slide_from_bottom' },
  },
];
