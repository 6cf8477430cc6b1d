import type { SeriesOffer } from '@liftgate/domain/documents/series';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useSeriesOfferActions } from '../../hooks/series/use-series-offer-actions';
import { useSeriesOffers } from '../../hooks/series/use-series-offers';
import { useMemberName } from '../../hooks/use-member-name';
import { formatTerms } from '../../utils/describe-series';
import { formatSchedule } from '../../utils/format-schedule';
import { joinDetails } from '../../utils/format-text';
import { formatVehicle } from '../../utils/format-vehicle';
import { LicenceBadge } from '../licences/licence-badge';
import { MemberRow } from '../rides/member-row';
import { Button } from '../shared/button';
import { Card, Divider } from '../shared/card';
import { DetailLine } from '../shared/detail-line';
import { ListGroup, ListRow } from '../shared/list-row';
import { Notice } from '../shared/notice';
import { QueryState } from '../shared/query-state';
import { SectionHeading } from '../shared/section-heading';
import { CardSkeletons } from '../shared/skeleton';
import { Row, Stack } from '../shared/stack';
import { StatusTag } from '../shared/status-tag';
import { EndArrangementButton } from './end-arrangement-button';

/** The offers and arrangements on the rider's series. */
export function RegularDrivers({ seriesId }: { seriesId: string }) {
  const { t } = useTranslation('series');
  const query = useSeriesOffers('rider', seriesId);
  const emptyState = (
    <ListGroup>
      <ListRow
        icon="car-outline"
        title={t('drivers.emptyTitle')}
        subtitle={t('drivers.emptyMessage')}
      />
    </ListGroup>
  );

  return (
    <Stack gap="sm">
      <SectionHeading title={t('drivers.title')} />
      <QueryState query={query} isCompact skeleton={<CardSkeletons count={1} />} empty={emptyState}>
        {(offers) => offers.map((offer) => <RegularDriverCard key={offer.id} offer={offer} />)}
      </QueryState>
    </Stack>
  );
}

export function RegularDriverCard({ offer }: { offer: SeriesOffer }) {
  const { t } = useTranslation('series');
  const name = useMemberName(offer.driverId);
  const isPending = offer.status === 'pending';
  const terms = joinDetails(
    formatSchedule(offer.weekdays, offer.timeOfDay),
    formatTerms(offer.request),
  );

  return (
    <Card isHighlighted={isPending} style={!isPending && styles.endsInTextButton}>
      <MemberRow
        userId={offer.driverId}
        trailing={
          offer.status === 'accepted' && (
            <Row>
              <StatusTag label={t('drivers.agreed')} />
            </Row>
          )
        }
      />
      <Stack gap="xs">
        <DetailLine icon="repeat" text={terms} />
        <DetailLine icon="car-outline" text={formatVehicle(offer.vehicle)} />
      </Stack>
      <LicenceBadge offer={offer} />
      {offer.status === 'termsChanged' && (
        <Notice tone="warning" message={t('drivers.waiting', { name })} />
      )}
      {isPending ? (
        <OfferButtons offer={offer} />
      ) : (
        <Stack gap="xs">
          <Divider />
          <EndArrangementButton offer={offer} />
        </Stack>
      )}
    </Card>
  );
}

function OfferButtons({ offer }: { offer: SeriesOffer }) {
  const { t } = useTranslation('series');
  const { otherPartyName: name, ...actions } = useSeriesOfferActions(offer);
  return (
    <Row gap="sm" wrap>
      <Button
        label={t('drivers.decline')}
        accessibilityLabel={t('drivers.declineLabel', { name })}
        variant="secondary"
        size="small"
        requiresNetwork
        isLoading={actions.isClosing}
        isDisabled={actions.isAccepting}
        onPress={actions.closeOffer}
        style={styles.button}
      />
      <Button
        label={t('drivers.accept')}
        accessibilityLabel={t('drivers.acceptLabel', { name })}
        size="small"
        requiresNetwork
        isLoading={actions.isAccepting}
        isDisabled={actions.isClosing}
        onPress={actions.acceptOffer}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  endsInTextButton: { paddingBottom: spacing.xs },
});
