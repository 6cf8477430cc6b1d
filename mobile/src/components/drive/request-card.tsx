import type { OpenRequest } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import { useRideTimeFormatter } from '../../hooks/rides/use-ride-time-formatter';
import { formatDistance, formatDuration, formatMoney } from '../../utils/format-number';
import { formatWeekdays } from '../../utils/format-schedule';
import { joinDetails } from '../../utils/format-text';
import { formatTime } from '../../utils/format-time';
import { DetourLine } from '../commutes/detour-line';
import { MemberRow } from '../rides/member-row';
import { ChildBadges } from '../safety/child-badges';
import { Card, Divider } from '../shared/card';
import { DetailLine } from '../shared/detail-line';
import { RouteEndpoints } from '../shared/route-endpoints';
import { Row, Stack } from '../shared/stack';
import { StatusTag } from '../shared/status-tag';
import { Text } from '../shared/text';
import { OfferButton, SeriesOfferButton } from './offer-button';

interface RequestCardProps {
  request: OpenRequest;
  /** The status of the user's offer, or `null` when they can make one. */
  offerStatus: 'pending' | 'declined' | 'withdrawn' | null;
  canOffer?: boolean;
  /** An occurrence then represents its whole series, and its button opens that. */
  representsSeries?: boolean;
  /** The time of a drive of the user's that is too close to this one. */
  conflictTime?: number | null;
  /** The minutes that the request adds to one of the user's commutes. */
  detourMin?: number | null;
}

export function RequestCard({
  request,
  offerStatus,
  canOffer = true,
  representsSeries = false,
  conflictTime = null,
  detourMin = null,
}: RequestCardProps) {
  const { t } = useTranslation(['drive', 'common']);
  const { timeZone } = useCommunity();
  const time = useRideTimeFormatter()(request.scheduledAt);
  const isOffered = offerStatus === 'pending';
  const isClosed = offerStatus === 'declined' || offerStatus === 'withdrawn';
  const seriesId = representsSeries ? request.seriesId : null;

  const button = seriesId ? (
    <SeriesOfferButton seriesId={seriesId} riderId={request.riderId} isOffered={isOffered} />
  ) : (
    <OfferButton
      request={request}
      isOffered={isOffered}
      canOffer={canOffer && conflictTime === null}
    />
  );

  return (
    <Card isHighlighted={isOffered}>
      <Stack gap="sm">
        <Row gap="xs" justify="space-between" wrap>
          <Text role="heading" variant="button">
            {time}
          </Text>
          <StatusTag
            isLarge
            tone={isClosed ? 'neutral' : 'primary'}
            label={formatMoney(request.contributionMinor, request.currency)}
          />
        </Row>
        <RouteEndpoints pickup={request.pickup.address} destination={request.destination.address} />
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              formatDistance(request.distanceKm),
              formatDuration(request.durationMin),
              t('common:seats', { count: request.seats }),
              request.recurrence && formatWeekdays(request.recurrence.weekdays),
            )}
          </Text>
          {offerStatus && (
            <StatusTag
              label={t(`status.${offerStatus}`)}
              tone={isOffered ? 'primary' : 'neutral'}
              icon={isOffered ? 'checkmark' : undefined}
            />
          )}
        </Row>
        <ChildBadges request={request} />
        {detourMin !== null && <DetourLine detourMin={detourMin} />}
      </Stack>
      <Divider />
      <MemberRow userId={request.riderId} trailing={!isClosed && button} />
      {conflictTime !== null && (
        <DetailLine
          icon="alert-circle-outline"
          iconColor="warning"
          text={t('conflict', { time: formatTime(conflictTime, timeZone) })}
        />
      )}
    </Card>
  );
}
