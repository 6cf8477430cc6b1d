import { useTranslation } from 'react-i18next';

import { PauseForm } from '../../components/series/pause-form';
import { SeriesLoader } from '../../components/series/series-loader';
import type { ScreenProps } from '../../navigation/types';

export function PauseSeriesScreen({ route }: ScreenProps<'PauseSeries'>) {
  const { t } = useTranslation('series');
  return (
    <SeriesLoader seriesId={route.params.seriesId} title={t('pause.title')}>
      {(series) => <PauseForm series={series} />}
    </SeriesLoader>
  );
}
