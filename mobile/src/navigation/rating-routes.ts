import type { ScreenDefinition } from './types';

export type RatingParams = {
  Rate: { rideId: string };
};

export const ratingScreens: ScreenDefinition[] = [];
