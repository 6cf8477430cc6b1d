import { MINUTE_MS } from '@liftgate/domain/time';
import { errors, jwtVerify, SignJWT } from 'jose';

import type { Services } from '../../services/services';

const VIEW_TOKEN_TTL_MS = 5 * MINUTE_MS;
const AUDIENCE = 'identity-document';
// An HS384 signature fills its base64 text exactly, so no altered character leaves it valid.
const ALGORITHM = 'HS384';

export interface ViewGrant {
  documentId: string;
  viewerId: string;
}

export function signViewToken({ clock, config }: Services, grant: ViewGrant): Promise<string> {
  return new SignJWT({ ...grant })
    .setProtectedHeader({ alg: ALGORITHM })
    .setAudience(AUDIENCE)
    .setExpirationTime(new Date(clock.getTime() + VIEW_TOKEN_TTL_MS))
    .sign(Buffer.from(config.signingSecret));
}

/** Returns `null` when `token` is expired, altered or malformed. */
export async function verifyViewToken(
  { clock, config }: Services,
  token: string,
): Promise<ViewGrant | null> {
  try {
    const { payload } = await jwtVerify<ViewGrant>(token, Buffer.from(config.signingSecret), {
      algorithms: [ALGORITHM],
      audience: AUDIENCE,
      currentDate: new Date(clock.getTime()),
    });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
