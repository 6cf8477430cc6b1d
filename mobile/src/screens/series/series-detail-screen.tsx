import { useTranslation } from 'react-i18next';

import { SeriesDetails } from '../../components/series/series-details';
import { SeriesLoader } from '../../components/series/series-loader';
import type { ScreenProps } from '../../navigation/types';

export function SeriesDetailScreen({ route }: ScreenProps<'SeriesDetail'>) {
  const { t } = useTranslation('series');
  return (
    <SeriesLoader seriesId={route.params.seriesId} title={t('title')}>
      {(series) => <SeriesDetails series={series} />}
    </SeriesLoader>
  );
}
