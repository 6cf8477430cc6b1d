import type { Membership } from '@liftgate/domain/documents/community';
import { useTranslation } from 'react-i18next';

import { StatusTag } from '../shared/status-tag';

export function getMemberStanding({ role, status, isSuspensionPending }: Membership) {
  return status === 'suspended' || isSuspensionPending ? 'suspended' : role;
}

const TONES = { suspended: 'error', admin: 'primary', member: 'neutral' } as const;

export function MemberBadge({ member }: { member: Membership }) {
  const { t } = useTranslation('admin');
  const standing = getMemberStanding(member);
  return <StatusTag tone={TONES[standing]} label={t(`members.standings.${standing}`)} />;
}
