import { createDefaultPricing, createQuote } from '@liftgate/domain/fare';
import { MINUTE_MS } from '@liftgate/domain/time';
import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../tests/render-screen';
import { createRide, DRIVER_ID, NOW_MS } from '../../../tests/sample-documents';
import {
  createMatchedOccurrence,
  createOccurrence,
  createSeries,
  createSeriesOffer,
  SERIES_ID,
} from '../../../tests/sample-series';
import { createRefusal } from '../../../tests/test-api';
import { pickTime, pressButton, toggleWeekday } from '../../../tests/user-actions';
import { RideScreen } from '../rides/ride-screen';
import { ChangeSeriesScreen } from './change-series-screen';
import { PauseSeriesScreen } from './pause-series-screen';
import { SeriesDetailScreen } from './series-detail-screen';

const ROUTE = { distanceKm: 5, durationMin: 7, polyline: createRide().polyline };
const ARRANGEMENT = { seriesOffers: [createSeriesOffer({ status: 'accepted' })] };

/** `operation` is the mock that handles the procedure at `path`. */
async function renderSeries(Screen, path, documents = {}, params = { seriesId: SERIES_ID }) {
  const operation = jest.fn();
  const view = await renderScreen(Screen, {
    params,
    documents: { rideSeries: [createSeries()], ...documents },
    api: {
      'payments.getPaymentMode': () => 'direct',
      'rides.getQuote': ({ seats }) => createQuote(ROUTE, seats, createDefaultPricing('EUR')),
      [path]: operation,
    },
  });
  return { ...view, operation };
}

const renderDetail = (documents, path = 'series.endSeries') =>
  renderSeries(SeriesDetailScreen, path, documents);

