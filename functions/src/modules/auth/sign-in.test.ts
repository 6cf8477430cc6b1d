import { HOUR_MS, MINUTE_MS } from '@liftgate/domain/time';
import { decodeJwt } from 'jose';
import { describe, expect, test } from 'vitest';

import { createTestBackend } from '../../../../tests/support/test-backend';
import { deleteExpiredSignInCodes } from './delete-expired-sign-in-codes';

const EMAIL = 'maya@example.com';

function setUpSignIn() {
  const backend = createTestBackend();
  const { auth } = backend.createCaller(null);

  async function requestCode(email = EMAIL) {
    await auth.requestSignInCode({ email });
    return backend.mail.sentMessages.at(-1).text.match(/\d{6}/)[0];
  }

  async function verifyCode(code, input = {}) {
    const { customToken } = await auth.verifySignInCode({ email: EMAIL, code, ...input });
    return decodeJwt(customToken).uid;
  }

  async function enterWrongCodes(code, attemptCount) {
    const wrongCode = code === '000000' ? '111111' : '000000';
    for (let attempt = 0; attempt < attemptCount; attempt += 1) {
      await expect(verifyCode(wrongCode)).rejects.toMatchObject({ reason: 'signInCodeInvalid' });
    }
  }

  return { backend, auth, requestCode, verifyCode, enterWrongCodes };
}

describe('signing in', () => {
  test('the first sign-in creates the account', async () => {
    const { backend, requestCode, verifyCode } = setUpSignIn();

    const userId = await verifyCode(await requestCode(), { language: 'de-AT' });

    expect(await backend.getDocument(`users/${userId}`)).toMatchObject({ authSubject: userId });
    expect(await backend.getDocument(`userDetails/${userId}`)).toMatchObject({
      email: EMAIL,
      language: 'de-AT',
    });
  });

  test('case and spaces in the email and the code lead to the same account', async () => {
    const { requestCode, verifyCode } = setUpSignIn();
    const userId = await verifyCode(await requestCode());

    const code = await requestCode('  Maya@Example.COM ');

    expect(await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}`)).toBe(userId);
  });

  test('mail falls back to English for a language with no translation', async () => {
    const { backend, auth } = setUpSignIn();

    await auth.requestSignInCode({ email: EMAIL, language: 'fi' });

    expect(backend.mail.sentMessages[0].subject).toMatch(/^\d{6} is your Liftgate sign-in code$/);
  });

  test('requesting a code stores neither the code nor the email', async () => {
    const { backend, requestCode } = setUpSignIn();

    const code = await requestCode();

    const [stored] = await backend.listDocuments('signInCodes');
    expect(Object.values(stored)).not.toContain(code);
    expect(JSON.stringify(stored)).not.toContain(EMAIL);
    expect(await backend.listDocuments('userDetails')).toEqual([]);
  });

  test.each(['maya', 'maya@example', 'a@example.com, b@example.com', 'a@example.com\nBcc: b@c.de'])(
    'refuses the email %j',
    async (email) => {
      const { requestCode } = setUpSignIn();

      await expect(requestCode(email)).rejects.toMatchObject({ code: 'BAD_REQUEST' });
    },
  );
});

describe('a code', () => {
  test('works once', async () => {
    const { requestCode, verifyCode } = setUpSignIn();
    const code = await requestCode();
    await verifyCode(code);

    await expect(verifyCode(code)).rejects.toMatchObject({ reason: 'signInCodeExpired' });
  });

  test('works for its own email only', async () => {
    const { requestCode, verifyCode } = setUpSignIn();
    const code = await requestCode('jonas@example.com');

    await expect(verifyCode(code)).rejects.toMatchObject({ reason: 'signInCodeExpired' });
  });

  test('works until just before 10 minutes', async () => {
    const { backend, requestCode, verifyCode } = setUpSignIn();
    const code = await requestCode();

    backend.clock.advanceTime(10 * MINUTE_MS - 1);
    await deleteExpiredSignInCodes(backend);

    await expect(verifyCode(code)).resolves.toBeTypeOf('string');
  });

  test('expires at 10 minutes', async () => {
    const { backend, requestCode, verifyCode } = setUpSignIn();
    const code = await requestCode();

    backend.clock.advanceTime(10 * MINUTE_MS);

    await expect(verifyCode(code)).rejects.toMatchObject({ reason: 'signInCodeExpired' });
  });

  test('is deleted by the job once it has expired', async () => {
    const { backend, requestCode } = setUpSignIn();
    await requestCode();

    backend.clock.advanceTime(10 * MINUTE_MS);
    await deleteExpiredSignInCodes(backend);

    expect(await backend.listDocuments('signInCodes')).toEqual([]);
  });

  test('survives 4 wrong attempts', async () => {
    const { requestCode, verifyCode, enterWrongCodes } = setUpSignIn();
    const code = await requestCode();

    await enterWrongCodes(code, 4);

    await expect(verifyCode(code)).resolves.toBeTypeOf('string');
  });

  test('stops working after 5 wrong attempts', async () => {
    const { requestCode, verifyCode, enterWrongCodes } = setUpSignIn();
    const code = await requestCode();

    await enterWrongCodes(code, 5);

    await expect(verifyCode(code)).rejects.toMatchObject({ reason: 'signInCodeExpired' });
  });

  test('stays valid when a resend fails', async () => {
    const { backend, requestCode, verifyCode } = setUpSignIn();
    const code = await requestCode();

    backend.mail.isFailing = true;
    await expect(requestCode()).rejects.toMatchObject({ reason: 'mailUnavailable' });

    await expect(verifyCode(code)).resolves.toBeTypeOf('string');
  });
});

describe('limits for one email', () => {
  test('a sixth code is refused until the first is an hour old', async () => {
    const { backend, requestCode } = setUpSignIn();
    for (let count = 0; count < 5; count += 1) await requestCode();

    backend.clock.advanceTime(HOUR_MS - 1);
    await expect(requestCode()).rejects.toMatchObject({ reason: 'rateLimited' });

    backend.clock.advanceTime(1);
    await expect(requestCode()).resolves.toMatch(/^\d{6}$/);
  });

  test('20 wrong attempts in a day block even a new, correct code', async () => {
    const { requestCode, verifyCode, enterWrongCodes } = setUpSignIn();
    for (let count = 0; count < 4; count += 1) await enterWrongCodes(await requestCode(), 5);

    const code = await requestCode();

    await expect(verifyCode(code)).rejects.toMatchObject({ reason: 'rateLimited' });
  });
});
