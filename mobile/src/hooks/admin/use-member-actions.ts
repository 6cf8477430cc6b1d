import type { Membership } from '@liftgate/domain/documents/community';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useServices } from '../../contexts/services-context';

export type MemberAction = 'promoteMember' | 'demoteMember' | 'reinstateMember';

export function useMemberActions({ userId, name }: Membership) {
  const { t } = useTranslation('admin');
  const { api } = useServices();
  const { showConfirmation, showError, showToast } = useOverlays();

  const mutation = useMutation({
    mutationFn: (action: MemberAction) => api.admin[action].mutate({ userId }),
    onSuccess: (_result, action) => showToast(t(`member.${action}.done`, { name })),
    onError: showError,
  });

  async function confirmAction(action: MemberAction) {
    const isConfirmed = await showConfirmation({
      title: t(`member.${action}.title`, { name }),
      message: t(`member.${action}.message`),
      confirmLabel: t(`member.${action}.confirm`),
      isDestructive: action === 'demoteMember',
    });
    if (isConfirmed) mutation.mutate(action);
  }

  return {
    runAction: (action: MemberAction) => void confirmAction(action),
    pendingAction: mutation.isPending ? mutation.variables : null,
    async suspendMember(reason: string) {
      await api.admin.suspendMember.mutate({ userId, reason });
      showToast(t('member.suspendMember.done', { name }));
    },
  };
}
