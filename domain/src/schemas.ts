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

/** Text that may be empty or span lines. Schema messages are keys that the app translates. */
export function createTextSchema(maxLength: number) {
  return z.string().normalize('NFC').trim().max(maxLength, 'tooLong');
}

/** One required line of text, with each run of white space reduced to one space. */
export function createLineSchema(maxLength: number) {
  return z
    .string()
    .normalize('NFC')
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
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
