import { MAX_PASSKEY_NAME_LENGTH, type PasskeySummary } from '@liftgate/domain/passkeys';
import { useMutation, useQuery } from '@tanstack/react-query';
import { isTRPCClientError } from '@trpc/client';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';
import { useServices } from '../../contexts/services-context';
import type { PasskeyService } from '../../services/passkeys/passkey-service';
import { getErrorMessage } from '../../utils/error-message';

/** A failure that is not the API's comes from the phone, whose reasons differ by platform. */
function getFailureMessage(error: Error | null, deviceMessage: string): string | null {
  if (!error) return null;
  return isTRPCClientError(error) ? getErrorMessage(error) : deviceMessage;
}

export function usePasskeySignIn(passkeys: PasskeyService) {
  const { t } = useTranslation('account');
  const { api, auth } = useServices();

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const options = await api.passkeys.createSignInOptions.mutate();
      const assertion = await passkeys.getAssertion(options);
      if (!assertion) return;
      const { customToken } = await api.passkeys.signInWithPasskey.mutate(assertion);
      await auth.signInWithToken(customToken);
    },
  });

  return {
    signIn: () => mutate(),
    isPending,
    errorMessage: getFailureMessage(error, t('passkeys.signInFailed')),
  };
}

export function usePasskeyList(passkeys: PasskeyService) {
  const { t } = useTranslation('account');
  const { api } = useServices();
  const { showConfirmation, showError, showToast } = useOverlays();
  const list = useQuery(useApi().passkeys.listPasskeys.queryOptions());

  const addition = useMutation({
    async mutationFn() {
      const options = await api.passkeys.createRegistrationOptions.mutate();
      const credential = await passkeys.createCredential(options);
      if (!credential) return;
      const name = passkeys.deviceName?.trim() || t('passkeys.defaultName');
      await api.passkeys.registerPasskey.mutate({
        name: name.slice(0, MAX_PASSKEY_NAME_LENGTH),
        credential,
      });
      await list.refetch();
      showToast(t('passkeys.added'));
    },
  });

  const removal = useMutation({
    async mutationFn({ id, name }: PasskeySummary) {
      const isConfirmed = await showConfirmation({
        title: t('passkeys.removeTitle'),
        message: t('passkeys.removeMessage', { name }),
        confirmLabel: t('actions.remove', { ns: 'common' }),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await api.passkeys.removePasskey.mutate({ passkeyId: id });
      await list.refetch();
      showToast(t('passkeys.removed'));
    },
    onError: showError,
  });

  return {
    list,
    addPasskey: () => addition.mutate(),
    isAdding: addition.isPending,
    addErrorMessage: getFailureMessage(addition.error, t('passkeys.addFailed')),
    removePasskey: removal.mutate,
    isRemoving: removal.isPending,
  };
}
