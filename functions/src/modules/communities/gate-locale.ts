import type { Coordinates } from '@liftgate/domain/geography';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { iso1A2Code } from '@rapideditor/country-coder';
import countryToCurrency from 'country-to-currency';

import { ApiError } from '../../api/api-error';

const CURRENCY_BY_COUNTRY: Record<string, string> = countryToCurrency;
const CURRENCY_CODES = [...new Set(Object.values(CURRENCY_BY_COUNTRY))].sort();

export function getGateLocale({ lat, lng }: Coordinates) {
  // A territory can have its own calling code and currency.
  const countryCode = iso1A2Code([lng, lat], { level: 'territory' });
  if (countryCode === null) throw new ApiError('gateOutsideCountry');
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
