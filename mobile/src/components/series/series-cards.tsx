import type { RideSeries, SeriesOffer } from '@liftgate/domain/documents/series';
import { useTranslation } from 'react-i18next';

import { useMemberName } from '../../hooks/use-member-name';
import { useToday } from '../../hooks/use-today';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { describeSeries, describeTerms, type SeriesDescription } from '../../utils/describe-series';
import { joinDetails } from '../../utils/format-text';
import { Card, PressableCard } from '../shared/card';
import { SeriesSummary } from './series-summary';

function SeriesSummaryCard({
  onPress,
  ...description
}: SeriesDescription & { onPress: () => void }) {
  const { t } = useTranslation('rides');
  const { title, status, pickup, destination, details } = description;
  const label = t('summary.label', {
    time: title,
    status: status?.label,
    pickup,
    destination,
    details,
  });
  return (
    <PressableCard label={label} onPress={onPress}>
      <SeriesSummary {...description} />
    </PressableCard>
  );
}

/** One of the rider's series, in a list. */
export function SeriesCard({ series }: { series: RideSeries }) {
  const { t } = useTranslation('safety');
  const navigation = useAppNavigation();
  const description = describeSeries(series, useToday());
  const passenger = series.passenger && t('passenger.chosen', { passenger: series.passenger.name });
  return (
    <SeriesSummaryCard
      {...description}
      details={joinDetails(passenger, description.details)}
      onPress={() => navigation.navigate('SeriesDetail', { seriesId: series.id })}
    />
  );
}

/** One of the driver's regular offers or arrangements, in a list. An ended one opens nothing. */
export function ArrangementCard({ offer }: { offer: SeriesOffer }) {
  const { t } = useTranslation('series');
  const navigation = useAppNavigation();
  const name = useMemberName(offer.riderId);
  const description = describeTerms(offer.request, offer, offer.status);
  const details = joinDetails(name && t('drive.forRider', { name }), description.details);

  if (offer.status === 'ended') {
    return (
      <Card>
        <SeriesSummary {...description} details={details} />
      </Card>
    );
  }
  return (
    <SeriesSummaryCard
      {...description}
      details={details}
      onPress={() => navigation.navigate('DriveSeries', { seriesId: offer.seriesId })}
    />
  );
}
