import type { RideSeries } from '@liftgate/domain/documents/series';
import { addDays, type LocalDate } from '@liftgate/domain/time';

export function clampDate(date: LocalDate, minimum: LocalDate, maximum: LocalDate): LocalDate {
  if (date < minimum) return minimum;
  return date > maximum ? maximum : date;
}

/** Tomorrow, or the nearest date within the series: where a pause or a change starts by default. */
export function getDefaultFromDate(series: RideSeries, today: LocalDate): LocalDate {
  return clampDate(addDays(today, 1), series.startDate, series.endDate);
}
