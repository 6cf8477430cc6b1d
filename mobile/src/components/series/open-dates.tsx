import type { OpenRequest } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import { usePendingOffers } from '../../hooks/drive/use-driver-offers';
import { useDriverReadiness } from '../../hooks/drive/use-driver-readiness';
import { useRideTimeFormatter } from '../../hooks/rides/use-ride-time-formatter';
import { formatMoney } from '../../utils/format-number';
import { joinDetails } from '../../utils/format-text';
import { formatTime } from '../../utils/format-time';
import { OfferButton } from '../drive/offer-button';
import { ListGroup, ListRow } from '../shared/list-row';
import { SectionHeading } from '../shared/section-heading';
import { Stack } from '../shared/stack';

/** The dates of a series that have no driver, each with its own offer. */
export function OpenDates({ title, requests }: { title: string; requests: OpenRequest[] }) {
  const { t } = useTranslation(['drive', 'common']);
  const { timeZone } = useCommunity();
  const formatRideTime = useRideTimeFormatter();
  const pendingOffers = usePendingOffers();
  const { canOffer, findConflictTime } = useDriverReadiness();
  if (requests.length === 0) return null;

  function renderRow(request: OpenRequest) {
    const conflictTime = findConflictTime(request);
    const isOffered = pendingOffers.some(({ rideId }) => rideId === request.id);
    return (
      <ListRow
        key={request.id}
        title={formatRideTime(request.scheduledAt)}
        subtitle={joinDetails(
          formatMoney(request.contributionMinor, request.currency),
          isOffered ? t('status.pending') : t('common:seats', { count: request.seats }),
          conflictTime !== null && t('conflict', { time: formatTime(conflictTime, timeZone) }),
        )}
        trailing={
          <OfferButton
            request={request}
            variant="tonal"
            isOffered={isOffered}
            canOffer={canOffer && conflictTime === null}
          />
        }
      />
    );
  }

  return (
    <Stack gap="sm">
      <SectionHeading title={title} />
      <ListGroup>{requests.map(renderRow)}</ListGroup>
    </Stack>
  );
}
