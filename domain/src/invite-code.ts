import { z } from 'zod';

export const INVITE_CODE_LENGTH = 8;
/** Omits `0`, `O`, `1`, `I` and `L`, which look alike. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const MAX_FAILED_LOOKUPS_PER_HOUR = 10;

const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
// White space, hyphens, dashes and the zero-width characters that chat apps insert.
const SEPARATOR_PATTERN = /[\s\u200b-\u2015\u2212-]/g;

function removeSeparators(text: string): string {
  return text.normalize('NFKC').replace(SEPARATOR_PATTERN, '');
}

/** Returns the code in `text`, ignoring case and separators, or `null` when it is not one. */
export function normalizeInviteCode(text: string): string | null {
  const code = removeSeparators(text).toUpperCase();
  return INVITE_CODE_PATTERN.test(code) ? code : null;
}

export const inviteCodeSchema = z
  .string()
  .refine((text) => removeSeparators(text).length >= INVITE_CODE_LENGTH, 'inviteCodeIncomplete')
  .transform(normalizeInviteCode)
  .pipe(z.string('inviteCodeUnknown'));
