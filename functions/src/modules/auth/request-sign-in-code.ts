import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_CODE_LIMIT,
  type SignInCodeRequest,
} from '@liftgate/domain/sign-in';
import { MINUTE_MS } from '@liftgate/domain/time';
import * as logger from 'firebase-functions/logger';

import { ProcedureError } from '../../api/procedure-error';
import { translateText } from '../../locales/translate';
import { describeError } from '../../services/describe-error';
import { generateDigitCode } from '../../services/generate-digit-code';
import type { Services } from '../../services/services';
import { consumeRateLimit } from '../rate-limits/consume-rate-limit';
import { hashEmail, hashSignInCode } from './sign-in-code';

async function sendCode({ mail }: Services, { email, language }: SignInCodeRequest, code: string) {
  const values = { code, lifetimeMin: SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS };
  try {
    await mail.sendMail({
      to: email,
      subject: translateText(language, 'signInCode.subject', values),
      text: translateText(language, 'signInCode.text', values),
    });
  } catch (error) {
    logger.error('Sending a sign-in code failed', { error: describeError(error) });
    throw new ProcedureError('mailUnavailable');
  }
}

/** Reads no account, so neither the response nor its timing reveals whether `email` has one. */
export async function requestSignInCode(
  services: Services,
  request: SignInCodeRequest,
): Promise<void> {
  const { database, clock, config } = services;
  const emailHash = hashEmail(config, request.email);
  await consumeRateLimit(services, SIGN_IN_CODE_LIMIT, emailHash);

  const code = generateDigitCode(SIGN_IN_CODE_LENGTH);
  // Sending comes first, so that a failed resend leaves the previous code valid.
  await sendCode(services, request, code);
  await database
    .collection('signInCodes')
    .doc(emailHash)
    .set({
      codeHash: hashSignInCode(config, request.email, code),
      wrongAttemptCount: 0,
      expiresAt: clock.getTime() + SIGN_IN_CODE_LIFETIME_MS,
    });
}
