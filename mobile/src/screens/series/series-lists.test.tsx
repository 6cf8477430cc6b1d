import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../tests/render-screen';
import {
  createCommunity,
  createNotification,
  createOffer,
  createRide,
  createVehicle,
  DRIVER_ID,
  RIDER_ID,
} from '../../../tests/sample-documents';
import {
  createMatchedOccurrence,
  createOccurrence,
  createSeries,
  createSeriesOffer,
  createSeriesRequest,
  SERIES_ID,
} from '../../../tests/sample-series';
import { getNotificationUrl } from '../../utils/notification-destination';
import { DriveScreen } from '../drive/drive-screen';
import { HistoryScreen } from '../history/history-screen';
import { HomeScreen } from '../home/home-screen';
import { RideScreen } from '../rides/ride-screen';
import { DriveSeriesScreen } from './drive-series-screen';
import { SeriesDetailScreen } from './series-detail-screen';

const REQUESTS = [15, 18, 19].map((day) => createSeriesRequest(day));

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const pressTab = (name) => userEvent.press(screen.getByRole('tab', { name }));

/** `operation` is the mock that handles the procedure at `path`. */
async function renderAsDriver(Screen, documents = {}, path = 'seriesOffers.offerSeries') {
  const operation = jest.fn(() => ({ isMatched: false }));
  const view = await renderScreen(Screen, {
    userId: DRIVER_ID,
    params: { seriesId: SERIES_ID },
    documents: {
      vehicles: { [DRIVER_ID]: createVehicle() },
      paymentAccounts: { [DRIVER_ID]: { payoutAccount: { method: 'cash' } } },
      openRequests: REQUESTS,
      ...documents,
    },
    api: { 'payments.getPaymentMode': () => 'direct', [path]: operation },
  });
  return { ...view, operation };
}

describe('Drive', () => {
  test('lists a series once, and opens it', async () => {
    const { navigate } = await renderAsDriver(DriveScreen);

    await pressButton('Offer to drive Maya’s repeating ride');

    expect(screen.getAllByText(/Mon–Fri$/)).toHaveLength(1);
    expect(navigate).toHaveBeenCalledWith('DriveSeries', { seriesId: SERIES_ID });
  });

  test('lists an arrangement under My offers instead of its rides', async () => {
    await renderAsDriver(DriveScreen, {
      seriesOffers: [createSeriesOffer({ status: 'accepted' })],
      offers: [createOffer({ rideId: 'ride-15', status: 'accepted', request: REQUESTS[0] })],
      rides: [createMatchedOccurrence(15)],
    });

    await pressTab('My offers');

    expect(await screen.findByText('Mon, Fri at 07:40')).toBeVisible();
    expect(screen.queryByText('Confirmed')).toBeNull();
  });
});

describe('the driver’s series screen', () => {
  test('offers for the chosen weekdays, on the terms of the last date', async () => {
    const { operation } = await renderAsDriver(DriveSeriesScreen);
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Tuesday' }));

    await pressButton('Offer every week');

    expect(operation).toHaveBeenCalledWith({ rideId: 'ride-19', weekdays: [1, 5] });
  });

  test('offers for one date', async () => {
    const { operation } = await renderAsDriver(DriveSeriesScreen, {}, 'offers.offerRide');

    await pressButton('Offer to drive Maya, Tomorrow, 07:40');

    expect(operation).toHaveBeenCalledWith({ rideId: 'ride-15' });
  });

  test('agrees to changed terms in one tap, for the same weekdays', async () => {
    const { operation } = await renderAsDriver(DriveSeriesScreen, {
      seriesOffers: [createSeriesOffer({ status: 'termsChanged' })],
    });

    await pressButton('Agree to the new terms');

    expect(operation).toHaveBeenCalledWith({ rideId: 'ride-19', weekdays: [1, 5] });
  });

  test('withdraws a regular offer', async () => {
    const documents = { seriesOffers: [createSeriesOffer()] };
    const { operation } = await renderAsDriver(
      DriveSeriesScreen,
      documents,
      'seriesOffers.endSeriesOffer',
    );

    await pressButton('Withdraw regular offer');

    expect(operation).toHaveBeenCalledWith({ seriesId: SERIES_ID, driverId: DRIVER_ID });
  });

  test('shows the dates of the rider’s pause', async () => {
    const pauses = [{ startDate: '2027-02-15', endDate: '2027-02-19' }];
    await renderAsDriver(DriveSeriesScreen, {
      seriesOffers: [createSeriesOffer({ status: 'accepted', pauses })],
    });

    expect(await screen.findByText(/15 Feb – .*19 Feb/)).toBeVisible();
  });

  test('ends an arrangement after a confirmation', async () => {
    const documents = { seriesOffers: [createSeriesOffer({ status: 'accepted' })] };
    const { operation } = await renderAsDriver(
      DriveSeriesScreen,
      documents,
      'seriesOffers.endSeriesOffer',
    );

    await pressButton('End your arrangement with Maya');
    await pressButton('End arrangement');

    expect(operation).toHaveBeenCalledWith({ seriesId: SERIES_ID, driverId: DRIVER_ID });
  });

  test('hides the dates of a rider with whom the driver has a block', async () => {
    await renderAsDriver(DriveSeriesScreen, {
      hiddenMembers: { [DRIVER_ID]: { userIds: [RIDER_ID] } },
    });

    expect(await screen.findByText('No driver needed right now')).toBeVisible();
    expect(screen.queryByText(/07:40/)).toBeNull();
  });

  test('says when no driver is needed', async () => {
    await renderAsDriver(DriveSeriesScreen, { openRequests: [] });

    expect(await screen.findByText('No driver needed right now')).toBeVisible();
  });
});

