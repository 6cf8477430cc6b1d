import type { Rating } from '@liftgate/domain/documents/rating';
import { useTranslation } from 'react-i18next';

import { useCommunity, useUserId } from '../../contexts/session-context';
import { useFontScale } from '../../hooks/use-font-scale';
import { useMember } from '../../hooks/use-member';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { joinDetails } from '../../utils/format-text';
import { formatDate } from '../../utils/format-time';
import { StarRow } from '../ratings/star-row';
import { Avatar } from '../shared/avatar';
import { Card } from '../shared/card';
import { IconButton } from '../shared/icon-button';
import { Skeleton } from '../shared/skeleton';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';

/** Below this width at the default font scale, the stars wrap onto their own line. */
const MIN_NAME_WIDTH = 92;

export function ReviewCard({ rating, canReport = true }: { rating: Rating; canReport?: boolean }) {
  const { t } = useTranslation(['profile', 'common', 'moderation']);
  const navigation = useAppNavigation();
  const isOwnReview = useUserId() === rating.fromId;
  const { timeZone } = useCommunity();
  const author = useMember(rating.fromId);
  // The month only: exact dates would show every neighbour when the two people travel.
  const month = formatDate(rating.createdAt, timeZone, { month: 'short', year: 'numeric' });
  const authorRole = t(rating.toRole === 'driver' ? 'member.byRider' : 'member.byDriver');
  const minWidth = MIN_NAME_WIDTH * useFontScale();

  return (
    <Card>
      <Row wrap>
        <Avatar name={author?.name ?? null} photoUrl={author?.photoUrl} size="small" />
        <Stack gap="none" fill style={{ minWidth }}>
          {author === undefined ? (
            <Skeleton width="60%" />
          ) : (
            <Text variant="bodyStrong">{author?.name ?? t('common:formerNeighbour')}</Text>
          )}
          <Text variant="caption" color="textSecondary">
            {joinDetails(authorRole, month)}
          </Text>
        </Stack>
        <StarRow stars={rating.stars} />
      </Row>
      {rating.comment ? (
        <Row gap="xs">
          <Stack fill>
            <Text>{rating.comment}</Text>
          </Stack>
          {canReport && !isOwnReview && (
            <IconButton
              icon="flag-outline"
              variant="ghost"
              label={t('moderation:report.reviewLabel')}
              onPress={() => navigation.navigate('Report', { kind: 'review', targetId: rating.id })}
            />
          )}
        </Row>
      ) : null}
    </Card>
  );
}
