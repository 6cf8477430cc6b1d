import { useTranslation } from 'react-i18next';

import { DriverSeriesDetails } from '../../components/series/driver-series-details';
import { EmptyState } from '../../components/shared/empty-state';
import { FormScreen } from '../../components/shared/form-screen';
import { QueryState } from '../../components/shared/query-state';
import { CardSkeletons } from '../../components/shared/skeleton';
import { useDriverSeries } from '../../hooks/series/use-driver-series';
import type { ScreenProps } from '../../navigation/types';

export function DriveSeriesScreen({ route, navigation }: ScreenProps<'DriveSeries'>) {
  const { t } = useTranslation('series');
  const query = useDriverSeries(route.params.seriesId);
  const emptyState = (
    <EmptyState
      icon="repeat"
      title={t('drive.emptyTitle')}
      message={t('drive.emptyMessage')}
      action={{
        label: t('drive.emptyAction'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Drive' }),
      }}
    />
  );

  return (
    <FormScreen title={t('title')}>
      <QueryState query={query} skeleton={<CardSkeletons />} empty={emptyState}>
        {(series) => <DriverSeriesDetails series={series} />}
      </QueryState>
    </FormScreen>
  );
}
