import type { Waypoint } from '../geography';
import type { Passenger } from '../passenger';
import type { Recurrence } from '../recurrence';
import type { EpochMs, LocalDate } from '../time';
import type { Offer } from './ride';

/** Why the region's map gives no price for a trip. Unlike a routing failure, a retry repeats it. */
export const ROUTE_REFUSALS = [
  'pickupOffRoad',
  'destinationOffRoad',
  'routeUnavailable',
  'tripTooShort',
] as const;
export type RouteRefusal = (typeof ROUTE_REFUSALS)[number];

export interface SeriesSchedule extends Pick<Recurrence, 'pattern' | 'weekdays' | 'timeOfDay'> {
  seats: number;
}

export interface SeriesChange extends SeriesSchedule {
  fromDate: LocalDate;
}

/** Both dates are inclusive. */
export interface SeriesPause {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** `rideSeries/{seriesId}`: readable by the rider only. Its own schedule applies until `changes`. */
export interface RideSeries extends SeriesSchedule {
  id: string;
  communityId: string;
  riderId: string;
  pickup: Waypoint;
  destination: Waypoint;
  note: string;
  passenger: Passenger | null;
  timeZone: string;
  /** The date of the first occurrence. */
  startDate: LocalDate;
  /** Inclusive. Ending the series early moves it to that day. */
  endDate: LocalDate;
  /** Ordered by `fromDate`. */
  changes: SeriesChange[];
  pauses: SeriesPause[];
  active: boolean;
  /** No rides are generated while it is set. `payment`: no card, or an overdue payment. */
  holdReason: 'payment' | RouteRefusal | null;
  /** The rider's choice on ending the series. */
  shouldCancelMatchedRides: boolean;
  /** When the job next brings the rides in line with this document. */
  nextSyncAt: EpochMs | null;
  createdAt: EpochMs;
}

/** An `accepted` offer is an arrangement: its driver is matched with each ride on `weekdays`. */
export type SeriesOfferStatus = Offer['status'] | 'ended' | 'termsChanged';

/** The statuses in which either party can still act on an offer. */
export const CURRENT_SERIES_OFFER_STATUSES: SeriesOfferStatus[] = [
  'pending',
  'accepted',
  'termsChanged',
];

/**
 * `seriesOffers/{seriesId}_{driverId}`. The agreed terms are `timeOfDay` and the price, distance
 * and seats of `request`, the occurrence on which the driver offered.
 */
export interface SeriesOffer extends Omit<Offer, 'status'> {
  seriesId: string;
  status: SeriesOfferStatus;
  weekdays: number[];
  timeOfDay: string;
  /** The series' pauses, which the driver cannot read there. Empty until the offer is accepted. */
  pauses: SeriesPause[];
  /** The party who ended the arrangement, until its matched rides have been posted again. */
  releaseRequestedBy: string | null;
}

export function getSeriesOfferId(seriesId: string, driverId: string): string {
  return `${seriesId}_${driverId}`;
}
