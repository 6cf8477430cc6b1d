import { timingSafeEqual } from 'node:crypto';

import {
  MAX_WRONG_ATTEMPTS_PER_CODE,
  type SignInCodeVerification,
  WRONG_ATTEMPT_LIMIT,
} from '@liftgate/domain/sign-in';

import { ProcedureError } from '../../api/procedure-error';
import { readDocument } from '../../database/read-documents';
import type { Services } from '../../services/services';
import { checkRateLimit } from '../rate-limits/consume-rate-limit';
import { findOrCreateUser } from './find-or-create-user';
import { hashEmail, hashSignInCode } from './sign-in-code';

/** Returns false for a wrong code: throwing would roll back the record of the attempt. */
function consumeCode(services: Services, { email, code }: SignInCodeVerification) {
  const { database, clock, config } = services;
  const emailHash = hashEmail(config, email);
  const reference = database.collection('signInCodes').doc(emailHash);

  return database.runTransaction(async (transaction) => {
    const recordAttempt = await checkRateLimit(
      transaction,
      services,
      WRONG_ATTEMPT_LIMIT,
      emailHash,
    );
    const stored = await readDocument(transaction, reference);
    if (
      !stored ||
      stored.expiresAt <= clock.getTime() ||
      stored.wrongAttemptCount >= MAX_WRONG_ATTEMPTS_PER_CODE
    ) {
      throw new ProcedureError('signInCodeExpired');
    }

    const codeHash = hashSignInCode(config, email, code);
    if (timingSafeEqual(Buffer.from(codeHash), Buffer.from(stored.codeHash))) {
      transaction.delete(reference);
      return true;
    }
    recordAttempt();
    transaction.update(reference, { wrongAttemptCount: stored.wrongAttemptCount + 1 });
    return false;
  });
}

export async function verifySignInCode(services: Services, input: SignInCodeVerification) {
  const isCorrect = await consumeCode(services, input);
  if (!isCorrect) throw new ProcedureError('signInCodeInvalid');

  const userId = await findOrCreateUser(services, input.email, input.language);
  return { customToken: await services.auth.createCustomToken(userId) };
}
