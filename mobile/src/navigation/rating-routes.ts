import type { ScreenDefinition } from './types';

export type RatingParams = {
  Rate: { rideId: string; stars?: number };
  Karma: undefined;
};

export const ratingScreens: ScreenDefinition[] = [
  {
    name: 'Rate',
    getComponent: () => require('../screens/ratings/rate-screen').RateScreen,
    path: 'rides/:rideId/rate',
    options: { animation: 'slide_from_bottom' },
  },
  {
    name: 'Karma',
    getComponent: () => require('../screens/karma/karma-screen').KarmaScreen,
    path: 'karma',
  },
];
