import { once } from 'node:events';

import { MINUTE_MS } from '@liftgate/domain/time';
import { decodeJwt } from 'jose';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createUser } from '../../../../tests/support/members';
import {
  createSoftwareAuthenticator,
  enrolPasskey,
  PASSKEY_CONFIG,
} from '../../../../tests/support/software-authenticator';
import { createTestBackend, START_TIME } from '../../../../tests/support/test-backend';
import { createHttpApp } from '../../api/create-http-app';

async function setUpPasskey() {
  const backend = createTestBackend();
  backend.config.passkeys = PASSKEY_CONFIG;
  const user = await createUser(backend);
  const authenticator = await enrolPasskey(user);
  const { passkeys } = backend.createCaller(null);

  async function createAssertion(overrides) {
    return authenticator.createAssertion(await passkeys.createSignInOptions(), overrides);
  }

  return { backend, user, authenticator, passkeys, createAssertion };
}

describe('signing in', () => {
  test('returns a token for the owner of the passkey', async () => {
    const { user, passkeys, createAssertion } = await setUpPasskey();

    const { customToken } = await passkeys.signInWithPasskey(await createAssertion());

    expect(decodeJwt(customToken).uid).toBe(user.id);
  });

  test('accepts an assertion once', async () => {
    const { passkeys, createAssertion } = await setUpPasskey();
    const assertion = await createAssertion();
    await passkeys.signInWithPasskey(assertion);

    await expect(passkeys.signInWithPasskey(assertion)).rejects.toMatchObject({
      reason: 'rateLimited',
    });
  });

  test('accepts a challenge until just before 5 minutes', async () => {
    const { backend, passkeys, createAssertion } = await setUpPasskey();
    const assertion = await createAssertion();

    backend.clock.advanceTime(5 * MINUTE_MS - 1);

    await expect(passkeys.signInWithPasskey(assertion)).resolves.toHaveProperty('customToken');
  });

  test('refuses a challenge at 5 minutes', async () => {
    const { backend, passkeys, createAssertion } = await setUpPasskey();
    const assertion = await createAssertion();

    backend.clock.advanceTime(5 * MINUTE_MS);

    await expect(passkeys.signInWithPasskey(assertion)).rejects.toMatchObject({
      reason: 'passkeyRejected',
    });
  });

  test.each([{ origin: 'https://other.example' }, { isUserVerified: false }])(
    'refuses an assertion with %o',
    async (overrides) => {
      const { passkeys, createAssertion } = await setUpPasskey();

      await expect(
        passkeys.signInWithPasskey(await createAssertion(overrides)),
      ).rejects.toMatchObject({ reason: 'passkeyRejected' });
    },
  );

  test('refuses a signature from another key', async () => {
    const { authenticator, passkeys } = await setUpPasskey();
    const otherKey = createSoftwareAuthenticator(authenticator.credentialId);

    const assertion = otherKey.createAssertion(await passkeys.createSignInOptions());

    await expect(passkeys.signInWithPasskey(assertion)).rejects.toMatchObject({
      reason: 'passkeyRejected',
    });
  });

  test('is unavailable without a relying party', async () => {
    const { passkeys } = createTestBackend().createCaller(null);

    await expect(passkeys.createSignInOptions()).rejects.toMatchObject({
      reason: 'passkeysUnavailable',
    });
  });
});

describe('managing passkeys', () => {
  test('the list shows the name and last use, and no key', async () => {
    const { backend, user, passkeys, createAssertion } = await setUpPasskey();
    backend.clock.advanceTime(MINUTE_MS);
    await passkeys.signInWithPasskey(await createAssertion());

    expect(await user.api.passkeys.listPasskeys()).toEqual([
      {
        id: expect.any(String),
        name: 'iPhone',
        createdAt: START_TIME,
        lastUsedAt: START_TIME + MINUTE_MS,
      },
    ]);
  });

  test('a repeated registration stores one passkey', async () => {
    const { user, authenticator } = await setUpPasskey();

    await enrolPasskey(user, authenticator);

    expect(await user.api.passkeys.listPasskeys()).toHaveLength(1);
  });

  test("another user cannot register the passkey's credential id", async () => {
    const { backend, authenticator } = await setUpPasskey();

    await expect(enrolPasskey(await createUser(backend), authenticator)).rejects.toMatchObject({
      reason: 'passkeyRejected',
    });
  });

  test("a registration cannot answer another user's challenge", async () => {
    const { backend, user } = await setUpPasskey();
    const other = await createUser(backend);
    const options = await other.api.passkeys.createRegistrationOptions();

    const credential = createSoftwareAuthenticator().createCredential(options);

    await expect(
      user.api.passkeys.registerPasskey({ name: 'Pixel', credential }),
    ).rejects.toMatchObject({ reason: 'passkeyRejected' });
  });

  test('an eleventh passkey is refused', async () => {
    const { user } = await setUpPasskey();
    for (let count = 1; count < 10; count += 1) await enrolPasskey(user);

    await expect(enrolPasskey(user)).rejects.toMatchObject({ reason: 'tooManyPasskeys' });
  });

  test('a removed passkey no longer signs in', async () => {
    const { user, passkeys, createAssertion } = await setUpPasskey();
    const [{ id }] = await user.api.passkeys.listPasskeys();

    await user.api.passkeys.removePasskey({ passkeyId: id });

    await expect(passkeys.signInWithPasskey(await createAssertion())).rejects.toMatchObject({
      reason: 'passkeyUnknown',
    });
  });

  test('only the owner removes a passkey', async () => {
    const { backend, user } = await setUpPasskey();
    const [{ id }] = await user.api.passkeys.listPasskeys();
    const other = await createUser(backend);

    await expect(other.api.passkeys.removePasskey({ passkeyId: id })).rejects.toMatchObject({
      reason: 'notFound',
    });
  });

  test.each(['createRegistrationOptions', 'registerPasskey', 'listPasskeys', 'removePasskey'])(
    '%s refuses a signed-out caller',
    async (procedure) => {
      const { passkeys } = createTestBackend().createCaller(null);

      await expect(passkeys[procedure]()).rejects.toMatchObject({ reason: 'signedOut' });
    },
  );
});

describe('association files', () => {
  async function fetchAssociationFile(fileName, passkeyConfig) {
    const backend = createTestBackend();
    backend.config.passkeys = passkeyConfig;
    const server = createHttpApp(backend).listen(0, '127.0.0.1');
    onTestFinished(() => void server.close());
    await once(server, 'listening');
    return fetch(`http://127.0.0.1:${server.address().port}/.well-known/${fileName}`);
  }

  test('the Apple file names the app', async () => {
    const response = await fetchAssociationFile('apple-app-site-association', PASSKEY_CONFIG);

    expect(response.headers.get('content-type')).toContain('application/json');
    expect(await response.json()).toEqual({
      webcredentials: { apps: [PASSKEY_CONFIG.appleAppId] },
    });
  });

  test('the Android file lets the signed app use login credentials', async () => {
    const response = await fetchAssociationFile('assetlinks.json', PASSKEY_CONFIG);

    expect(await response.json()).toMatchObject([
      {
        relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
        target: { package_name: 'app.liftgate', sha256_cert_fingerprints: ['AB:CD'] },
      },
    ]);
  });

  test('neither is served without a relying party', async () => {
    expect((await fetchAssociationFile('assetlinks.json', null)).status).toBe(404);
  });
});
