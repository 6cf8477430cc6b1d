import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';
import { useUserDetails } from '../../contexts/session-context';

/** `useSignOutOnDeletion` signs the user out, so a lost response changes nothing. */
export function useDeleteAccount() {
  const { t } = useTranslation('account');
  const { email } = useUserDetails();
  const { showConfirmation } = useOverlays();
  const deletion = useMutation(useApi().accounts.deleteAccount.mutationOptions());

  async function deleteAccount() {
    const isConfirmed = await showConfirmation({
      title: t('delete.confirmTitle'),
      message: t('delete.confirmMessage', { email }),
      confirmLabel: t('delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return {
    deleteAccount: () => void deleteAccount(),
    isDeleting: deletion.isPending || deletion.isSuccess,
    error: deletion.error,
  };
}
