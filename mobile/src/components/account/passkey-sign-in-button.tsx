import { useTranslation } from 'react-i18next';

import { usePasskeySignIn } from '../../hooks/account/use-passkeys';
import type { PasskeyService } from '../../services/passkeys/passkey-service';
import { Button } from '../shared/button';
import { Notice } from '../shared/notice';

export function PasskeySignInButton({ passkeys }: { passkeys: PasskeyService }) {
  const { t } = useTranslation('account');
  const { signIn, isPending, errorMessage } = usePasskeySignIn(passkeys);

  return (
    <>
      <Button
        label={t('passkeys.signIn')}
        icon="key-outline"
        variant="secondary"
        onPress={signIn}
        isLoading={isPending}
        requiresNetwork
      />
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
    </>
  );
}
