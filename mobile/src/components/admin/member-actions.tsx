import type { Membership } from '@liftgate/domain/documents/community';
import { useTranslation } from 'react-i18next';

import { useUserId } from '../../contexts/session-context';
import { type MemberAction, useMemberActions } from '../../hooks/admin/use-member-actions';
import { Button } from '../shared/button';
import { getMemberStanding } from './member-badge';
import { ReasonButton } from './reason-button';

const SUGGESTED_REASONS = ['movedOut', 'brokeRules', 'safety'] as const;

function listActions(member: Membership): MemberAction[] {
  const standing = getMemberStanding(member);
  if (standing === 'member') return ['promoteMember'];
  if (standing === 'admin') return ['demoteMember'];
  return member.role === 'admin' ? ['reinstateMember', 'demoteMember'] : ['reinstateMember'];
}

export function MemberActions({ member }: { member: Membership }) {
  const { t } = useTranslation('admin');
  const { runAction, pendingAction, suspendMember } = useMemberActions(member);
  const canSuspend = useUserId() !== member.userId && getMemberStanding(member) !== 'suspended';

  return (
    <>
      {listActions(member).map((action) => (
        <Button
          key={action}
          label={t(`member.${action}.label`)}
          variant={action === 'reinstateMember' ? 'primary' : 'secondary'}
          isLoading={pendingAction === action}
          requiresNetwork
          onPress={() => runAction(action)}
        />
      ))}
      {canSuspend && (
        <ReasonButton
          label={t('member.suspendMember.label')}
          variant="destructiveText"
          prompt={{
            title: t('member.suspendMember.title', { name: member.name }),
            message: t('member.suspendMember.message'),
            confirmLabel: t('member.suspendMember.confirm'),
            suggestions: SUGGESTED_REASONS.map((reason) => t(`member.reasons.${reason}`)),
            onSubmit: suspendMember,
          }}
        />
      )}
    </>
  );
}
