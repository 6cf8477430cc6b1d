import { LiveTrackingScreen } from '../screens/tracking/live-tracking-screen';
import type { ScreenDefinition } from './types';

export type TrackingParams = {
  LiveTracking: { rideId: string };
};

export const trackingScreens: ScreenDefinition[] = [
  {
    name: 'LiveTracking',
    getComponent: () => LiveTrackingScreen,
    path: 'rides/:rideId/tracking',
    options: { animation: 'slide_from_bottom' },
  },
];
