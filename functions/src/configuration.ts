import { z } from 'zod';

import type { ServerConfig } from './services/services';

const MIN_SIGNING_SECRET_LENGTH = 32;
const FINGERPRINT_PATTERN = /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/;

const environmentSchema = z.object({
  SIGNING_SECRET: z.string('is required').min(MIN_SIGNING_SECRET_LENGTH, {
    error: `must have at least ${MIN_SIGNING_SECRET_LENGTH} characters`,
  }),
  SMTP_URL: z
    .string('is required')
    .pipe(z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' })),
  MAIL_FROM: z.string('is required').includes('@', { error: 'must hold an email address' }),
  SUPPORT_EMAIL: z.string('is required').pipe(z.email('must be an email address')),
  PASSKEY_DOMAIN: z.hostname('must be a host name, without a scheme or path').optional(),
  APPLE_APP_ID: z.string().optional(),
  ANDROID_PACKAGE_NAME: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((text) => text.toUpperCase().split(/[\s,]+/))
    .pipe(z.array(z.string().regex(FINGERPRINT_PATTERN, 'must list SHA-256 fingerprints')))
    .default([]),
});

type Environment = z.infer<typeof environmentSchema>;

function getAndroidOrigin(fingerprint: string): string {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url');
  return `android:apk-key-hash:${hash}`;
}

function getPasskeyConfig(environment: Environment): ServerConfig['passkeys'] {
  const { PASSKEY_DOMAIN: domain, ANDROID_CERTIFICATE_FINGERPRINTS: fingerprints } = environment;
  if (!domain) return null;
  return {
    relyingPartyId: domain,
    origins: [`https://${domain}`, ...fingerprints.map(getAndroidOrigin)],
    appleAppId: environment.APPLE_APP_ID ?? null,
    androidPackageName: environment.ANDROID_PACKAGE_NAME ?? null,
    androidCertificateFingerprints: fingerprints,
  };
}

/** Throws an error that names each missing or invalid variable, and quotes no value. */
export function readConfiguration(variables: NodeJS.ProcessEnv) {
  const setVariables = Object.entries(variables)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(setVariables));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
    throw new Error(`Invalid configuration: ${problems.join('; ')}.`);
  }
  return {
    smtp: { url: data.SMTP_URL, from: data.MAIL_FROM },
    server: {
      signingSecret: data.SIGNING_SECRET,
      supportEmail: data.SUPPORT_EMAIL,
      passkeys: getPasskeyConfig(data),
    },
  };
}
