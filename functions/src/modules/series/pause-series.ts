import type { SeriesPause } from '@liftgate/domain/documents/series';
import type { SeriesPauseInput } from '@liftgate/domain/series-inputs';
import { MAX_SERIES_PAUSES } from '@liftgate/domain/series-schedule';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { updateOwnSeries } from './update-own-series';

function omitPause(pauses: SeriesPause[], { startDate, endDate }: SeriesPause): SeriesPause[] {
  return pauses.filter((pause) => pause.startDate !== startDate || pause.endDate !== endDate);
}

export function pauseSeries(
  context: MemberContext,
  { seriesId, ...pause }: SeriesPauseInput,
): Promise<void> {
  return updateOwnSeries(context, seriesId, (series, today) => {
    if (pause.endDate < today || pause.startDate > series.endDate) {
      throw new ProcedureError('dateOutsideSeries');
    }
    const pauses = [...omitPause(series.pauses, pause), pause]
      .filter(({ endDate }) => endDate >= today)
      .sort((first, second) => first.startDate.localeCompare(second.startDate));
    if (pauses.length > MAX_SERIES_PAUSES) throw new ProcedureError('tooManySeriesChanges');
    return { pauses };
  });
}

export function removePause(
  context: MemberContext,
  { seriesId, ...pause }: SeriesPauseInput,
): Promise<void> {
  return updateOwnSeries(context, seriesId, ({ pauses }) => ({ pauses: omitPause(pauses, pause) }));
}
