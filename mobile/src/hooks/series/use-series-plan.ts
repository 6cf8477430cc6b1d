import { listNextOccurrences } from '@liftgate/domain/series-schedule';
import type { LocalDate } from '@liftgate/domain/time';

import { useCommunity } from '../../contexts/session-context';
import { planSeries, type SeriesPlan } from '../../utils/plan-series';
import type { RideDraft } from '../rides/use-ride-draft';
import { useNow } from '../use-now';

/** The preview names three dates; a fourth indicates that more follow. */
export const PREVIEW_DATE_COUNT = 3;

export function useSeriesPlan(draft: RideDraft): {
  plan: SeriesPlan | null;
  firstDates: LocalDate[];
} {
  const { timeZone } = useCommunity();
  const nowMs = useNow();
  const plan = planSeries(draft, timeZone);
  if (!plan) return { plan, firstDates: [] };

  const calendar = { ...plan, timeZone, changes: [], pauses: [] };
  const occurrences = listNextOccurrences(calendar, nowMs, PREVIEW_DATE_COUNT + 1);
  return { plan, firstDates: occurrences.map(({ localDate }) => localDate) };
}
