import { expect, test } from 'vitest';

import { getDayRange, getPeriodRange } from './periods';
import { HOUR_MS } from './time';

const NEW_YEAR_IN_BERLIN = Date.parse('2027-01-01T00:30:00+01:00');

test.each([
  ['thisMonth', '2027-01-01', '2027-02-01'],
  ['lastMonth', '2026-12-01', '2027-01-01'],
  ['thisYear', '2027-01-01', '2028-01-01'],
  ['lastYear', '2026-01-01', '2027-01-01'],
])('%s runs from local midnight on %s to %s', (period, startDate, endDate) => {
  expect(getPeriodRange(period, NEW_YEAR_IN_BERLIN, 'Europe/Berlin')).toEqual({
    startMs: Date.parse(`${startDate}T00:00:00+01:00`),
    endMs: Date.parse(`${endDate}T00:00:00+01:00`),
  });
});

test('the day on which clocks go forward lasts 23 hours', () => {
  const { startMs, endMs } = getDayRange(Date.parse('2027-03-28T12:00:00Z'), 'Europe/Berlin');

  expect(endMs - startMs).toBe(23 * HOUR_MS);
});
