import type { RideSeries } from '@liftgate/domain/documents/series';
import { SERIES_HORIZON_DAYS, SERIES_HORIZON_MS } from '@liftgate/domain/recurrence';
import { listNextOccurrences } from '@liftgate/domain/series-schedule';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/use-now';
import { useToday } from '../../hooks/use-today';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { createRenewalDraft } from '../../utils/create-ride-draft';
import { describeSeries, isSeriesEnded } from '../../utils/describe-series';
import { formatCalendarDate } from '../../utils/format-schedule';
import { PassengerCard } from '../safety/passenger-card';
import { Card } from '../shared/card';
import { DetailLine } from '../shared/detail-line';
import { FormScreen } from '../shared/form-screen';
import { Notice } from '../shared/notice';
import { RiderPaymentNotice } from '../wallet/readiness-notices';
import { ComingRides } from './coming-rides';
import { RegularDrivers } from './regular-drivers';
import { SeriesActions } from './series-actions';
import { SeriesPlans } from './series-plans';
import { SeriesSummary } from './series-summary';

export function SeriesDetails({ series }: { series: RideSeries }) {
  const { t } = useTranslation(['series', 'safety']);
  const today = useToday();
  const { passenger } = series;
  const isEnded = isSeriesEnded(series, today);
  return (
    <FormScreen title={t('title')}>
      <Card>
        <SeriesSummary {...describeSeries(series, today)} />
      </Card>
      <PassengerCard passenger={passenger} />
      {passenger?.isChild && !isEnded && (
        <DetailLine
          icon="keypad-outline"
          text={t('safety:boarding.seriesHint', { passenger: passenger.name })}
        />
      )}
      {isEnded ? <EndedSeries series={series} /> : <ActiveSeries series={series} />}
    </FormScreen>
  );
}

function ActiveSeries({ series }: { series: RideSeries }) {
  const { t } = useTranslation('series');
  const [laterOccurrence] = listNextOccurrences(series, useNow() + SERIES_HORIZON_MS, 1);
  const footnote = laterOccurrence && !series.holdReason && (
    <DetailLine
      icon="information-circle-outline"
      text={t('rides.horizon', {
        dayCount: SERIES_HORIZON_DAYS,
        date: formatCalendarDate(laterOccurrence.localDate),
      })}
    />
  );

  return (
    <>
      {series.holdReason && (
        <>
          <Notice
            tone="neutral"
            title={t('onHold.title')}
            message={t(`onHold.reasons.${series.holdReason}`)}
          />
          <RiderPaymentNotice />
        </>
      )}
      {!laterOccurrence && (
        <RenewalNotice
          series={series}
          message={t('ending', { date: formatCalendarDate(series.endDate) })}
        />
      )}
      <SeriesPlans series={series} />
      <RegularDrivers seriesId={series.id} />
      <ComingRides seriesId={series.id} footnote={footnote} />
      <SeriesActions seriesId={series.id} />
    </>
  );
}

function EndedSeries({ series }: { series: RideSeries }) {
  const { t } = useTranslation('series');
  return (
    <>
      <RenewalNotice series={series} message={t('ended.message')} />
      <ComingRides seriesId={series.id} />
    </>
  );
}

function RenewalNotice({ series, message }: { series: RideSeries; message: string }) {
  const { t } = useTranslation('series');
  const navigation = useAppNavigation();
  const today = useToday();
  const openForm = () =>
    navigation.navigate('RequestRide', { draft: createRenewalDraft(series, today) });
  return (
    <Notice tone="neutral" message={message} action={{ label: t('renew'), onPress: openForm }} />
  );
}
