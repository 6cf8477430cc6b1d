import { MINUTE_MS } from '@liftgate/domain/time';
import { screen, userEvent } from '@testing-library/react-native';

import { createFirestoreError } from '../../../tests/memory-store';
import { renderScreen } from '../../../tests/render-screen';
import {
  createMatchedRide,
  createOffer,
  createRide,
  DRIVER_ID,
  NOW_MS,
  RIDER_ID,
} from '../../../tests/sample-documents';
import { createRefusal } from '../../../tests/test-api';
import { pressButton } from '../../../tests/user-actions';
import { CancelRideScreen } from './cancel-ride-screen';
import { RideScreen } from './ride-screen';

const RIDE_PARAMS = { rideId: 'ride-1' };

const queryButton = (name) => screen.queryByRole('button', { name });

function renderRide(Screen, ride, { documents, ...options } = {}) {
  return renderScreen(Screen, {
    params: RIDE_PARAMS,
    documents: { rides: [ride], ...documents },
    ...options,
  });
}

const renderDetail = (ride, options) => renderRide(RideScreen, ride, options);

describe('an open ride', () => {
  test('says until when it waits for offers', async () => {
    await renderDetail(createRide());

    expect(await screen.findByText(/stays open until 07:55/)).toBeVisible();
  });

  test('shows an offer as it arrives', async () => {
    const { putDocuments } = await renderDetail(createRide());

    await putDocuments({ offers: [createOffer({ sharedRideCount: 6 })] });

    expect(await screen.findByText('Jonas Keller')).toBeVisible();
    expect(screen.getByText('Blue Škoda Octavia · drove you 6 times')).toBeVisible();
  });

  test('omits a withdrawn offer', async () => {
    await renderDetail(createRide(), {
      documents: { offers: [createOffer({ status: 'withdrawn' })] },
    });

    expect(await screen.findByText('Asking your neighbours')).toBeVisible();
  });

  test('accepts the chosen offer', async () => {
    const acceptOffer = jest.fn();
    await renderDetail(createRide(), {
      documents: { offers: [createOffer()] },
      api: { 'offers.acceptOffer': acceptOffer },
    });

    await pressButton('Accept Jonas’s offer');

    expect(acceptOffer).toHaveBeenCalledWith({ rideId: 'ride-1', driverId: DRIVER_ID });
  });

  test('shows "Offer no longer available" after a conflict', async () => {
    await renderDetail(createRide(), {
      documents: { offers: [createOffer()] },
      api: { 'offers.acceptOffer': jest.fn().mockRejectedValue(createRefusal('offerUnavailable')) },
    });

    await pressButton('Accept Jonas’s offer');

    expect(await screen.findByText('Offer no longer available')).toBeVisible();
  });

  test('shows as expired at its deadline, before the server has recorded that', async () => {
    const deadlineAt = NOW_MS + MINUTE_MS;
    const { setNow } = await renderDetail(createRide({ deadlineAt }));

    await setNow(deadlineAt);

    expect(screen.getByText('Expired')).toBeVisible();
  });
});

describe('a matched ride', () => {
  test('shows the rider the driver and the number plate', async () => {
    await renderDetail(createMatchedRide());

    expect(await screen.findByText('Jonas Keller')).toBeVisible();
    expect(screen.getByText('NB JK 482')).toBeVisible();
  });

  test('shows the driver the rider and their note', async () => {
    await renderDetail(createMatchedRide({ note: 'Two suitcases' }), { userId: DRIVER_ID });

    expect(await screen.findByText('Maya Okafor')).toBeVisible();
    expect(screen.getByText('Two suitcases')).toBeVisible();
  });

  test('cannot be cancelled once the trip has started', async () => {
    await renderDetail(createMatchedRide({ status: 'inProgress' }));

    await screen.findByText('On the trip');
    expect(queryButton('Cancel ride')).toBeNull();
  });

  test('names a driver who has left as a former neighbour', async () => {
    await renderDetail(createMatchedRide(), { documents: { users: { [DRIVER_ID]: null } } });

    expect(await screen.findByText('Former neighbour')).toBeVisible();
  });
});

