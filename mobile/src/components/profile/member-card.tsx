import type { User } from '@liftgate/domain/documents/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsCompact } from '../../hooks/use-is-compact';
import { formatInteger, formatRating } from '../../utils/format-number';
import { joinDetails, NO_BREAK_SPACE } from '../../utils/format-text';
import { Avatar } from '../shared/avatar';
import { Card, Divider } from '../shared/card';
import { Icon } from '../shared/icon';
import { Skeleton, SkeletonGroup } from '../shared/skeleton';
import { Row, Stack } from '../shared/stack';
import { StatRow } from '../shared/stat-row';
import { Text } from '../shared/text';

const BADGE_SIZE = 16;

interface MemberCardProps {
  member: User;
  /** Follows "Verified resident". */
  detail?: string;
  trailing?: ReactNode;
}

export function MemberCard({ member, detail, trailing }: MemberCardProps) {
  const { t } = useTranslation(['profile', 'common']);
  const isRated = member.ratingCount > 0;
  // A compact screen has no room for a name between the avatar and a control.
  const isStacked = useIsCompact() && trailing !== undefined;
  const identity = (
    <Stack gap="none" fill={!isStacked}>
      <Text role="heading" variant="subheading" accessibilityLabel={member.name}>
        <Text variant="subheading">{member.name}</Text>
        {NO_BREAK_SPACE}
        <Icon name="checkmark-circle" size={BADGE_SIZE} color="primary" />
      </Text>
      <Text variant="caption" color="textSecondary">
        {joinDetails(t('verified'), detail)}
      </Text>
    </Stack>
  );

  return (
    <Card>
      <Row justify="space-between">
        <Avatar name={member.name} photoUrl={member.photoUrl} size="large" />
        {!isStacked && identity}
        {trailing}
      </Row>
      {isStacked && identity}
      <Divider />
      <StatRow
        stats={[
          {
            value: isRated ? formatRating(member.ratingAvg) : t('common:rating.none'),
            label: t('stats.ratings', { count: member.ratingCount }),
            icon: isRated ? 'star' : 'star-outline',
            iconColor: 'rating',
          },
          { value: formatInteger(member.karma), label: t('stats.karma') },
          {
            value: formatInteger(member.rideCount),
            label: t('stats.rides', { count: member.rideCount }),
          },
        ]}
      />
    </Card>
  );
}

export function MemberCardSkeleton() {
  return (
    <SkeletonGroup>
      <Card>
        <Row>
          <Skeleton width={60} height={60} />
          <Stack gap="sm" fill>
            <Skeleton width="60%" height={18} />
            <Skeleton width="45%" height={10} />
          </Stack>
        </Row>
        <Divider />
        <Skeleton height={42} radius="input" />
      </Card>
    </SkeletonGroup>
  );
}
