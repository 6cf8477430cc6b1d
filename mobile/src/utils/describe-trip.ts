import type { Ride } from '@liftgate/domain/documents/ride';
import type { RouteProgress } from '@liftgate/domain/route-progress';
import { MINUTE_MS } from '@liftgate/domain/time';
import { getNextStop, getTripPhase } from '@liftgate/domain/tracking';

import type { TripProgress } from '../hooks/tracking/use-trip-progress';
import { i18n } from '../locales/i18n';
import { formatDistance, formatDuration } from './format-number';
import { joinDetails } from './format-text';
import { formatTime } from './format-time';
import { getPassengerWording } from './passenger-wording';

const t = i18n.getFixedT(null, 'tracking');

export interface TripDescription {
  title: string;
  subtitle: string;
}

/** A ride that is under way, as one of its parties sees it. */
interface TripContext extends TripProgress {
  ride: Ride;
  /** The other party's first name. */
  name: string;
}

interface LocalTime {
  nowMs: number;
  timeZone: string;
}

function isArriving({ durationMin }: RouteProgress): boolean {
  return Math.round(durationMin) === 0;
}

function formatRemainder({ durationMin, distanceKm }: RouteProgress): string {
  return joinDetails(formatDuration(Math.max(1, durationMin)), formatDistance(distanceKm));
}

function getRiderTitle({ ride, name, progress }: TripContext): string {
  const phase = getTripPhase(ride);
  const wording = getPassengerWording(ride);
  if (phase === 'atPickup') return t('rider.isHere', { ...wording, name });

  const isToPickup = phase === 'toPickup';
  if (!progress) return isToPickup ? t('rider.onTheWay') : t('rider.onYourWay', wording);
  if (isArriving(progress)) return isToPickup ? t('rider.arriving') : t('rider.almostThere');
  const duration = formatDuration(progress.durationMin);
  return isToPickup ? t('rider.away', { duration }) : t('rider.toGo', { duration });
}

function getRiderSubtitle(trip: TripContext, { nowMs, timeZone }: LocalTime): string {
  const { ride, name, ping, pingStatus, progress } = trip;
  const phase = getTripPhase(ride);
  const { address } = getNextStop(ride);
  const wording = getPassengerWording(ride);

  if (phase === 'atPickup') return t('rider.meetAt', { ...wording, address });
  if (!ping) return t('rider.waitingForLocation', { name });
  if (pingStatus === 'stale') {
    return t('rider.lastSeenAt', { name, time: formatTime(ping.at, timeZone) });
  }
  if (!progress) return t('driver.to', { address });

  const time = formatTime(nowMs + progress.durationMin * MINUTE_MS, timeZone);
  return phase === 'toPickup'
    ? t('rider.reachesYouAt', { ...wording, name, time })
    : t('rider.arriveAt', { ...wording, address, time });
}

export function describeTripToRider(trip: TripContext, localTime: LocalTime): TripDescription {
  return { title: getRiderTitle(trip), subtitle: getRiderSubtitle(trip, localTime) };
}

export function describeTripToDriver({ ride, name, progress }: TripContext): TripDescription {
  const phase = getTripPhase(ride);
  if (phase === 'atPickup') {
    return { title: t('driver.atPickup'), subtitle: t('driver.riderTold', { name }) };
  }
  const titleWithoutRoute = phase === 'toPickup' ? t('driver.toPickup') : t('driver.toDestination');
  return {
    title: progress ? formatRemainder(progress) : titleWithoutRoute,
    subtitle: t('driver.to', { address: getNextStop(ride).address }),
  };
}

/** For the ride bar, which has no heading to say whose car is meant. */
export function summarizeTripToRider(trip: TripContext, vehicle: string): TripDescription {
  const { ride, name, pingStatus, progress } = trip;
  const subtitle = pingStatus === 'stale' ? t('pingStatus.stale') : vehicle;
  if (getTripPhase(ride) !== 'toPickup') return { title: getRiderTitle(trip), subtitle };
  if (!progress) return { title: t('bar.onTheWay', { name }), subtitle };
  const title = isArriving(progress)
    ? t('bar.arriving', { name })
    : t('bar.away', { name, duration: formatDuration(progress.durationMin) });
  return { title, subtitle };
}

export function summarizeTripToDriver(trip: TripContext): TripDescription {
  const { ride, name, pingStatus, progress } = trip;
  const phase = getTripPhase(ride);
  const pickupKey = phase === 'atPickup' ? 'bar.waitingFor' : 'bar.pickingUp';
  return {
    title: t(phase === 'toDestination' ? 'bar.driving' : pickupKey, {
      name: ride.passenger?.name ?? name,
    }),
    subtitle:
      pingStatus === 'stale'
        ? t('bar.notSharing')
        : joinDetails(progress && formatRemainder(progress), getNextStop(ride).address),
  };
}
