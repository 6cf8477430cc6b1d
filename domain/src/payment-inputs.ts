import { z } from 'zod';

import { createLineSchema } from './schemas';

const MAX_HOLDER_NAME_LENGTH = 80;
const MAX_ACCOUNT_DETAILS_LENGTH = 120;
const MAX_CARD_TOKEN_LENGTH = 500;

const IBAN_PATTERN = /^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/;

/** Returns `text` without its label and separators if it has the shape of an IBAN, or `null`. */
function parseIban(text: string): string | null {
  const compact = text
    .toUpperCase()
    .replace(/^IBAN:?/, '')
    .replace(/[\s-]/g, '');
  return IBAN_PATTERN.test(compact) ? compact : null;
}

/** ISO 13616: with the first four characters moved to the end, the number is 1 modulo 97. */
function hasValidCheckDigits(iban: string): boolean {
  const digits = [...iban.slice(4), ...iban.slice(0, 4)].map((character) =>
    parseInt(character, 36),
  );
  return BigInt(digits.join('')) % 97n === 1n;
}

/** Free text, because account numbers differ by country. An IBAN is checked and regrouped. */
const accountDetailsSchema = createLineSchema(MAX_ACCOUNT_DETAILS_LENGTH)
  .refine((text) => {
    const iban = parseIban(text);
    return iban === null || hasValidCheckDigits(iban);
  }, 'ibanInvalid')
  .overwrite((text) => parseIban(text)?.replace(/.{4}(?=.)/g, '$& ') ?? text);

const bankSchema = z.strictObject({
  method: z.literal('bank'),
  holderName: createLineSchema(MAX_HOLDER_NAME_LENGTH),
  accountDetails: accountDetailsSchema,
});
const cashSchema = z.strictObject({ method: z.literal('cash') });

export const payoutAccountSchema = z.discriminatedUnion('method', [bankSchema, cashSchema]);

/** The form keeps its bank fields while cash is chosen, and this drops them on submit. */
export const payoutFormSchema = z.discriminatedUnion('method', [bankSchema, cashSchema.strip()]);

export const saveCardSchema = z.strictObject({
  token: z.string().min(1).max(MAX_CARD_TOKEN_LENGTH),
});
