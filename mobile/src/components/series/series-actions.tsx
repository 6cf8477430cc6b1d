import { useTranslation } from 'react-i18next';

import { useEndSeries } from '../../hooks/series/use-end-series';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button } from '../shared/button';
import { ListGroup, ListRow } from '../shared/list-row';
import { SectionHeading } from '../shared/section-heading';
import { Stack } from '../shared/stack';

export function SeriesActions({ seriesId }: { seriesId: string }) {
  const { t } = useTranslation('series');
  const navigation = useAppNavigation();
  const { endSeries, isEnding } = useEndSeries(seriesId);
  return (
    <Stack gap="sm">
      <SectionHeading title={t('manage.title')} />
      <ListGroup>
        <ListRow
          icon="create-outline"
          title={t('change.title')}
          subtitle={t('change.hint')}
          onPress={() => navigation.navigate('ChangeSeries', { seriesId })}
        />
        <ListRow
          icon="pause-outline"
          title={t('pause.title')}
          subtitle={t('pause.hint')}
          onPress={() => navigation.navigate('PauseSeries', { seriesId })}
        />
      </ListGroup>
      <Button
        label={t('end.action')}
        variant="destructiveText"
        size="small"
        requiresNetwork
        isLoading={isEnding}
        onPress={() => void endSeries()}
      />
    </Stack>
  );
}