describe('the series screen', () => {
  test('lists each coming ride with its status and driver', async () => {
    await renderDetail({ rides: [createMatchedOccurrence(15), createOccurrence(18)] });

    expect(await screen.findByText('Confirmed · Jonas · €3.90')).toBeVisible();
    expect(screen.getByText('No offers yet · €3.90')).toBeVisible();
  });

  test('counts a regular offer on the rides of its weekdays', async () => {
    const rides = [createOccurrence(15), createOccurrence(19)];
    await renderDetail({ rides, seriesOffers: [createSeriesOffer()] });

    expect(await screen.findByText('1 offer · €3.90')).toBeVisible();
    expect(screen.getByText('No offers yet · €3.90')).toBeVisible();
  });

  test('renews a series in its last week, from the day after its end', async () => {
    const { navigate } = await renderDetail({
      rideSeries: [createSeries({ endDate: '2027-01-19' })],
    });

    await pressButton('Renew it');

    expect(navigate).toHaveBeenCalledWith('RequestRide', {
      draft: expect.objectContaining({
        weekdays: [1, 2, 3, 4, 5],
        scheduledAt: Date.parse('2027-01-20T07:40+01:00'),
      }),
    });
  });

  test('skips one date', async () => {
    const { operation } = await renderDetail({ rides: [createOccurrence(15)] }, 'rides.cancelRide');

    await pressButton('Skip Tomorrow, 07:40');
    await pressButton('Skip this ride');

    expect(operation).toHaveBeenCalledWith({ rideId: 'ride-15', reason: 'plansChanged' });
  });

  test('opens the Cancel screen for a skip that would cost a fee', async () => {
    const ride = createMatchedOccurrence(14, { scheduledAt: NOW_MS + 5 * MINUTE_MS });
    const { navigate } = await renderDetail({ rides: [ride] });

    await pressButton('Skip Today, 07:05');

    expect(navigate).toHaveBeenCalledWith('CancelRide', { rideId: ride.id });
  });

  test('accepts the regular offer that it shows', async () => {
    const offer = createSeriesOffer();
    const { operation } = await renderDetail(
      { seriesOffers: [offer] },
      'seriesOffers.acceptSeriesOffer',
    );

    await pressButton('Accept Jonas as your regular driver');

    expect(operation).toHaveBeenCalledWith({
      seriesId: SERIES_ID,
      driverId: DRIVER_ID,
      createdAt: offer.createdAt,
    });
  });

  test('declines a regular offer', async () => {
    const { operation } = await renderDetail(
      { seriesOffers: [createSeriesOffer()] },
      'seriesOffers.endSeriesOffer',
    );

    await pressButton('Decline Jonas’s regular offer');

    expect(operation).toHaveBeenCalledWith({ seriesId: SERIES_ID, driverId: DRIVER_ID });
  });

  test('removes a pause', async () => {
    const pause = { startDate: '2027-02-01', endDate: '2027-02-05' };
    const { operation } = await renderDetail(
      { rideSeries: [createSeries({ pauses: [pause] })] },
      'series.removePause',
    );

    await pressButton(/^Remove the pause/);

    expect(operation).toHaveBeenCalledWith({ seriesId: SERIES_ID, ...pause });
  });

  test.each([
    [/^End, but keep my confirmed ride/, false],
    [/^End, and cancel confirmed rides too/, true],
  ])('ends the series with the choice %s', async (choice, shouldCancelMatchedRides) => {
    const { operation } = await renderDetail({ rides: [createMatchedOccurrence(15)] });

    await pressButton('End repeating ride');
    await pressButton(choice);

    expect(operation).toHaveBeenCalledWith({ seriesId: SERIES_ID, shouldCancelMatchedRides });
  });

  test.each([
    ['payment', /^Add a card or settle your last ride/],
    ['pickupOffRoad', /the pickup is no longer near a road/],
  ])('explains a series that is on hold for %s', async (holdReason, expectedText) => {
    await renderDetail({ rideSeries: [createSeries({ holdReason })] });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('offers no changes to an ended series', async () => {
    await renderDetail({ rideSeries: [createSeries({ active: false })] });

    expect(await screen.findByText('Ended')).toBeVisible();
    expect(screen.queryByText('Pause for a while')).toBeNull();
  });

  test('says when the series is unreadable', async () => {
    await renderDetail({ rideSeries: [] });

    expect(await screen.findByText('This repeating ride isn’t available')).toBeVisible();
  });
});

test('Ride detail accepts a regular offer for its date', async () => {
  const { operation } = await renderSeries(
    RideScreen,
    'seriesOffers.acceptSeriesOffer',
    { rides: [createOccurrence(15)], seriesOffers: [createSeriesOffer()] },
    { rideId: 'ride-15' },
  );

  await pressButton('Accept Jonas as your regular driver');

  expect(operation).toHaveBeenCalledWith(expect.objectContaining({ seriesId: SERIES_ID }));
});

describe('pausing', () => {
  test('moves the last day when the first day passes it', async () => {
    const { operation } = await renderSeries(PauseSeriesScreen, 'series.pauseSeries');
    await pickTime(/^First day off/, '2027-02-05T12:00');

    await pressButton('Pause rides');

    expect(operation).toHaveBeenCalledWith({
      seriesId: SERIES_ID,
      startDate: '2027-02-05',
      endDate: '2027-02-05',
    });
  });

  test('names the first ride after the pause', async () => {
    await renderSeries(PauseSeriesScreen, 'series.pauseSeries');

    await pickTime(/^Last day off/, '2027-01-22T12:00');

    expect(screen.getByText(/start again on Mon,? 25 Jan/)).toBeVisible();
  });
});

describe('changing', () => {
  const renderChange = (documents) =>
    renderSeries(ChangeSeriesScreen, 'series.changeSeries', documents);

  test('sends the new schedule with the price shown', async () => {
    const { operation } = await renderChange();
    await pickTime(/^Pickup time/, '2027-01-14T08:15');
    await toggleWeekday('Friday');
    await pressButton('Decrease seats');
    await screen.findByText('€3.10');

    await pressButton('Save changes');

    expect(operation).toHaveBeenCalledWith({
      seriesId: SERIES_ID,
      fromDate: '2027-01-15',
      pattern: 'weekly',
      weekdays: [1, 2, 3, 4],
      timeOfDay: '08:15',
      seats: 1,
      expectedContributionMinor: 310,
    });
  });

  test('warns that a new time needs the regular driver to agree again', async () => {
    await renderChange(ARRANGEMENT);

    await pickTime(/^Pickup time/, '2027-01-14T08:15');

    expect(screen.getByText('You’ll both need to agree again')).toBeVisible();
  });

  test('gives no warning for a change of days alone', async () => {
    await renderChange(ARRANGEMENT);
    await screen.findByText('€3.90');

    await toggleWeekday('Tuesday');

    expect(screen.queryByText('You’ll both need to agree again')).toBeNull();
  });

  test('stays open and shows a refusal', async () => {
    const { operation, goBack } = await renderChange();
    operation.mockRejectedValue(createRefusal('seriesEnded'));
    await screen.findByText('€3.90');

    await pressButton('Save changes');

    expect(await screen.findByText('This repeating ride has ended.')).toBeVisible();
    expect(goBack).not.toHaveBeenCalled();
  });
});
