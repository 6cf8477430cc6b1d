import type { OpenRequest, Ride } from '@liftgate/domain/documents/ride';
import type { RideSeries, SeriesOffer } from '@liftgate/domain/documents/series';
import { DAY_MS } from '@liftgate/domain/time';

import {
  COMMUNITY_ID,
  createOffer,
  createOpenRequest,
  createRide,
  DRIVER_ID,
  NOW_MS,
  RIDER_ID,
} from './sample-documents';

export const SERIES_ID = 'series-1';
const RECURRENCE = { weekdays: [1, 2, 3, 4, 5], endDate: '2027-03-26' };

/** Monday to Friday at 07:40. */
export function createSeries(overrides: Partial<RideSeries> = {}): RideSeries {
  const { pickup, destination, seats } = createOpenRequest();
  return {
    ...RECURRENCE,
    id: SERIES_ID,
    communityId: COMMUNITY_ID,
    riderId: RIDER_ID,
    pickup,
    destination,
    seats,
    note: '',
    passenger: null,
    pattern: 'weekly',
    timeOfDay: '07:40',
    timeZone: 'Europe/Berlin',
    startDate: '2027-01-11',
    changes: [],
    pauses: [],
    active: true,
    holdReason: null,
    shouldCancelMatchedRides: false,
    nextSyncAt: null,
    createdAt: NOW_MS - 4 * DAY_MS,
    ...overrides,
  };
}

function getOccurrenceFields(dayOfJanuary: number) {
  return {
    id: `ride-${dayOfJanuary}`,
    seriesId: SERIES_ID,
    recurrence: RECURRENCE,
    scheduledAt: Date.parse(`2027-01-${dayOfJanuary}T07:40+01:00`),
  };
}

export function createOccurrence(dayOfJanuary: number, overrides: Partial<Ride> = {}): Ride {
  return createRide({ ...getOccurrenceFields(dayOfJanuary), ...overrides });
}

export function createMatchedOccurrence(dayOfJanuary: number, overrides: Partial<Ride> = {}): Ride {
  return createOccurrence(dayOfJanuary, {
    status: 'matched',
    driverId: DRIVER_ID,
    partyIds: [RIDER_ID, DRIVER_ID],
    matchedAt: NOW_MS - DAY_MS,
    ...overrides,
  });
}

export function createSeriesRequest(dayOfJanuary: number, overrides: Partial<OpenRequest> = {}) {
  return createOpenRequest({ ...getOccurrenceFields(dayOfJanuary), ...overrides });
}

/** Jonas's offer for Mondays and Fridays. */
export function createSeriesOffer(overrides: Partial<SeriesOffer> = {}): SeriesOffer {
  return {
    ...createOffer({ rideId: 'ride-15', request: createSeriesRequest(15) }),
    id: `${SERIES_ID}_${DRIVER_ID}`,
    seriesId: SERIES_ID,
    weekdays: [1, 5],
    timeOfDay: '07:40',
    pauses: [],
    ...overrides,
  };
}
