import { z } from 'zod';

const MAX_EPOCH_MS = Date.UTC(2200, 0, 1);

/** A document id. The pattern excludes `/` and the `__name__` form that Firestore reserves. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/, 'invalid');

/** An id that the app generates. It has no `_`, so it cannot collide with a derived id. */
export const clientIdSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{7,63}$/, 'invalid');

export const epochMsSchema = z.int().min(0).max(MAX_EPOCH_MS);

export const localDateSchema = z.iso.date('invalid');

export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalid');

/** ISO weekdays, returned in order and without duplicates. */
export const weekdaysSchema = z
  .array(z.int().min(1).max(7))
  .max(7)
  .overwrite((weekdays) => [...new Set(weekdays)].sort());

/** Half of an emoji, which a length limit can cut off. It has no UTF-8 form. */
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;
/** Control characters, and the direction controls that would reorder the text around a value. */
const CONTROL_PATTERN = /[\0-\x08\x0e-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]/g;
/** Joiners and direction marks belong in emoji and some scripts, but show nothing on their own. */
const INVISIBLE_TEXT_PATTERN = /^[\s\u00ad\u200b-\u200f\u2060\u2800\u3164]*$/;

function cleanText(text: string): string {
  const cleanedText = text
    .replace(LONE_SURROGATE_PATTERN, '')
    .replace(CONTROL_PATTERN, '')
    .normalize('NFC')
    .trim();
  return INVISIBLE_TEXT_PATTERN.test(cleanedText) ? '' : cleanedText;
}

/** Text that may be empty or span lines. Schema messages are keys that the app translates. */
export function createTextSchema(maxLength: number) {
  return z.string().overwrite(cleanText).max(maxLength, 'tooLong');
}

/** One required line of text, with each run of white space reduced to one space. */
export function createLineSchema(maxLength: number) {
  return z
    .string()
    .overwrite((text) => cleanText(text).replace(/\s+/g, ' '))
    .min(1, 'required')
    .max(maxLength, 'tooLong');
}

/** A code of `length` digits, typed or pasted with any spaces and hyphens. */
export function createDigitCodeSchema(length: number, message: string) {
  return z
    .string()
    .normalize('NFKC')
    .overwrite((text) => text.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${length}}$`), message);
}
