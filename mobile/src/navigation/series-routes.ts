import type { ScreenDefinition } from './types';

export type SeriesParams = {
  SeriesDetail: { seriesId: string };
  ChangeSeries: { seriesId: string };
  PauseSeries: { seriesId: string };
  DriveSeries: { seriesId: string };
};

export const seriesScreens: ScreenDefinition[] = [
  {
    name: 'SeriesDetail',
    getComponent: () => require('../screens/series/series-detail-screen').SeriesDetailScreen,
    path: 'series/:seriesId',
  },
  {
    name: 'ChangeSeries',
    getComponent: () => require('../screens/series/change-series-screen').ChangeSeriesScreen,
  },
  {
    name: 'PauseSeries',
    getComponent: () => require('../screens/series/pause-series-screen').PauseSeriesScreen,
  },
  {
    name: 'DriveSeries',
    getComponent: () => require('../screens/series/drive-series-screen').DriveSeriesScreen,
    path: 'series/:seriesId/drive',
  },
];
