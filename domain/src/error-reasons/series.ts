export const SERIES_ERROR_CODES = {
  endDateTooFar: 'BAD_REQUEST',
  seriesHasNoDates: 'BAD_REQUEST',
  tooManySeries: 'PRECONDITION_FAILED',
} as const;
