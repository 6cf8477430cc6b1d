import { PASSKEY_CHALLENGE_LIFETIME_MS, type PasskeyAssertion } from '@liftgate/domain/passkeys';

import { ProcedureError } from '../../api/procedure-error';
import { readDocument } from '../../database/read-documents';
import type { Services } from '../../services/services';
import { requireActiveUser } from '../accounts/require-active-user';
import { checkRateLimit } from '../rate-limits/consume-rate-limit';
import { createChallenge, verifyChallenge } from './challenges';
import { loadWebAuthn } from './load-webauthn';
import { getPasskeyId, type Passkey, rejectPasskey, requireRelyingParty } from './passkey';

/** Synced passkeys never advance their signature count, so only this stops a replay. */
const CHALLENGE_USE_LIMIT = {
  name: 'passkeyChallenge',
  maxCount: 1,
  windowMs: PASSKEY_CHALLENGE_LIFETIME_MS,
};

export async function createSignInOptions(services: Services) {
  const { generateAuthenticationOptions } = await loadWebAuthn();
  return generateAuthenticationOptions({
    rpID: requireRelyingParty(services).relyingPartyId,
    challenge: await createChallenge(services, 'passkeySignIn'),
    timeout: PASSKEY_CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  });
}

async function verifyAssertion(services: Services, passkey: Passkey, assertion: PasskeyAssertion) {
  const { relyingPartyId, origins } = requireRelyingParty(services);
  const { verifyAuthenticationResponse } = await loadWebAuthn();
  let challengeId = '';
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    response: { ...assertion, type: 'public-key', clientExtensionResults: {} },
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(Buffer.from(passkey.publicKey, 'base64url')),
      counter: passkey.signatureCount,
    },
    expectedRPID: relyingPartyId,
    expectedOrigin: origins,
    async expectedChallenge(challenge) {
      challengeId = await verifyChallenge(services, 'passkeySignIn', challenge);
      return true;
    },
  }).catch(rejectPasskey);
  if (!verified) rejectPasskey();
  return { challengeId, signatureCount: authenticationInfo.newCounter };
}

export async function signInWithPasskey(services: Services, assertion: PasskeyAssertion) {
  const { database, auth, clock } = services;
  const reference = database.collection('passkeys').doc(getPasskeyId(assertion.id));

  const userId = await database.runTransaction(async (transaction) => {
    const passkey = await readDocument(transaction, reference);
    if (!passkey) throw new ProcedureError('passkeyUnknown');
    const { challengeId, signatureCount } = await verifyAssertion(services, passkey, assertion);
    await requireActiveUser(transaction, services, passkey.userId);
    const recordUse = await checkRateLimit(transaction, services, CHALLENGE_USE_LIMIT, challengeId);

    recordUse();
    transaction.update(reference, { signatureCount, lastUsedAt: clock.getTime() });
    return passkey.userId;
  });
  return { customToken: await auth.createCustomToken(userId) };
}
