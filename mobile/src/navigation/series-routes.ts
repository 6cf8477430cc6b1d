import { ChangeSeriesScreen } from '../screens/series/change-series-screen';
import { DriveSeriesScreen } from '../screens/series/drive-series-screen';
import { PauseSeriesScreen } from '../screens/series/pause-series-screen';
import { SeriesDetailScreen } from '../screens/series/series-detail-screen';
import type { ScreenDefinition } from './types';

export type SeriesParams = {
  SeriesDetail: { seriesId: string };
  ChangeSeries: { seriesId: string };
  PauseSeries: { seriesId: string };
  DriveSeries: { seriesId: string };
};

export const seriesScreens: ScreenDefinition[] = [
  { name: 'SeriesDetail', getComponent: () => SeriesDetailScreen, path: 'series/:seriesId' },
  { name: 'ChangeSeries', getComponent: () => ChangeSeriesScreen },
  { name: 'PauseSeries', getComponent: () => PauseSeriesScreen },
  { name: 'DriveSeries', getComponent: () => DriveSeriesScreen, path: 'series/:seriesId/drive' },
];
