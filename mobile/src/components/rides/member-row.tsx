import type { User } from '@liftgate/domain/documents/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useMember } from '../../hooks/use-member';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { formatInteger, formatRating } from '../../utils/format-number';
import { joinDetails } from '../../utils/format-text';
import { Avatar } from '../shared/avatar';
import { DetailLine } from '../shared/detail-line';
import { Pressable } from '../shared/pressable';
import { Skeleton } from '../shared/skeleton';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';

interface MemberRowProps {
  userId: string;
  /** Follows the rating, in place of the rating count and karma. */
  detail?: string;
  /** Goes beside the name, or across the full width under `children` on a compact screen. */
  trailing?: ReactNode;
  /** Details under the row. */
  children?: ReactNode;
}

/** A neighbour's avatar, name and rating. Pressing them opens the neighbour's profile. */
export function MemberRow({ userId, detail, trailing, children }: MemberRowProps) {
  const { t } = useTranslation();
  const member = useMember(userId);
  const isCompact = useIsCompact();
  return (
    <Stack>
      <Row gap="sm">
        {member?.name ? (
          <MemberLink member={member} detail={detail} />
        ) : (
          <View style={styles.member}>
            <Avatar name={null} />
            {member === undefined ? (
              <Skeleton width="50%" />
            ) : (
              <Text variant="bodyStrong">{t('formerNeighbour')}</Text>
            )}
          </View>
        )}
        {!isCompact && trailing}
      </Row>
      {children}
      {isCompact && trailing}
    </Stack>
  );
}

function MemberLink({ member, detail }: { member: User; detail?: string }) {
  const { t } = useTranslation(['rides', 'common']);
  const navigation = useAppNavigation();
  const isRated = member.ratingCount > 0;
  const rating = isRated ? formatRating(member.ratingAvg) : t('common:rating.none');
  const shownRating =
    isRated && !detail
      ? t('member.ratingWithCount', { rating, ratingCount: member.ratingCount })
      : rating;
  const karma = member.karma > 0 ? t('member.karma', { karma: formatInteger(member.karma) }) : null;
  const shownDetail = detail ?? karma;

  return (
    <Pressable
      label={[member.name, isRated ? t('common:rating.label', { rating }) : rating, shownDetail]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('MemberProfile', { userId: member.id })}
      style={styles.member}
    >
      <Avatar name={member.name} photoUrl={member.photoUrl} />
      <Stack gap="none" fill>
        <Text variant="bodyStrong" numberOfLines={3}>
          {member.name}
        </Text>
        <DetailLine
          icon={isRated ? 'star' : 'star-outline'}
          iconColor="rating"
          text={joinDetails(shownRating, shownDetail)}
        />
      </Stack>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  member: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
