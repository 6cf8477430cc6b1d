import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSeriesRides } from '../../hooks/series/use-series-rides';
import { ListGroup } from '../shared/list-row';
import { QueryState } from '../shared/query-state';
import { SectionHeading } from '../shared/section-heading';
import { Stack } from '../shared/stack';
import { OccurrenceRow } from './occurrence-row';

interface ComingRidesProps {
  seriesId: string;
  /** Follows the list. Without it, a series with no coming rides renders nothing. */
  footnote?: ReactNode;
}

export function ComingRides({ seriesId, footnote }: ComingRidesProps) {
  const { t } = useTranslation('series');
  const query = useSeriesRides(seriesId);
  if (!footnote && query.data?.length === 0) return null;

  return (
    <Stack gap="sm">
      <SectionHeading title={t('rides.title')} />
      <QueryState query={query} isCompact empty={null}>
        {(rides) => (
          <ListGroup>
            {rides.map((ride) => (
              <OccurrenceRow key={ride.id} ride={ride} />
            ))}
          </ListGroup>
        )}
      </QueryState>
      {footnote}
    </Stack>
  );
}
