import { useTranslation } from 'react-i18next';

import { useLiveDocument } from '../data/use-live-document';

/** Reads the membership, because an applicant's user document is not readable. */
export function useResidentName(userId: string | null): string {
  const { t } = useTranslation('admin');
  const { data, isPending } = useLiveDocument('memberships', userId);
  if (isPending) return '…';
  return data?.name || t('activity.formerResident');
}
