import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';

import { listOccurrences } from './recurrence';
import { DAY_MS } from './time';

const DAILY = {
  pattern: 'daily',
  weekdays: [],
  timeOfDay: '07:40',
  endDate: '2027-12-31',
  timeZone: 'America/New_York',
};

function listTimesByDate(overrides, now) {
  return Object.fromEntries(
    listOccurrences({ ...DAILY, ...overrides }, new Date(now)).map(({ localDate, scheduledAt }) => [
      localDate,
      scheduledAt.toISOString().slice(11, 16),
    ]),
  );
}

test('lists the chosen weekdays of the next 7 days', () => {
  const times = listTimesByDate({ pattern: 'weekly', weekdays: [1, 3] }, '2027-01-10T12:00Z');

  expect(Object.keys(times)).toEqual(['2027-01-11', '2027-01-13']);
});

test('excludes now and includes the instant 7 days later', () => {
  const dates = Object.keys(listTimesByDate({}, '2027-01-11T12:40Z'));

  expect([dates[0], dates.at(-1)]).toEqual(['2027-01-12', '2027-01-18']);
});

test('includes the end date', () => {
  const times = listTimesByDate({ endDate: '2027-01-12' }, '2027-01-11T00:00Z');

  expect(Object.keys(times)).toEqual(['2027-01-11', '2027-01-12']);
});

test.each([
  ['2027-03-11T00:00Z', { '2027-03-12': '12:40', '2027-03-15': '11:40' }],
  ['2027-11-04T00:00Z', { '2027-11-05': '11:40', '2027-11-08': '12:40' }],
])('keeps 07:40 local time across the clock change after %s', (now, expectedTimes) => {
  expect(listTimesByDate({}, now)).toMatchObject(expectedTimes);
});

test('moves a skipped time forward', () => {
  expect(listTimesByDate({ timeOfDay: '02:30' }, '2027-03-11T00:00Z')['2027-03-14']).toBe('07:30');
});

test('takes the first instant of a repeated time', () => {
  expect(listTimesByDate({ timeOfDay: '01:30' }, '2027-11-04T00:00Z')['2027-11-07']).toBe('05:30');
});

test('consecutive windows list each date exactly once', () => {
  const property = fc.property(
    fc.constantFrom('America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland', 'Asia/Kathmandu'),
    fc.constantFrom('00:00', '02:30', '07:40', '23:59'),
    fc.integer({ min: Date.UTC(2027, 0, 1), max: Date.UTC(2027, 10, 30) }),
    (timeZone, timeOfDay, now) => {
      const dates = [now, now + 7 * DAY_MS]
        .flatMap((start) => listOccurrences({ ...DAILY, timeZone, timeOfDay }, new Date(start)))
        .map(({ localDate }) => localDate);
      const firstDate = DateTime.fromISO(dates[0], { zone: 'utc' });

      expect(dates).toEqual(dates.map((_, days) => firstDate.plus({ days }).toISODate()));
      expect(dates.length).toBeGreaterThanOrEqual(13);
    },
  );

  fc.assert(property, { seed: 2027 });
});
