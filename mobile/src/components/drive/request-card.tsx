import type { OpenRequest } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import { useOfferActions } from '../../hooks/drive/use-offer-actions';
import { useRideTimeFormatter } from '../../hooks/rides/use-ride-time-formatter';
import { useMemberName } from '../../hooks/use-member-name';
import { formatDistance, formatDuration, formatMoney } from '../../utils/format-number';
import { joinDetails } from '../../utils/format-text';
import { formatTime } from '../../utils/format-time';
import { MemberRow } from '../rides/member-row';
import { Button } from '../shared/button';
import { Card, Divider } from '../shared/card';
import { DetailLine } from '../shared/detail-line';
import { RouteEndpoints } from '../shared/route-endpoints';
import { Row, Stack } from '../shared/stack';
import { StatusBadge } from '../shared/status-badge';
import { Text } from '../shared/text';

interface RequestCardProps {
  request: OpenRequest;
  /** The status of the user's offer, or `null` when they can make one. */
  offerStatus: 'pending' | 'declined' | 'withdrawn' | null;
  canOffer?: boolean;
  /** The time of a drive of the user's that is too close to this one. */
  conflictTime?: number | null;
}

export function RequestCard({
  request,
  offerStatus,
  canOffer = true,
  conflictTime = null,
}: RequestCardProps) {
  const { t } = useTranslation(['drive', 'common', 'rides']);
  const { timeZone } = useCommunity();
  const time = useRideTimeFormatter()(request.scheduledAt);
  const name = useMemberName(request.riderId);
  const { sendOffer, withdrawOffer, isPending } = useOfferActions(request.id, name);
  const isOffered = offerStatus === 'pending';
  const isClosed = offerStatus === 'declined' || offerStatus === 'withdrawn';

  const button = (
    <Button
      label={isOffered ? t('withdraw') : t('offer')}
      accessibilityLabel={t(isOffered ? 'withdrawLabel' : 'offerLabel', { name, time })}
      variant={isOffered ? 'secondary' : 'primary'}
      size="small"
      requiresNetwork
      isDisabled={!isOffered && (!canOffer || conflictTime !== null)}
      isLoading={isPending}
      onPress={isOffered ? withdrawOffer : sendOffer}
    />
  );

  return (
    <Card isHighlighted={isOffered}>
      <Stack gap="sm">
        <Row gap="xs" justify="space-between" wrap>
          <Text role="heading" variant="button">
            {time}
          </Text>
          <StatusBadge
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
              request.seriesId && t('rides:summary.repeats'),
            )}
          </Text>
          {offerStatus && (
            <StatusBadge
              label={t(`status.${offerStatus}`)}
              tone={isOffered ? 'primary' : 'neutral'}
              icon={isOffered ? 'checkmark' : undefined}
            />
          )}
        </Row>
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
