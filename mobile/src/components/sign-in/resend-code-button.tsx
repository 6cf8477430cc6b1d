import { SECOND_MS } from '@liftgate/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/services-context';
import { useRequestSignInCode } from '../../hooks/sign-in/use-request-sign-in-code';
import { useNow } from '../../hooks/use-now';
import { Button } from '../shared/button';
import { useOverlays } from '../shared/overlay-provider';

// Each new code counts towards the hourly limit, so the delay allows for slow mail delivery.
const RESEND_DELAY_MS = 30 * SECOND_MS;

export function ResendCodeButton({ email, onResent }: { email: string; onResent: () => void }) {
  const { t } = useTranslation('signIn');
  const { clock } = useServices();
  const { showToast, showError } = useOverlays();
  const request = useRequestSignInCode();
  const [sentAtMs, setSentAtMs] = useState(() => clock.getNow());
  const elapsedMs = Math.max(useNow(SECOND_MS) - sentAtMs, 0);
  const seconds = Math.ceil((RESEND_DELAY_MS - elapsedMs) / SECOND_MS);

  function handleResent() {
    setSentAtMs(clock.getNow());
    showToast(t('code.resent'));
    onResent();
  }

  return (
    <Button
      variant="text"
      label={seconds > 0 ? t('code.resendIn', { seconds }) : t('code.resend')}
      isDisabled={seconds > 0}
      isLoading={request.isPending}
      requiresNetwork
      onPress={() => request.mutate(email, { onSuccess: handleResent, onError: showError })}
    />
  );
}
