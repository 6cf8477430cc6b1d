import type { User } from '@liftgate/domain/documents/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sizes, spacing, typography } from '../../constants/theme';
import { useFontScale } from '../../hooks/use-font-scale';
import { formatInteger, formatRating } from '../../utils/format-number';
import { estimateNameWidth, joinDetails } from '../../utils/format-text';
import { Avatar } from '../shared/avatar';
import { Card, Divider } from '../shared/card';
import { Icon } from '../shared/icon';
import { Skeleton, SkeletonGroup } from '../shared/skeleton';
import { Row, Stack } from '../shared/stack';
import { StatRow } from '../shared/stat-row';
import { Text } from '../shared/text';

const NO_BREAK_SPACE = '\u00a0';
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
  const fontScale = useFontScale();
  // Below this width, the name and the trailing control wrap under the avatar.
  const flexBasis =
    estimateNameWidth(member.name, typography.subheading.fontSize * fontScale) +
    BADGE_SIZE +
    (trailing ? spacing.md + sizes.touchTarget : 0);

  return (
    <Card>
      <Row wrap>
        <Avatar name={member.name} photoUrl={member.photoUrl} size="large" />
        <Row style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
          <Stack gap="none" fill>
            <Text role="heading" variant="subheading" accessibilityLabel={member.name}>
              <Text variant="subheading">{member.name}</Text>
              {NO_BREAK_SPACE}
              <Icon name="checkmark-circle" size={BADGE_SIZE} color="primary" />
            </Text>
            <Text variant="caption" color="textSecondary">
              {joinDetails(t('verified'), detail)}
            </Text>
          </Stack>
          {trailing}
        </Row>
      </Row>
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
