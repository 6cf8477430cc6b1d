import { type Membership, VERIFIED_STATUSES } from '@liftgate/domain/documents/community';
import { useTranslation } from 'react-i18next';

import { useLiveDocument } from '../../hooks/data/use-live-document';
import { useMember } from '../../hooks/use-member';
import { useNow } from '../../hooks/use-now';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { formatDay } from '../../utils/format-time';
import { ResidentDetails } from '../communities/resident-details';
import { MemberLicence } from '../licences/member-licence';
import { Avatar } from '../shared/avatar';
import { EmptyState } from '../shared/empty-state';
import { ListGroup, ListRow } from '../shared/list-row';
import { Notice } from '../shared/notice';
import { QueryState } from '../shared/query-state';
import { Stack } from '../shared/stack';
import { Text } from '../shared/text';
import { MemberActions } from './member-actions';
import { MemberBadge } from './member-badge';

function MemberHeading({ member }: { member: Membership }) {
  const { t } = useTranslation('admin');
  const { userId, name, reviewedAt, submittedAt, community } = member;
  const photoUrl = useMember(userId)?.photoUrl;
  const day = formatDay(reviewedAt ?? submittedAt, community.timeZone, useNow());
  return (
    <Stack align="center" gap="sm">
      <Avatar name={name} photoUrl={photoUrl} size="huge" />
      <Stack align="center" gap="none">
        <Text role="heading" variant="heading" align="center">
          {name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('member.joined', { day })}
        </Text>
      </Stack>
      <MemberBadge member={member} />
    </Stack>
  );
}

export function MemberDetails({ userId }: { userId: string }) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const query = useLiveDocument('memberships', userId);
  const hasLeft = query.data && !VERIFIED_STATUSES.includes(query.data.status);

  return (
    <QueryState
      query={hasLeft ? { ...query, data: null } : query}
      empty={
        <EmptyState
          icon="exit-outline"
          tone="neutral"
          title={t('member.leftTitle')}
          message={t('member.leftMessage')}
        />
      }
    >
      {(member) => (
        <>
          <MemberHeading member={member} />
          {member.suspensionReason !== null && (
            <Notice
              tone="warning"
              title={t(
                member.isSuspensionPending ? 'member.suspendedAfterTrip' : 'member.suspendedFor',
              )}
              message={member.suspensionReason}
            />
          )}
          <ResidentDetails membership={member} />
          <MemberLicence member={member} />
          <ListGroup>
            <ListRow
              icon="star-outline"
              title={t('member.reviews')}
              onPress={() => navigation.navigate('MemberProfile', { userId })}
            />
          </ListGroup>
          <Stack gap="sm">
            <MemberActions member={member} />
          </Stack>
        </>
      )}
    </QueryState>
  );
}
