import { SIGN_IN_CODE_LENGTH } from '@liftgate/domain/sign-in';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useServices } from '../../contexts/services-context';
import { i18n } from '../../locales/i18n';
import { getErrorReason } from '../../utils/error-message';
import { extractDigits } from '../../utils/format-text';

export function useCodeForm(email: string) {
  const { api, auth } = useServices();
  const [code, setCode] = useState('');

  // A code works once, so a retry after Firebase Auth was unreachable reuses its token.
  const verified = useRef<{ code: string; customToken: string }>(null);

  const signIn = useMutation({
    async mutationFn(enteredCode: string) {
      if (verified.current?.code !== enteredCode) {
        const input = { email, code: enteredCode, language: i18n.language };
        verified.current = {
          code: enteredCode,
          ...(await api.auth.verifySignInCode.mutate(input)),
        };
      }
      await auth.signInWithToken(verified.current.customToken);
    },
    onError(error) {
      if (getErrorReason(error) === 'signInCodeInvalid') setCode('');
    },
  });
  const isSigningIn = signIn.isPending || signIn.isSuccess;

  function changeCode(text: string) {
    if (isSigningIn) return;
    const digits = extractDigits(text, SIGN_IN_CODE_LENGTH);
    if (digits === code) return;

    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH) signIn.mutate(digits);
    else signIn.reset();
  }

  return {
    code,
    changeCode,
    isComplete: code.length === SIGN_IN_CODE_LENGTH,
    submitForm: () => signIn.mutate(code),
    isSigningIn,
    error: signIn.error,
    reset() {
      setCode('');
      signIn.reset();
    },
  };
}
