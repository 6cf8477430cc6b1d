import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../tests/render-screen';
import { NOW_MS, RIDER_ID } from '../../../tests/sample-documents';
import { createRefusal } from '../../../tests/test-api';
import { SignInCodeScreen } from './sign-in-code-screen';
import { SignInScreen } from './sign-in-screen';

const EMAIL = 'maya@example.com';

describe('Sign in', () => {
  async function submitEmail(email: string, requestSignInCode = jest.fn()) {
    const view = await renderScreen(SignInScreen, {
      userId: null,
      api: { 'auth.requestSignInCode': requestSignInCode },
    });
    await userEvent.paste(screen.getByLabelText('Email'), email);
    await userEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
    return { ...view, requestSignInCode };
  }

  test('requests a code for the normalised email and opens the code screen', async () => {
    const { requestSignInCode, navigate } = await submitEmail(' Maya@Example.com ');

    expect(requestSignInCode).toHaveBeenCalledWith({ email: EMAIL, language: 'en-GB' });
    expect(navigate).toHaveBeenCalledWith('SignInCode', { email: EMAIL });
  });

  test('shows a field error for a malformed email and sends nothing', async () => {
    const { requestSignInCode } = await submitEmail('maya@example');

    expect(screen.getByRole('alert')).toHaveTextContent(/email address/);
    expect(requestSignInCode).not.toHaveBeenCalled();
  });

  test('shows the error and keeps the email when the API is unreachable', async () => {
    const { navigate } = await submitEmail(
      EMAIL,
      jest.fn().mockRejectedValue(new Error('Timeout')),
    );

    expect(await screen.findByRole('alert')).toHaveTextContent(/connection/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
    expect(navigate).not.toHaveBeenCalled();
  });

  test('disables the submit while offline', async () => {
    await renderScreen(SignInScreen, { userId: null, isOnline: false });

    expect(screen.getByRole('button', { name: 'Email me a code' })).toBeDisabled();
  });
});

describe('Sign-in code', () => {
  async function renderCodeScreen(
    verifySignInCode = jest.fn().mockResolvedValue({ customToken: RIDER_ID }),
  ) {
    const requestSignInCode = jest.fn();
    const view = await renderScreen(SignInCodeScreen, {
      userId: null,
      params: { email: EMAIL },
      api: {
        'auth.requestSignInCode': requestSignInCode,
        'auth.verifySignInCode': verifySignInCode,
      },
    });
    return { ...view, requestSignInCode, verifySignInCode };
  }

  const pasteCode = (code: string) => userEvent.paste(screen.getByLabelText('Sign-in code'), code);

  test('signs in as soon as a pasted code is complete', async () => {
    const { services, verifySignInCode } = await renderCodeScreen();

    await pasteCode('123 456');

    expect(verifySignInCode).toHaveBeenCalledWith({
      email: EMAIL,
      code: '123456',
      language: 'en-GB',
    });
    expect(await services.auth.getUserId()).toBe(RIDER_ID);
  });

  test('explains a wrong code and clears the field', async () => {
    await renderCodeScreen(jest.fn().mockRejectedValue(createRefusal('signInCodeInvalid')));

    await pasteCode('000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t right/);
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  test('reuses the token on a retry after Auth was unreachable', async () => {
    const { services, verifySignInCode } = await renderCodeScreen();
    services.auth.signInWithToken.mockRejectedValueOnce({ code: 'auth/network-request-failed' });
    await pasteCode('123456');
    await screen.findByRole('alert');

    await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(verifySignInCode).toHaveBeenCalledTimes(1);
    expect(await services.auth.getUserId()).toBe(RIDER_ID);
  });

  test('sends a new code only after 30 seconds', async () => {
    const { requestSignInCode, setNow } = await renderCodeScreen();
    expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();

    await setNow(NOW_MS + 30_000);
    await userEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

    expect(requestSignInCode).toHaveBeenCalledWith({ email: EMAIL, language: 'en-GB' });
  });
});
