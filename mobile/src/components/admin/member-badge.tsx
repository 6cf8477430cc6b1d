import type { Membership } from '@liftgate/domain/documents/community';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../shared/status-badge';

export function getMemberStanding({ role, status, isSuspensionPending }: Membership) {
  return status === 'suspended' || isSuspensionPending ? 'suspended' : role;
}

const TONES = { suspended: 'error', admin: 'primary', member: 'neutral' } as const;

export function MemberBadge({ member }: { member: Membership }) {
  const { t } = useTranslation('admin');
  const standing = getMemberStanding(member);
  return <StatusBadge tone={TONES[standing]} label={t(`members.standings.${standing}`)} />;
}
