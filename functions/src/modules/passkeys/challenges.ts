import { randomUUID } from 'node:crypto';

import { PASSKEY_CHALLENGE_LIFETIME_MS } from '@liftgate/domain/passkeys';
import { jwtVerify, SignJWT } from 'jose';

import type { Services } from '../../services/services';

type ChallengeAudience = 'passkeySignIn' | `passkeyRegistration:${string}`;

/** A challenge is a signed token, so that a signed-out caller causes no database write. */
export function createChallenge(
  { clock, config }: Services,
  audience: ChallengeAudience,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setJti(randomUUID())
    .setAudience(audience)
    .setExpirationTime(new Date(clock.getTime() + PASSKEY_CHALLENGE_LIFETIME_MS))
    .sign(Buffer.from(config.signingSecret));
}

/** Returns the challenge's id. Throws when it is altered, expired or for another `audience`. */
export async function verifyChallenge(
  { clock, config }: Services,
  audience: ChallengeAudience,
  encodedChallenge: string,
): Promise<string> {
  const { payload } = await jwtVerify<{ jti: string }>(
    Buffer.from(encodedChallenge, 'base64url'),
    Buffer.from(config.signingSecret),
    { audience, algorithms: ['HS256'], currentDate: new Date(clock.getTime()) },
  );
  return payload.jti;
}
