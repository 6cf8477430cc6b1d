import { z } from 'zod';

const DECIMAL_PATTERN = /^(?:\d+[.,]?|\d*[.,]\d{1,4})$/;
/** `1,250` is 1.25 in Germany and 1250 in Britain. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const COMMA_GROUPED_PATTERN = /^\d{1,3}(?:,\d{2,3})*,\d{3}(?:\.\d+)?$/;
const POINT_GROUPED_PATTERN = /^\d{1,3}(?:\.\d{3})+(?:,\d+)?$/;

function removeGroupSeparators(text: string): string {
  if (DECIMAL_PATTERN.test(text)) return text;
  if (COMMA_GROUPED_PATTERN.test(text)) return text.replaceAll(',', '');
  return POINT_GROUPED_PATTERN.test(text) ? text.replaceAll('.', '') : text;
}

/** Parses a typed amount with a decimal point or comma, and up to 4 decimal places. */
export const amountTextSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s'’]/g, ''))
  .refine((text) => !AMBIGUOUS_PATTERN.test(text), 'amountAmbiguous')
  .overwrite(removeGroupSeparators)
  .regex(DECIMAL_PATTERN, 'amountInvalid')
  .transform((text) => Number(text.replace(',', '.')));

/** Returns text that `amountTextSchema` parses back to `amount`. */
export function toAmountText(amount: number): string {
  if (Number.isInteger(amount)) return String(amount);
  return amount.toFixed(4).replace(/00$/, '');
}
