import type { Membership } from '@liftgate/domain/documents/community';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';

export function useApplicationDecision({ userId, submittedAt, name, unit }: Membership) {
  const { t } = useTranslation('admin');
  const api = useApi();
  const { showConfirmation, showError, showToast } = useOverlays();

  const approval = useMutation(
    api.admin.approveApplication.mutationOptions({
      onSuccess: () => showToast(t('applicants.approved', { name })),
      onError: showError,
    }),
  );
  const rejection = useMutation(
    api.admin.rejectApplication.mutationOptions({
      onSuccess: () => showToast(t('applicants.rejected', { name })),
    }),
  );

  // The list is live and the next applicant takes this one's position, so the name is confirmed.
  async function confirmApproval() {
    const isConfirmed = await showConfirmation({
      title: t('applicants.approveTitle', { name }),
      message: t('applicants.approveMessage', { unit }),
      confirmLabel: t('applicants.approveConfirm'),
    });
    if (isConfirmed) approval.mutate({ userId, submittedAt });
  }

  return {
    approveApplication: () => void confirmApproval(),
    isApproving: approval.isPending,
    rejectApplication: (reason: string) => rejection.mutateAsync({ userId, submittedAt, reason }),
  };
}
