import { DAY_MS, MINUTE_MS } from '@liftgate/domain/time';
import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../tests/render-screen';
import { createMatchedRide, createRide, DRIVER_ID, NOW_MS } from '../../../tests/sample-documents';
import { createRefusal } from '../../../tests/test-api';
import { pressButton } from '../../../tests/user-actions';
import { Toast } from '../../components/shared/toast';
import { createReturnDraft } from '../../utils/create-ride-draft';
import { toWaypoint } from '../../utils/to-waypoint';
import { HistoryScreen } from '../history/history-screen';
import { RideScreen } from './ride-screen';

const COPY_PARAMS = { copyRideId: 'ride-1' };
const CHILD = { name: 'Ada', isChild: true, needsChildSeat: true };
const CANCELLED_RIDE = createRide({ status: 'cancelled', note: 'Side gate', passenger: CHILD });
const COMPLETED_RIDE = createMatchedRide({
  status: 'completed',
  scheduledAt: NOW_MS - DAY_MS,
  endedAt: NOW_MS - DAY_MS,
});

async function renderDetail(rides, requestRide = jest.fn()) {
  const testApp = await renderScreen(RideScreen, {
    params: { rideId: 'ride-1' },
    documents: { rides },
    api: { 'rides.requestRide': requestRide },
  });
  return { ...testApp, requestRide };
}

describe('Request again', () => {
  test('states the time and price as conditional on the tap', async () => {
    await renderDetail([CANCELLED_RIDE]);

    expect(await screen.findByText('If you ask again: Today, 07:40 · €3.90')).toBeVisible();
  });

  test('posts the same trip, time, passenger and price in one tap', async () => {
    const { requestRide, navigate } = await renderDetail([CANCELLED_RIDE]);

    await pressButton('Request again');

    const { rideId, ...input } = requestRide.mock.calls[0][0];
    expect(input).toEqual({
      pickup: toWaypoint(CANCELLED_RIDE.pickup),
      destination: toWaypoint(CANCELLED_RIDE.destination),
      seats: 2,
      scheduledAt: CANCELLED_RIDE.scheduledAt,
      note: 'Side gate',
      passenger: CHILD,
      expectedContributionMinor: 390,
    });
    expect(navigate).toHaveBeenCalledWith('RideDetail', { rideId });
  });

  test('posts a request that has just expired for now', async () => {
    const ride = createRide({ status: 'expired', scheduledAt: NOW_MS - 20 * MINUTE_MS });
    const { requestRide } = await renderDetail([ride]);

    await pressButton('Request again');

    expect(requestRide).toHaveBeenCalledWith(expect.objectContaining({ scheduledAt: null }));
  });

  test('opens the form when the price has changed', async () => {
    const requestRide = jest.fn().mockRejectedValue(createRefusal('quoteChanged'));
    const { navigate } = await renderDetail([CANCELLED_RIDE], requestRide);

    await pressButton('Request again');

    expect(navigate).toHaveBeenCalledWith('RequestRide', COPY_PARAMS);
  });

  test('shows a changed price as an error', async () => {
    const requestRide = jest.fn().mockRejectedValue(createRefusal('quoteChanged'));
    await renderDetail([CANCELLED_RIDE], requestRide);

    await pressButton('Request again');

    expect(screen.UNSAFE_getByType(Toast).props.content.isError).toBe(true);
  });

  test('retries with the same id after a network failure', async () => {
    const requestRide = jest.fn().mockRejectedValueOnce(new Error('Network request failed'));
    await renderDetail([CANCELLED_RIDE], requestRide);

    await pressButton('Request again');
    await pressButton('Request again');

    const [[firstInput], [secondInput]] = requestRide.mock.calls;
    expect(secondInput.rideId).toBe(firstInput.rideId);
  });

  test('links to the new request once it is posted', async () => {
    const { navigate } = await renderDetail([
      CANCELLED_RIDE,
      createRide({ id: 'ride-2', createdAt: NOW_MS }),
    ]);

    await pressButton('See your new request');

    expect(navigate).toHaveBeenCalledWith('RideDetail', { rideId: 'ride-2' });
  });
});

describe('Book again', () => {
  test.each([
    ['completed', COMPLETED_RIDE],
    ['long expired', createRide({ status: 'expired', scheduledAt: NOW_MS - DAY_MS })],
  ])('opens the form from a %s ride', async (_description, ride) => {
    const { navigate } = await renderDetail([ride]);

    await pressButton('Book again');

    expect(navigate).toHaveBeenCalledWith('RequestRide', COPY_PARAMS);
  });

  test('opens the form from History', async () => {
    const { navigate } = await renderScreen(HistoryScreen, {
      documents: { rides: [COMPLETED_RIDE] },
    });

    await pressButton('Book again: Albert-Einstein-Gymnasium');

    expect(navigate).toHaveBeenCalledWith('RequestRide', COPY_PARAMS);
  });

  test('is not offered to the driver', async () => {
    await renderScreen(HistoryScreen, {
      userId: DRIVER_ID,
      documents: { rides: [COMPLETED_RIDE] },
    });

    await screen.findByText('Albert-Einstein-Gymnasium');

    expect(screen.queryByText('Book again')).toBeNull();
  });
});

describe('Add return trip', () => {
  test('opens the form for the return trip', async () => {
    const { navigate } = await renderDetail([createMatchedRide()]);

    await pressButton('Add return trip');

    expect(navigate).toHaveBeenCalledWith('RequestRide', { ...COPY_PARAMS, isReturn: true });
  });

  test('swaps the ends, keeps the passenger and suggests an hour after arrival', () => {
    const ride = createRide({ note: 'Side gate', passenger: CHILD });

    expect(createReturnDraft(ride, NOW_MS)).toMatchObject({
      pickup: toWaypoint(ride.destination),
      destination: toWaypoint(ride.pickup),
      scheduledAt: Date.parse('2027-01-14T09:00:00+01:00'),
      passenger: CHILD,
      note: '',
    });
  });

  test('suggests now when the hour after arrival has passed', () => {
    expect(createReturnDraft(COMPLETED_RIDE, NOW_MS).scheduledAt).toBeNull();
  });
});
