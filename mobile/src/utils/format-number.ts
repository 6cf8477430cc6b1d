import { toMajorUnits } from '@liftgate/domain/money';
import { getLocales } from 'expo-localization';

import { i18n } from '../locales/i18n';

const MINUTES_PER_HOUR = 60;

export function formatDecimal(value: number, fractionDigits: number): string {
  return value.toLocaleString(getLocales()[0].languageTag, {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

export function formatMoney(amountMinor: number, currency: string): string {
  return toMajorUnits(amountMinor, currency).toLocaleString(getLocales()[0].languageTag, {
    style: 'currency',
    currency,
  });
}

export function formatInteger(value: number): string {
  return formatDecimal(value, 0);
}

/** Always kilometres, because the fare is priced per kilometre. */
export function formatDistance(distanceKm: number): string {
  return i18n.t('units.kilometres', { value: formatDecimal(distanceKm, 1) });
}

export function formatDuration(durationMin: number): string {
  const totalMinutes = Math.round(durationMin);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return i18n.t('units.minutes', { minutes });
  if (minutes === 0) return i18n.t('units.hours', { hours });
  return i18n.t('units.hoursAndMinutes', { hours, minutes });
}

export function formatRating(rating: number): string {
  return formatDecimal(rating, 1);
}
