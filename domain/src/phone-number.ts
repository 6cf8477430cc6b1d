import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

export const MAX_PHONE_INPUT_LENGTH = 40;

// A number copied from a phone's contacts is wrapped in these.
const DIRECTION_MARK_PATTERN = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Returns `text` as E.164, or `null`. A number with no prefix belongs to `countryCode`. */
export function normalizePhoneNumber(text: string, countryCode: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(
    text.normalize('NFKC').replace(DIRECTION_MARK_PATTERN, '').trim(),
    { defaultCountry: isSupportedCountry(countryCode) ? countryCode : undefined },
  );
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Groups the digits of an E.164 number: `+491713920045` gives `+49 171 3920045`. */
export function formatPhoneNumber(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
