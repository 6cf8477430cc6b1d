import { createFirestoreError } from '../../tests/memory-store';
import { createRefusal } from '../../tests/test-api';
import { getErrorMessage } from './error-message';
import { formatDistance, formatDuration, formatMoney } from './format-number';
import { getInitials } from './format-text';
import { formatDay, formatDayAndTime, formatTime } from './format-time';
import { formatUnit } from './format-unit';
import { getValidationMessage } from './validation-message';

const BERLIN = 'Europe/Berlin';

function setPhoneSettings({ languageTag = 'en-GB', uses24hourClock = true } = {}) {
  const localization = jest.requireMock('expo-localization');
  jest.spyOn(localization, 'getLocales').mockReturnValue([{ languageTag }]);
  jest.spyOn(localization, 'getCalendars').mockReturnValue([{ uses24hourClock }]);
}

beforeEach(() => setPhoneSettings());

test.each([
  ['14B', 'Unit 14B'],
  ['B 2', 'Unit B 2'],
  ['Flat 2', 'Flat 2'],
  ['Unit 7', 'Unit 7'],
  ['Ático 1', 'Ático 1'],
])('the unit %s is formatted as %s', (unit, expected) => {
  expect(formatUnit(unit)).toBe(expected);
});

describe('numbers', () => {
  test.each([
    ['en-GB', 615, 'EUR', '€6.15'],
    ['de-DE', 615, 'EUR', '6,15\u00a0€'],
    ['en-US', 615, 'JPY', '¥615'],
  ])('in %s, %d minor units of %s are %s', (languageTag, amountMinor, currency, expected) => {
    setPhoneSettings({ languageTag });

    expect(formatMoney(amountMinor, currency)).toBe(expected);
  });

  test('a distance uses the locale’s decimal separator', () => {
    setPhoneSettings({ languageTag: 'de-DE' });

    expect(formatDistance(10.7)).toBe('10,7 km');
  });

  test.each([
    [7, '7 min'],
    [59.6, '1 h'],
    [75, '1 h 15 min'],
  ])('%d minutes are %s', (durationMin, expected) => {
    expect(formatDuration(durationMin)).toBe(expected);
  });
});

describe('times', () => {
  test('follow the phone’s 12-hour clock', () => {
    setPhoneSettings({ languageTag: 'en-US', uses24hourClock: false });

    expect(formatTime(Date.parse('2027-01-14T16:30Z'), BERLIN)).toMatch(/^5:30\sPM$/);
  });

  test('change day at midnight in the given time zone', () => {
    const nowMs = Date.parse('2027-01-14T22:00Z');
    const timeMs = Date.parse('2027-01-14T23:10Z');

    expect(formatDayAndTime(timeMs, BERLIN, nowMs)).toBe('Tomorrow, 00:10');
    expect(formatDayAndTime(timeMs, 'America/New_York', nowMs)).toBe('Today, 18:10');
  });

  test('count calendar days across a clock change', () => {
    const nowMs = Date.parse('2027-03-27T23:30+01:00');

    expect(formatDay(Date.parse('2027-03-28T12:00+02:00'), BERLIN, nowMs)).toBe('Tomorrow');
  });

  test('include the year when it is not the current one', () => {
    expect(formatDay(Date.parse('2026-11-03T12:00Z'), BERLIN, Date.parse('2027-01-14'))).toBe(
      '3 Nov 2026',
    );
  });
});

test.each([
  [' maya  van der berg ', 'MB'],
  ['Émile', 'É'],
])('the initials of "%s" are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

describe('error text', () => {
  test('translates the reason of a refusal', () => {
    expect(getErrorMessage(createRefusal('offerUnavailable'))).toBe('Offer no longer available');
  });

  test('reports an unreachable database as a connection problem', () => {
    expect(getErrorMessage(createFirestoreError('unavailable'))).toMatch(/Check your connection/);
  });

  test.each([[new Error('secret')], [createRefusal('reasonFromNewerServer')], [null]])(
    'is generic for %s',
    (error) => {
      expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
    },
  );

  test('replaces a message from zod itself', () => {
    expect(getValidationMessage('Invalid input: expected string')).toBe(
      getValidationMessage('invalid'),
    );
  });
});
