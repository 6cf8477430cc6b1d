import type { ScreenDefinition } from './types';

export type SeriesParams = {
  SeriesDetail: { seriesId: string };
};

export const seriesScreens: ScreenDefinition[] = [];
