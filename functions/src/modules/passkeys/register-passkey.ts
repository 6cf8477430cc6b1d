import {
  MAX_PASSKEY_COUNT,
  PASSKEY_CHALLENGE_LIFETIME_MS,
  type PasskeyRegistration,
} from '@liftgate/domain/passkeys';

import { ProcedureError } from '../../api/procedure-error';
import type { UserContext } from '../../api/trpc';
import { readDocument, readDocuments, requireData } from '../../database/read-documents';
import { requireActiveUser } from '../accounts/require-active-user';
import { createChallenge, verifyChallenge } from './challenges';
import { loadWebAuthn } from './load-webauthn';
import { getPasskeyId, queryPasskeys, rejectPasskey, requireRelyingParty } from './passkey';

function requireCapacity(passkeyCount: number): void {
  if (passkeyCount >= MAX_PASSKEY_COUNT) {
    throw new ProcedureError('tooManyPasskeys', { maxCount: MAX_PASSKEY_COUNT });
  }
}

export async function createRegistrationOptions({ services, userId }: UserContext) {
  const { relyingPartyId } = requireRelyingParty(services);
  const [details, passkeys] = await Promise.all([
    services.database.collection('userDetails').doc(userId).get(),
    queryPasskeys(services, userId).get(),
  ]);
  requireCapacity(passkeys.size);

  const { email } = requireData(details);
  const { generateRegistrationOptions } = await loadWebAuthn();
  return generateRegistrationOptions({
    rpName: 'Liftgate',
    rpID: relyingPartyId,
    userID: new TextEncoder().encode(userId),
    userName: email,
    userDisplayName: email,
    challenge: await createChallenge(services, `passkeyRegistration:${userId}`),
    timeout: PASSKEY_CHALLENGE_LIFETIME_MS,
    excludeCredentials: passkeys.docs.map((passkey) => ({ id: passkey.data().credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
}

async function verifyCredential(
  { services, userId }: UserContext,
  credential: PasskeyRegistration['credential'],
) {
  const { relyingPartyId, origins } = requireRelyingParty(services);
  const { verifyRegistrationResponse } = await loadWebAuthn();
  const { registrationInfo } = await verifyRegistrationResponse({
    response: { ...credential, type: 'public-key', clientExtensionResults: {} },
    expectedRPID: relyingPartyId,
    expectedOrigin: origins,
    async expectedChallenge(challenge) {
      await verifyChallenge(services, `passkeyRegistration:${userId}`, challenge);
      return true;
    },
  }).catch(rejectPasskey);
  return registrationInfo?.credential ?? rejectPasskey();
}

export async function registerPasskey(context: UserContext, input: PasskeyRegistration) {
  const { services, userId } = context;
  const credential = await verifyCredential(context, input.credential);
  const reference = services.database.collection('passkeys').doc(getPasskeyId(credential.id));

  await services.database.runTransaction(async (transaction) => {
    await requireActiveUser(transaction, services, userId);
    const existing = await readDocument(transaction, reference);
    if (existing?.userId === userId) return;
    if (existing) rejectPasskey();
    requireCapacity((await readDocuments(transaction, queryPasskeys(services, userId))).length);

    transaction.create(reference, {
      id: reference.id,
      userId,
      name: input.name,
      credentialId: credential.id,
      publicKey: Buffer.from(credential.publicKey).toString('base64url'),
      signatureCount: credential.counter,
      createdAt: services.clock.getTime(),
      lastUsedAt: null,
    });
  });
}