test.each([
  [RIDER_ID, { status: 'matched' }, 'Chat', 'Chat', RIDE_PARAMS],
  [RIDER_ID, { status: 'matched' }, 'Cancel ride', 'CancelRide', RIDE_PARAMS],
  [DRIVER_ID, { status: 'matched' }, 'Open the trip', 'LiveTracking', RIDE_PARAMS],
  [RIDER_ID, { status: 'driverArriving' }, 'Track your ride', 'LiveTracking', RIDE_PARAMS],
  [DRIVER_ID, { status: 'completed', endedAt: NOW_MS }, 'Rate this ride', 'Rate', RIDE_PARAMS],
  [
    RIDER_ID,
    { status: 'cancelled', replacedByRideId: 'ride-2' },
    'See your new request',
    'RideDetail',
    { rideId: 'ride-2' },
  ],
])('for %s and %j, "%s" opens %s', async (userId, overrides, label, routeName, params) => {
  const { navigate } = await renderDetail(createMatchedRide(overrides), { userId });

  await pressButton(label);

  expect(navigate).toHaveBeenCalledWith(routeName, params);
});

test('shows the driver who cancelled, why, and that the fee is theirs', async () => {
  const cancellation = {
    cancelledBy: RIDER_ID,
    cancellationReason: 'plansChanged',
    cancellationFeeMinor: 195,
  };
  await renderDetail(createMatchedRide({ status: 'cancelled', ...cancellation }), {
    userId: DRIVER_ID,
  });

  expect(await screen.findByText('The rider cancelled this ride')).toBeVisible();
  expect(
    screen.getByText('Plans changed. A late cancellation fee of €1.95 goes to you.'),
  ).toBeVisible();
});

test.each([
  [RIDER_ID, 'Plans changed. There’s no fee, and we posted your request again.'],
  [DRIVER_ID, 'Plans changed. There’s no fee.'],
])('on a replaced ride, %s reads "%s"', async (userId, expectedMessage) => {
  const ride = createMatchedRide({
    status: 'cancelled',
    cancelledBy: DRIVER_ID,
    cancellationReason: 'plansChanged',
    replacedByRideId: 'ride-2',
  });
  await renderDetail(ride, { userId });

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('explains a ride that the user may not read', async () => {
  await renderDetail(createRide(), {
    failures: { rides: createFirestoreError('permission-denied') },
  });

  expect(await screen.findByText('This ride isn’t available')).toBeVisible();
});

describe('Cancel', () => {
  const LATE_TIME_MS = createRide().scheduledAt - 9 * MINUTE_MS;

  async function renderCancel(ride, options) {
    const cancelRide = jest.fn();
    const view = await renderRide(CancelRideScreen, ride, {
      api: { 'rides.cancelRide': cancelRide },
      ...options,
    });
    return { ...view, cancelRide };
  }

  const chooseReason = async () =>
    userEvent.press(await screen.findByRole('radio', { name: 'Plans changed' }));

  test('cancels for free 40 minutes ahead and returns to the ride', async () => {
    const { cancelRide, navigate } = await renderCancel(createMatchedRide());

    await chooseReason();
    await pressButton('Confirm cancellation');

    expect(cancelRide).toHaveBeenCalledWith({
      rideId: 'ride-1',
      reason: 'plansChanged',
      expectedFeeMinor: 0,
    });
    expect(navigate).toHaveBeenCalledWith('RideDetail', RIDE_PARAMS);
  });

  test('requires a reason', async () => {
    const { cancelRide } = await renderCancel(createMatchedRide());

    await pressButton('Confirm cancellation');

    expect(screen.getByText('Choose a reason.')).toBeVisible();
    expect(cancelRide).not.toHaveBeenCalled();
  });

  test('shows the fee as soon as it applies, and sends the fee shown', async () => {
    const { cancelRide, setNow } = await renderCancel(createMatchedRide());
    await chooseReason();

    await setNow(LATE_TIME_MS);
    await pressButton('Cancel and pay €1.95');

    expect(cancelRide).toHaveBeenCalledWith(expect.objectContaining({ expectedFeeMinor: 195 }));
  });

  test('is free for the driver at any time', async () => {
    await renderCancel(createMatchedRide(), { userId: DRIVER_ID, nowMs: LATE_TIME_MS });

    expect(await screen.findByText('Free to cancel')).toBeVisible();
  });

  test('is withdrawn when the trip starts meanwhile', async () => {
    const { putDocuments } = await renderCancel(createMatchedRide());

    await putDocuments({ rides: [createMatchedRide({ status: 'inProgress' })] });

    expect(screen.getByText('This ride can’t be cancelled')).toBeVisible();
  });
});
