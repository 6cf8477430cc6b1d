import type { Coordinates } from '@liftgate/domain/geography';
import countryToCurrency from 'country-to-currency';

import { ProcedureError } from '../../api/procedure-error';

const CURRENCY_BY_COUNTRY: Record<string, string> = countryToCurrency;
const CURRENCY_CODES = [...new Set(Object.values(CURRENCY_BY_COUNTRY))].sort();

export async function getGateLocale({ lat, lng }: Coordinates) {
  // Loaded on first use: both index the world's borders, which would slow every cold start.
  const { iso1A2Code } = await import('@rapideditor/country-coder');
  const { default: lookUpTimeZone } = await import('@photostructure/tz-lookup');
  // A territory can have its own calling code and currency.
  const countryCode = iso1A2Code([lng, lat], { level: 'territory' });
  if (countryCode === null) throw new ProcedureError('gateOutsideCountry');
  return {
    countryCode,
    timeZone: lookUpTimeZone(lat, lng),
    currency: CURRENCY_BY_COUNTRY[countryCode] ?? null,
  };
}

export function isKnownCurrency(code: string): boolean {
  return CURRENCY_CODES.includes(code);
}

/** The server names the currencies because Hermes has no `Intl.DisplayNames`. */
export function listCurrencies(language: string): { code: string; name: string }[] {
  const names = new Intl.DisplayNames(language, { type: 'currency' });
  return CURRENCY_CODES.map((code) => ({ code, name: names.of(code) ?? code }));
}
