import { z } from 'zod';

import { DEFAULT_LANGUAGE } from './languages';
import { createDigitCodeSchema } from './schemas';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_WRONG_ATTEMPTS_PER_CODE = 5;
export const SIGN_IN_CODE_LIMIT = { name: 'signInCode', maxCount: 5, windowMs: HOUR_MS };
export const WRONG_ATTEMPT_LIMIT = { name: 'signInAttempt', maxCount: 20, windowMs: DAY_MS };

const MAX_EMAIL_LENGTH = 254;

const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(MAX_EMAIL_LENGTH, 'tooLong')
  .regex(z.regexes.html5Email, 'invalidEmail')
  .regex(/\.[^.@]{2,}$/, 'invalidEmail');

const signInCodeSchema = createDigitCodeSchema(SIGN_IN_CODE_LENGTH, 'invalidSignInCode');

/** `Intl` throws for a tag such as `en-12`, which would fail each of the user's emails. */
function isWellFormedLanguageTag(tag: string): boolean {
  try {
    return Intl.getCanonicalLocales(tag).length === 1;
  } catch {
    return false;
  }
}

/** A BCP 47 language tag, which selects the language of the user's mail. */
export const languageSchema = z
  .string()
  .regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,3}$/, 'invalid')
  .refine(isWellFormedLanguageTag, 'invalid')
  .default(DEFAULT_LANGUAGE);

export const signInCodeRequestSchema = z.strictObject({
  email: emailSchema,
  language: languageSchema,
});
export type SignInCodeRequest = z.infer<typeof signInCodeRequestSchema>;

export const signInCodeVerificationSchema = signInCodeRequestSchema.extend({
  code: signInCodeSchema,
});
export type SignInCodeVerification = z.infer<typeof signInCodeVerificationSchema>;
