import { useTranslation } from 'react-i18next';

import { ChangeForm } from '../../components/series/change-form';
import { SeriesLoader } from '../../components/series/series-loader';
import type { ScreenProps } from '../../navigation/types';

export function ChangeSeriesScreen({ route }: ScreenProps<'ChangeSeries'>) {
  const { t } = useTranslation('series');
  return (
    <SeriesLoader seriesId={route.params.seriesId} title={t('change.title')}>
      {(series) => <ChangeForm series={series} />}
    </SeriesLoader>
  );
}
