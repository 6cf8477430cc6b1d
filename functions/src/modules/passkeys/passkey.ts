import { createHash } from 'node:crypto';

import { MAX_PASSKEY_COUNT, type PasskeySummary } from '@liftgate/domain/passkeys';

import { ProcedureError } from '../../api/procedure-error';
import type { Services } from '../../services/services';

/** `passkeys/{passkeyId}` */
export interface Passkey extends PasskeySummary {
  userId: string;
  /** Base64url. */
  credentialId: string;
  /** The COSE key, as base64url. */
  publicKey: string;
  signatureCount: number;
}

/** A credential id is chosen by the authenticator and may not be a valid document id. */
export function getPasskeyId(credentialId: string): string {
  return createHash('sha256').update(credentialId).digest('hex');
}

export function queryPasskeys({ database }: Services, userId: string) {
  return database.collection('passkeys').where('userId', '==', userId).limit(MAX_PASSKEY_COUNT);
}

export function requireRelyingParty({ config }: Services) {
  if (!config.passkeys) throw new ProcedureError('passkeysUnavailable');
  return config.passkeys;
}

/** The WebAuthn library throws a plain `Error` for every response that fails verification. */
export function rejectPasskey(): never {
  throw new ProcedureError('passkeyRejected');
}
