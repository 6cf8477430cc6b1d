import type { OpenRequest } from '@liftgate/domain/documents/ride';
import type { RideSeries, SeriesOffer, SeriesOfferStatus } from '@liftgate/domain/documents/series';
import { getScheduleOn, isPausedOn, listWeekdays } from '@liftgate/domain/series-schedule';
import type { LocalDate } from '@liftgate/domain/time';

import type { Tone } from '../constants/theme';
import { i18n } from '../locales/i18n';
import { formatMoney } from './format-number';
import { formatFullDate, formatSchedule } from './format-schedule';
import { joinDetails } from './format-text';

export interface SeriesDescription {
  title: string;
  status: { label: string; tone: Tone } | null;
  pickup: string;
  destination: string;
  details: string;
}

const t = i18n.getFixedT(null, 'series');

const SERIES_TONES = {
  active: 'primary',
  paused: 'info',
  onHold: 'warning',
  ended: 'neutral',
} as const;

const OFFER_TONES: Record<SeriesOfferStatus, Tone> = {
  pending: 'info',
  accepted: 'primary',
  termsChanged: 'warning',
  declined: 'neutral',
  withdrawn: 'neutral',
  ended: 'neutral',
};

function getSeriesStatus(series: RideSeries, today: LocalDate): keyof typeof SERIES_TONES {
  if (!series.active || today > series.endDate) return 'ended';
  if (series.holdReason) return 'onHold';
  return isPausedOn(series, today) ? 'paused' : 'active';
}

export function isSeriesEnded(series: RideSeries, today: LocalDate): boolean {
  return getSeriesStatus(series, today) === 'ended';
}

export function describeSeries(series: RideSeries, today: LocalDate): SeriesDescription {
  const status = getSeriesStatus(series, today);
  const schedule = getScheduleOn(series, today < series.startDate ? series.startDate : today);
  const date = formatFullDate(series.endDate);
  return {
    title: formatSchedule(listWeekdays(schedule), schedule.timeOfDay),
    status: { label: t(`status.${status}`), tone: SERIES_TONES[status] },
    pickup: series.pickup.address,
    destination: series.destination.address,
    details: joinDetails(
      i18n.t('seats', { count: schedule.seats }),
      status === 'ended' ? t('ended.endedOn', { date }) : t('until', { date }),
    ),
  };
}

/** "2 seats · €3.90 a ride". */
export function formatTerms({ seats, contributionMinor, currency }: OpenRequest): string {
  return joinDetails(
    i18n.t('seats', { count: seats }),
    t('perRide', { amount: formatMoney(contributionMinor, currency) }),
  );
}

/** Describes a series to a driver, from one of its requests. */
export function describeTerms(
  request: OpenRequest,
  { weekdays, timeOfDay }: Pick<SeriesOffer, 'weekdays' | 'timeOfDay'>,
  status?: SeriesOfferStatus,
): SeriesDescription {
  const endDate = status === 'ended' ? undefined : request.recurrence?.endDate;
  return {
    title: formatSchedule(weekdays, timeOfDay),
    status: status ? { label: t(`drive.status.${status}`), tone: OFFER_TONES[status] } : null,
    pickup: request.pickup.address,
    destination: request.destination.address,
    details: joinDetails(
      formatTerms(request),
      endDate && t('until', { date: formatFullDate(endDate) }),
    ),
  };
}
