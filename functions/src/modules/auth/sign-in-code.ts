import { createHmac } from 'node:crypto';

import type { EpochMs } from '@liftgate/domain/time';

import type { ServerConfig } from '../../services/services';

/** `signInCodes/{emailHash}`: the newest code sent to an address. */
export interface SignInCode {
  codeHash: string;
  wrongAttemptCount: number;
  expiresAt: EpochMs;
}

function createHash({ signingSecret }: ServerConfig, text: string): string {
  return createHmac('sha256', signingSecret).update(text).digest('hex');
}

export function hashEmail(config: ServerConfig, email: string): string {
  return createHash(config, `email:${email}`);
}

export function hashSignInCode(config: ServerConfig, email: string, code: string): string {
  return createHash(config, `signInCode:${email}:${code}`);
}
