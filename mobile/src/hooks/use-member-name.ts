import { useTranslation } from 'react-i18next';

import { getFirstName } from '../utils/format-text';
import { useMember } from './use-member';

/** A neighbour's first name, for use in a sentence. Empty while it loads. */
export function useMemberName(userId: string | null): string {
  const { t } = useTranslation();
  const member = useMember(userId);
  if (member === undefined) return '';
  return member?.name ? getFirstName(member.name) : t('formerNeighbour');
}
