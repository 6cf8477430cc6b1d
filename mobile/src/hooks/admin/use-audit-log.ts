import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import { useLiveDocument } from '../data/use-live-document';
import { usePagedQuery } from '../data/use-paged-query';

const PAGE_SIZE = 30;

export function useAuditLog() {
  return usePagedQuery({
    collection: 'auditEntries',
    where: [['communityId', '==', useCommunity().id]],
    orderBy: [['at', 'desc']],
    limit: PAGE_SIZE,
  });
}

/** Reads the membership, because an applicant's user document is not readable. */
export function useResidentName(userId: string | null): string {
  const { t } = useTranslation('admin');
  const { data, isPending } = useLiveDocument('memberships', userId);
  if (isPending) return '…';
  return data?.name || t('activity.formerResident');
}
