import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';
import { useServices } from '../../contexts/services-context';
import { useCommunity } from '../../contexts/session-context';
import { useLiveDocument } from '../data/use-live-document';

export function useInviteCode() {
  return useLiveDocument('inviteCodes', useCommunity().id);
}

export function useInviteSharing(code: string) {
  const { t } = useTranslation('admin');
  const { sharing } = useServices();
  const { name } = useCommunity();
  const { showToast, showError } = useOverlays();
  const link = `liftgate://join?code=${code}`;

  return {
    link,
    copyCode: () =>
      void sharing.copyText(code).then(() => showToast(t('invite.copied')), showError),
    shareInvite: () =>
      void sharing.shareText(t('invite.shareMessage', { name, code, link })).catch(showError),
  };
}

export function useInviteRotation(currentCode: string) {
  const { t } = useTranslation('admin');
  const { showConfirmation, showError, showToast } = useOverlays();
  const mutation = useMutation(
    useApi().admin.rotateInviteCode.mutationOptions({
      onSuccess: () => showToast(t('invite.rotated')),
      onError: showError,
    }),
  );

  async function confirmRotation() {
    const isConfirmed = await showConfirmation({
      title: t('invite.rotateTitle'),
      message: t('invite.rotateMessage', { code: currentCode }),
      confirmLabel: t('invite.rotateConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate({ currentCode });
  }

  return { rotateCode: () => void confirmRotation(), isRotating: mutation.isPending };
}
