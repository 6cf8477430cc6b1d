import { expect, test } from 'vitest';

import { readConfiguration } from './configuration';

const REQUIRED_VARIABLES = {
  SIGNING_SECRET: 'a'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.example.com:465',
  MAIL_FROM: 'Liftgate <hello@example.com>',
  SUPPORT_EMAIL: 'support@example.com',
};

test.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is blank', (name) => {
  expect(() => readConfiguration({ ...REQUIRED_VARIABLES, [name]: ' ' })).toThrow(
    `Invalid configuration: ${name} is required.`,
  );
});

test.each([
  ['SIGNING_SECRET', 'hunter2'],
  ['SMTP_URL', 'https://user:hunter2@mail.example.com'],
  ['PASSKEY_DOMAIN', 'https://hunter2.example.com'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'hunter2'],
])('names an invalid %s without quoting it', (name, value) => {
  const readInvalidConfiguration = () =>
    readConfiguration({ ...REQUIRED_VARIABLES, [name]: value });

  expect(readInvalidConfiguration).toThrow(`${name} must`);
  expect(readInvalidConfiguration).not.toThrow(/hunter2/i);
});

test('turns passkeys off when there is no domain', () => {
  expect(readConfiguration(REQUIRED_VARIABLES).server.passkeys).toBeNull();
});

test('accepts passkeys from the domain and from each Android certificate', () => {
  const { server } = readConfiguration({
    ...REQUIRED_VARIABLES,
    PASSKEY_DOMAIN: 'rides.example.com',
    ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill('ff').join(':'),
  });

  expect(server.passkeys?.origins).toEqual([
    'https://rides.example.com',
    `android:apk-key-hash:${'_'.repeat(42)}8`,
  ]);
});
