import type { SeriesOffer } from '@liftgate/domain/documents/series';
import { toTimeOfDay } from '@liftgate/domain/time';
import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import type { DriverSeries } from '../../hooks/series/use-driver-series';
import { useSeriesOfferActions } from '../../hooks/series/use-series-offer-actions';
import { useToday } from '../../hooks/use-today';
import { describeTerms, formatTerms } from '../../utils/describe-series';
import { formatPause, formatSchedule } from '../../utils/format-schedule';
import { joinDetails } from '../../utils/format-text';
import { VehicleNotice } from '../drive/vehicle-notice';
import { LicenceNotice } from '../licences/licence-notice';
import { MemberRow } from '../rides/member-row';
import { ChildBadges } from '../safety/child-badges';
import { Button } from '../shared/button';
import { Card, Divider } from '../shared/card';
import { ListGroup, ListRow } from '../shared/list-row';
import { Notice } from '../shared/notice';
import { PayoutAccountNotice } from '../wallet/readiness-notices';
import { ComingRides } from './coming-rides';
import { EndArrangementButton } from './end-arrangement-button';
import { OpenDates } from './open-dates';
import { RegularOfferForm } from './regular-offer-form';
import { SeriesSummary } from './series-summary';

export function DriverSeriesDetails({ series }: { series: DriverSeries }) {
  const { t } = useTranslation('series');
  const { timeZone } = useCommunity();
  const { offer, terms, requests } = series;
  const hasLapsed = offer?.status === 'termsChanged';
  const canOfferRegularly = (offer === null || hasLapsed) && requests.length > 0;
  const requestedSchedule = {
    weekdays: terms.recurrence?.weekdays ?? [],
    timeOfDay: toTimeOfDay(terms.scheduledAt, timeZone),
  };
  const schedule = offer && !hasLapsed ? offer : requestedSchedule;

  return (
    <>
      <Card>
        <SeriesSummary {...describeTerms(terms, schedule, offer?.status)} />
        <ChildBadges request={terms} />
        <Divider />
        <MemberRow userId={terms.riderId} />
      </Card>
      <VehicleNotice />
      <PayoutAccountNotice />
      <LicenceNotice />
      {hasLapsed && <ChangedTermsNotice offer={offer} />}
      {offer?.status === 'pending' && <PendingOffer offer={offer} />}
      {offer?.status === 'accepted' && <DaysOff offer={offer} />}
      {canOfferRegularly && <RegularOfferForm series={series} />}
      <ComingRides seriesId={series.id} />
      <OpenDates
        title={offer ? t('drive.openDatesTitle') : t('drive.datesTitle')}
        requests={requests}
      />
      {offer && offer.status !== 'pending' && <EndArrangementButton offer={offer} />}
    </>
  );
}

function ChangedTermsNotice({ offer }: { offer: SeriesOffer }) {
  const { t } = useTranslation('series');
  const terms = joinDetails(
    formatSchedule(offer.weekdays, offer.timeOfDay),
    formatTerms(offer.request),
  );
  return (
    <Notice
      tone="warning"
      title={t('drive.changedTitle')}
      message={t('drive.changedMessage', { terms })}
    />
  );
}

function DaysOff({ offer }: { offer: SeriesOffer }) {
  const { t } = useTranslation('series');
  const today = useToday();
  const pauses = offer.pauses.filter(({ endDate }) => endDate >= today);
  if (pauses.length === 0) return null;

  return (
    <ListGroup>
      {pauses.map((pause) => (
        <ListRow
          key={pause.startDate + pause.endDate}
          icon="pause"
          tone="info"
          title={t('drive.daysOff')}
          subtitle={formatPause(pause)}
        />
      ))}
    </ListGroup>
  );
}

function PendingOffer({ offer }: { offer: SeriesOffer }) {
  const { t } = useTranslation('series');
  const { otherPartyName, closeOffer, isClosing } = useSeriesOfferActions(offer);
  return (
    <>
      <Notice icon="hourglass-outline" message={t('drive.pending', { name: otherPartyName })} />
      <Button
        label={t('drive.withdraw')}
        variant="secondary"
        size="small"
        requiresNetwork
        isLoading={isClosing}
        onPress={closeOffer}
      />
    </>
  );
}