describe('History', () => {
  const DOCUMENTS = {
    rideSeries: [
      createSeries(),
      createSeries({
        id: 'autumn',
        timeOfDay: '09:00',
        active: false,
        startDate: '2026-10-01',
        endDate: '2026-12-18',
        createdAt: Date.parse('2026-09-30'),
      }),
    ],
    seriesOffers: [
      createSeriesOffer({ status: 'accepted', driverId: RIDER_ID, riderId: DRIVER_ID }),
    ],
  };
  const listTitles = () =>
    screen.queryAllByText(/ at \d\d:\d\d$/).map(({ props }) => props.children);

  async function renderRepeating() {
    await renderScreen(HistoryScreen, { documents: DOCUMENTS });
    await pressTab('Repeating');
    await screen.findByText('Regular driver');
  }

  test('names the passenger of a series', async () => {
    const passenger = { name: 'Ada', isChild: true, needsChildSeat: false };
    await renderScreen(HistoryScreen, { documents: { rideSeries: [createSeries({ passenger })] } });

    await pressTab('Repeating');

    expect(await screen.findByText(/^For Ada · /)).toBeVisible();
  });

  test('lists series and arrangements together, newest first', async () => {
    await renderRepeating();

    expect(listTitles()).toEqual(['Mon, Fri at 07:40', 'Mon–Fri at 07:40', 'Mon–Fri at 09:00']);
  });

  test('filters them by role', async () => {
    await renderRepeating();

    await userEvent.press(screen.getByRole('checkbox', { name: 'As driver' }));

    expect(listTitles()).toEqual(['Mon, Fri at 07:40']);
  });

  test('filters them by the dates on which they ran', async () => {
    await renderRepeating();

    await pressButton('Any date');
    await pressButton('Last month');

    await screen.findByText('Ended');
    expect(listTitles()).toEqual(['Mon–Fri at 09:00']);
  });

  test('omits a ride that a change to its series cancelled', async () => {
    const rides = [
      createOccurrence(12, { status: 'cancelled', cancellationReason: 'plansChanged' }),
      createOccurrence(13, { status: 'cancelled', cancellationReason: 'seriesChanged' }),
    ];

    await renderScreen(HistoryScreen, { documents: { rides } });

    expect(await screen.findAllByText('Cancelled')).toHaveLength(1);
  });
});

describe('Home', () => {
  const api = { 'addresses.listNotableDestinations': () => [] };

  test('shows only the next ride of a series', async () => {
    await renderScreen(HomeScreen, {
      api,
      documents: { rides: [15, 18, 19].map((day) => createOccurrence(day)) },
    });

    expect(await screen.findAllByText('Mon–Fri · 2 seats · €3.90')).toHaveLength(1);
  });

  test('lists a 23:00 ride under today at 18:30 in Los Angeles', async () => {
    const timeZone = 'America/Los_Angeles';

    await renderScreen(HomeScreen, {
      api,
      nowMs: Date.parse('2027-01-14T18:30-08:00'),
      documents: {
        communities: [createCommunity({ timeZone })],
        rides: [createRide({ timeZone, scheduledAt: Date.parse('2027-01-14T23:00-08:00') })],
      },
    });

    expect(await screen.findByText('Today, 23:00')).toBeVisible();
  });
});

test('a child’s series says that each ride has a new boarding code', async () => {
  const passenger = { name: 'Ada', isChild: true, needsChildSeat: false };

  await renderScreen(SeriesDetailScreen, {
    params: { seriesId: SERIES_ID },
    documents: { rideSeries: [createSeries({ passenger })] },
    api: { 'payments.getPaymentMode': () => 'direct' },
  });

  expect(await screen.findByText(/^Each ride has a new boarding code.*Ada/)).toBeVisible();
});

test('Ride detail opens the series of an occurrence', async () => {
  const { navigate } = await renderScreen(RideScreen, {
    params: { rideId: 'ride-15' },
    documents: { rides: [createOccurrence(15)] },
  });

  await pressButton(/^Part of a repeating ride/);

  expect(navigate).toHaveBeenCalledWith('SeriesDetail', { seriesId: SERIES_ID });
});

test.each([
  ['rider', 'liftgate://series/series-1'],
  ['driver', 'liftgate://series/series-1/drive'],
])('a series notification for the %s opens %s', (recipient, expectedUrl) => {
  const params = { seriesId: SERIES_ID, recipient };

  const url = getNotificationUrl(createNotification({ type: 'arrangementEnded', params }));

  expect(url).toBe(expectedUrl);
});
