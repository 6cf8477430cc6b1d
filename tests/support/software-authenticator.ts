import { createHash, generateKeyPairSync, type KeyObject, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

import type { Api } from '../../dev/seed/builders/people';

export const PASSKEY_CONFIG = {
  relyingPartyId: 'liftgate.example',
  origins: ['https://liftgate.example'],
  appleAppId: 'TEAM123456.app.liftgate',
  androidPackageName: 'app.liftgate',
  androidCertificateFingerprints: ['AB:CD'],
};

type RelyingParty = Pick<typeof PASSKEY_CONFIG, 'relyingPartyId' | 'origins'>;

interface Challenge {
  challenge: string;
}

const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredential: 0x40 };

function hashBytes(bytes: string | Buffer) {
  return createHash('sha256').update(bytes).digest();
}

function encodeCoseKey(publicKey: KeyObject) {
  const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
  const [keyType, algorithm, curve, xCoordinate, yCoordinate] = [1, 3, -1, -2, -3];
  return isoCBOR.encode(
    new Map<number, number | Buffer>([
      [keyType, 2],
      [algorithm, -7],
      [curve, 1],
      [xCoordinate, Buffer.from(x, 'base64url')],
      [yCoordinate, Buffer.from(y, 'base64url')],
    ]),
  );
}

/** One ES256 passkey whose signature count stays 0, as a synced passkey's does. */
export function createSoftwareAuthenticator(
  credentialId = randomBytes(16),
  relyingParty: RelyingParty = PASSKEY_CONFIG,
) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = credentialId.toString('base64url');

  function createClientData(
    type: string,
    { challenge }: Challenge,
    origin = relyingParty.origins[0],
  ) {
    return Buffer.from(JSON.stringify({ type, challenge, origin }));
  }

  function createAuthenticatorData(flags: number) {
    return Buffer.concat([hashBytes(relyingParty.relyingPartyId), Buffer.of(flags, 0, 0, 0, 0)]);
  }

  function createCredential(options: Challenge) {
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

  function createAssertion(
    options: Challenge,
    { origin = relyingParty.origins[0], isUserVerified = true } = {},
  ) {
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

export async function enrolPasskey(
  user: { api: Api },
  authenticator = createSoftwareAuthenticator(),
) {
  const options = await user.api.passkeys.createRegistrationOptions();
  await user.api.passkeys.registerPasskey({
    name: 'iPhone',
    credential: authenticator.createCredential(options),
  });
  return authenticator;
}
