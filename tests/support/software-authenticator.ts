import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

export const PASSKEY_CONFIG = {
  relyingPartyId: 'liftgate.example',
  origins: ['https://liftgate.example'],
  appleAppId: 'TEAM123456.app.liftgate',
  androidPackageName: 'app.liftgate',
  androidCertificateFingerprints: ['AB:CD'],
};

const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredential: 0x40 };

function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest();
}

function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  const [keyType, algorithm, curve, xCoordinate, yCoordinate] = [1, 3, -1, -2, -3];
  return isoCBOR.encode(
    new Map([
      [keyType, 2],
      [algorithm, -7],
      [curve, 1],
      [xCoordinate, Buffer.from(x, 'base64url')],
      [yCoordinate, Buffer.from(y, 'base64url')],
    ]),
  );
}

/** One ES256 passkey whose signature count stays 0, as a synced passkey's does. */
export function createSoftwareAuthenticator(credentialId = randomBytes(16)) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = credentialId.toString('base64url');

  function createClientData(type, { challenge }, origin = PASSKEY_CONFIG.origins[0]) {
    return Buffer.from(JSON.stringify({ type, challenge, origin }));
  }

  function createAuthenticatorData(flags) {
    return Buffer.concat([hashBytes(PASSKEY_CONFIG.relyingPartyId), Buffer.of(flags, 0, 0, 0, 0)]);
  }

  function createCredential(options) {
    const authData = Buffer.concat([
      createAuthenticatorData(FLAGS.userPresent | FLAGS.userVerified | FLAGS.hasCredential),
      Buffer.alloc(16),
      Buffer.of(0, credentialId.length),
      credentialId,
      encodeCoseKey(publicKey),
    ]);
    const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
    const response = {
      clientDataJSON: createClientData('webauthn.create', options).toString('base64url'),
      attestationObject: Buffer.from(isoCBOR.encode(attestation)).toString('base64url'),
    };
    return { id, rawId: id, response };
  }

  function createAssertion(options, { origin, isUserVerified = true } = {}) {
    const clientData = createClientData('webauthn.get', options, origin);
    const data = createAuthenticatorData(
      FLAGS.userPresent | (isUserVerified ? FLAGS.userVerified : 0),
    );
    const signature = sign('sha256', Buffer.concat([data, hashBytes(clientData)]), privateKey);
    const response = {
      clientDataJSON: clientData.toString('base64url'),
      authenticatorData: data.toString('base64url'),
      signature: signature.toString('base64url'),
    };
    return { id, rawId: id, response };
  }

  return { credentialId, createCredential, createAssertion };
}

export async function enrolPasskey(user, authenticator = createSoftwareAuthenticator()) {
  const options = await user.api.passkeys.createRegistrationOptions();
  await user.api.passkeys.registerPasskey({
    name: 'iPhone',
    credential: authenticator.createCredential(options),
  });
  return authenticator;
}
