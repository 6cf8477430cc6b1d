import { z } from 'zod';

import { createLineSchema } from './schemas';
import { type EpochMs, MINUTE_MS } from './time';

export const MAX_PASSKEY_COUNT = 10;
export const MAX_PASSKEY_NAME_LENGTH = 60;
export const PASSKEY_CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

const MAX_ENCODED_LENGTH = 16_384;

/** What the owner of a passkey sees of it. */
export interface PasskeySummary {
  id: string;
  /** The device on which the passkey was created. */
  name: string;
  createdAt: EpochMs;
  lastUsedAt: EpochMs | null;
}

const encodedBytesSchema = z.string().min(1).max(MAX_ENCODED_LENGTH);

// Not strict: each platform adds fields of its own to a WebAuthn response.
const credentialSchema = z.object({ id: encodedBytesSchema, rawId: encodedBytesSchema });

export const passkeyRegistrationSchema = z.strictObject({
  name: createLineSchema(MAX_PASSKEY_NAME_LENGTH),
  credential: credentialSchema.extend({
    response: z.object({
      clientDataJSON: encodedBytesSchema,
      attestationObject: encodedBytesSchema,
    }),
  }),
});
export type PasskeyRegistration = z.infer<typeof passkeyRegistrationSchema>;

export const passkeyAssertionSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: encodedBytesSchema,
    authenticatorData: encodedBytesSchema,
    signature: encodedBytesSchema,
  }),
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;
