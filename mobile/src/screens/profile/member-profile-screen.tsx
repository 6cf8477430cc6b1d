import { RATING_WINDOW_MS } from '@liftgate/domain/rating-rules';
import { DAY_MS } from '@liftgate/domain/time';
import { useTranslation } from 'react-i18next';

import { BlockedNotice, MemberMenu } from '../../components/moderation/member-menu';
import { MemberCard, MemberCardSkeleton } from '../../components/profile/member-card';
import { ReviewCard } from '../../components/profile/review-card';
import { EmptyState } from '../../components/shared/empty-state';
import { HeaderListScreen } from '../../components/shared/header-screen';
import { QueryState } from '../../components/shared/query-state';
import { SectionHeading } from '../../components/shared/section-heading';
import { RowSkeletons } from '../../components/shared/skeleton';
import { TrustSwitches } from '../../components/trusted-drivers/trust-switches';
import { useCommunity, useUserId } from '../../contexts/session-context';
import { useLiveDocument } from '../../hooks/data/use-live-document';
import { useIsBlocked } from '../../hooks/moderation/use-blocks';
import { useReviews } from '../../hooks/profile/use-reviews';
import type { ScreenProps } from '../../navigation/types';

export function MemberProfileScreen({ route }: ScreenProps<'MemberProfile'>) {
  const { t } = useTranslation(['profile', 'common']);
  const { userId } = route.params;
  const isOwnProfile = useUserId() === userId;
  const community = useCommunity();
  const member = useLiveDocument('users', userId);
  const reviews = useReviews(userId);
  const isBlocked = useIsBlocked(userId);

  const noReviews = (
    <EmptyState
      icon="star-outline"
      title={t('member.noReviewsTitle')}
      message={t('member.noReviewsMessage', { days: RATING_WINDOW_MS / DAY_MS })}
      isCompact
    />
  );

  return (
    <HeaderListScreen
      title={t(isOwnProfile ? 'title' : 'member.title')}
      subtitle={community.name}
      hasBackButton
      headerRight={member.data && !isOwnProfile && <MemberMenu userId={userId} />}
      data={member.data ? reviews.data : []}
      keyExtractor={(rating) => rating.id}
      renderItem={(rating) => <ReviewCard rating={rating} />}
      onEndReached={reviews.loadMore}
      placeholder={member.data && <QueryState query={reviews} empty={noReviews} isCompact />}
      footer={reviews.isLoadingMore && <RowSkeletons count={1} />}
    >
      <QueryState
        query={member}
        skeleton={<MemberCardSkeleton />}
        empty={
          <EmptyState
            icon="person-outline"
            tone="neutral"
            title={t('common:formerNeighbour')}
            message={t('member.goneMessage')}
          />
        }
      >
        {(user) => (
          <>
            <MemberCard member={user} />
            {isBlocked && <BlockedNotice userId={userId} />}
            {!isOwnProfile && !isBlocked && <TrustSwitches driverId={userId} />}
            <SectionHeading title={t('member.reviews')} />
          </>
        )}
      </QueryState>
    </HeaderListScreen>
  );
}
