import { KarmaScreen } from '../screens/karma/karma-screen';
import { RateScreen } from '../screens/ratings/rate-screen';
import type { ScreenDefinition } from './types';

export type RatingParams = {
  Rate: { rideId: string; stars?: number };
  Karma: undefined;
};

export const ratingScreens: ScreenDefinition[] = [
  {
    name: 'Rate',
    getComponent: () => RateScreen,
    path: 'rides/:rideId/rate',
    options: { animation: 'slide_from_bottom' },
  },
  { name: 'Karma', getComponent: () => KarmaScreen, path: 'karma' },
];
