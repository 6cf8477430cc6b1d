import { isActiveAdmin } from '@liftgate/domain/documents/community';
import type { DriverLicence } from '@liftgate/domain/documents/moderation';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';
import { useCommunity, useUserId } from '../../contexts/session-context';
import { formatFullDate } from '../../utils/format-schedule';
import { useIsAdmin } from '../admin/use-is-admin';
import { useLiveQuery } from '../data/use-live-query';
import { usePagedQuery } from '../data/use-paged-query';

const PAGE_SIZE = 30;
const MAX_LISTED_ADMINS = 10;

/** The licences that await review. It stays pending for a member who is not an admin. */
export function useLicenceQueue() {
  const community = useCommunity();
  return usePagedQuery(
    useIsAdmin()
      ? {
          collection: 'driverLicences',
          where: [
            ['communityId', '==', community.id],
            ['status', '==', 'pending'],
          ],
          orderBy: [['submittedAt', 'asc']],
          limit: PAGE_SIZE,
        }
      : null,
  );
}

/** True when `licence` is the user's own and another admin can check it. */
export function useNeedsOtherReviewer({ userId, communityId }: DriverLicence): boolean {
  const isOwn = useUserId() === userId;
  const { data: admins = [] } = useLiveQuery(
    isOwn
      ? {
          collection: 'memberships',
          where: [
            ['communityId', '==', communityId],
            ['role', '==', 'admin'],
            ['status', '==', 'approved'],
          ],
          limit: MAX_LISTED_ADMINS,
        }
      : null,
  );
  return admins.some((admin) => admin.userId !== userId && isActiveAdmin(admin));
}

export function useLicenceDecision(
  { userId, submittedAt, expiryDate }: DriverLicence,
  name: string,
) {
  const { t } = useTranslation('licence');
  const api = useApi();
  const { showConfirmation, showError, showToast } = useOverlays();

  const approval = useMutation(
    api.admin.approveLicence.mutationOptions({
      onSuccess: () => showToast(t('review.approved', { name })),
      onError: showError,
    }),
  );
  const rejection = useMutation(
    api.admin.rejectLicence.mutationOptions({
      onSuccess: () => showToast(t('review.rejected', { name })),
    }),
  );
  const revocation = useMutation(
    api.admin.revokeLicence.mutationOptions({
      onSuccess: () => showToast(t('revoke.done', { name })),
    }),
  );

  async function confirmApproval() {
    const isConfirmed = await showConfirmation({
      title: t('review.approveTitle', { name }),
      message: t('review.approveMessage', { date: formatFullDate(expiryDate) }),
      confirmLabel: t('review.approveConfirm'),
    });
    if (isConfirmed) approval.mutate({ userId, submittedAt });
  }

  return {
    approveLicence: () => void confirmApproval(),
    isApproving: approval.isPending,
    rejectLicence: (reason: string) => rejection.mutateAsync({ userId, submittedAt, reason }),
    revokeLicence: (reason: string) => revocation.mutateAsync({ userId, submittedAt, reason }),
  };
}

/** The member's licence while checks are on. A query, as the rules deny a missing document. */
export function useMemberLicence(userId: string): DriverLicence | undefined {
  const { id: communityId, safety } = useCommunity();
  const { data } = useLiveQuery(
    safety.isLicenceCheckRequired
      ? {
          collection: 'driverLicences',
          where: [
            ['communityId', '==', communityId],
            ['userId', '==', userId],
          ],
          limit: 1,
        }
      : null,
  );
  return data?.[0];
}
