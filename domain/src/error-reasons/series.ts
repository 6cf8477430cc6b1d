export const SERIES_ERROR_CODES = {
  endDateTooFar: 'BAD_REQUEST',
  seriesHasNoDates: 'BAD_REQUEST',
  tooManySeries: 'PRECONDITION_FAILED',
  tooManySeriesChanges: 'PRECONDITION_FAILED',
  seriesEnded: 'CONFLICT',
  dateOutsideSeries: 'BAD_REQUEST',
  seriesOfferExists: 'CONFLICT',
  weekdaysTaken: 'CONFLICT',
  arrangementTimeConflict: 'CONFLICT',
  tooManyCommutes: 'PRECONDITION_FAILED',
} as const;
