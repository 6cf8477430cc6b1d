import type { RideSeries } from '@liftgate/domain/documents/series';
import type { ReactNode } from 'react';

import { useLiveDocument } from '../../hooks/data/use-live-document';
import { FormScreen } from '../shared/form-screen';
import { QueryState } from '../shared/query-state';
import { CardSkeletons } from '../shared/skeleton';
import { MissingSeries } from './missing-series';

interface SeriesLoaderProps {
  seriesId: string;
  title: string;
  /** Renders the whole screen, frame included. */
  children: (series: RideSeries) => ReactNode;
}

/** Shows the loading, missing, error and offline screens until the rider's series is there. */
export function SeriesLoader({ seriesId, title, children }: SeriesLoaderProps) {
  const query = useLiveDocument('rideSeries', seriesId);
  if (query.data) return children(query.data);
  return (
    <FormScreen title={title}>
      <QueryState query={query} skeleton={<CardSkeletons />} empty={<MissingSeries />} />
    </FormScreen>
  );
}
