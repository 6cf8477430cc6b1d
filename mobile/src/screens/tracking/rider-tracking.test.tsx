import { HOUR_MS } from '@liftgate/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFirestoreError } from '../../../tests/memory-store';
import { renderScreen } from '../../../tests/render-screen';
import { DRIVER_ID, NOW_MS } from '../../../tests/sample-documents';
import { createPing, createTripOptions } from '../../../tests/sample-trips';
import { createRefusal } from '../../../tests/test-api';
import { LiveTrackingScreen } from './live-tracking-screen';

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function renderTracking(overrides) {
  const options = createTripOptions(overrides);
  const app = await renderScreen(LiveTrackingScreen, options);
  await advanceTime(0);
  return {
    ...app,
    getRemainingRoute: options.api['trips.getRemainingRoute'],
    sendPing: (ping) => app.putDocuments({ pings: { 'ride-1': ping } }),
  };
}

function refuseRoute() {
  throw createRefusal('routeUnavailable');
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

test('the progress bar has one step left during the trip', async () => {
  await renderTracking({ ride: { status: 'inProgress' }, ping: createPing(0) });

  expect(screen.getByRole('progressbar', { name: 'Step 4 of 5' })).toBeOnTheScreen();
});

describe('the estimate', () => {
  test('says when the driver reaches the pickup', async () => {
    await renderTracking();

    expect(screen.getByText('4 min away')).toBeOnTheScreen();
    expect(screen.getByText('Jonas reaches you at 07:04')).toBeOnTheScreen();
  });

  test('follows pings along the route with no further server call', async () => {
    const { sendPing, getRemainingRoute } = await renderTracking();
    await advanceTime(60_000);

    await sendPing(createPing(1.5));
    await sendPing(createPing(1));

    expect(screen.getByText('2 min away')).toBeOnTheScreen();
    expect(getRemainingRoute).toHaveBeenCalledTimes(1);
  });

  test('uses the quoted route after the pickup', async () => {
    const { getRemainingRoute } = await renderTracking({
      ride: { status: 'inProgress' },
      ping: createPing(0),
    });

    expect(screen.getByText('7 min to go')).toBeOnTheScreen();
    expect(screen.getByText('Albert-Einstein-Gymnasium at 07:07')).toBeOnTheScreen();
    expect(getRemainingRoute).not.toHaveBeenCalled();
  });

  test('reroutes when the driver leaves the route', async () => {
    const { sendPing, getRemainingRoute } = await renderTracking();
    await advanceTime(31_000);
    const ping = createPing(-3);

    await sendPing(ping);

    expect(getRemainingRoute).toHaveBeenLastCalledWith({
      rideId: 'ride-1',
      from: { lat: ping.lat, lng: ping.lng },
    });
    expect(screen.getByText('6 min away')).toBeOnTheScreen();
  });

  test('reroutes at most every 30 s however often the driver leaves the route', async () => {
    const { sendPing, getRemainingRoute } = await renderTracking();

    for (let pingCount = 1; pingCount <= 11; pingCount += 1) {
      await advanceTime(5_000);
      await sendPing(createPing(2 + pingCount));
    }

    expect(getRemainingRoute).toHaveBeenCalledTimes(2);
  });

  test('still shows the car when routing fails', async () => {
    await renderTracking({ api: { 'trips.getRemainingRoute': refuseRoute } });

    expect(screen.getByText('On the way')).toBeOnTheScreen();
    expect(screen.getByLabelText('Driver’s car')).toBeOnTheScreen();
  });

  test('retries a failed route every 30 s and not on every ping', async () => {
    const api = { 'trips.getRemainingRoute': jest.fn(refuseRoute) };
    const { sendPing, getRemainingRoute } = await renderTracking({ api });

    for (let pingCount = 1; pingCount <= 7; pingCount += 1) {
      await advanceTime(5_000);
      await sendPing(createPing(2 - pingCount / 10));
    }

    expect(getRemainingRoute).toHaveBeenCalledTimes(2);
  });

  test('waits for the first ping', async () => {
    await renderTracking({ ping: null });

    expect(screen.getByText('Waiting for Jonas’s location')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Driver’s car')).toBeNull();
  });
});

describe('staleness', () => {
  test.each([0, HOUR_MS, -HOUR_MS])(
    'begins after 30 s on a phone whose clock is %d ms fast',
    async (skewMs) => {
      jest.setSystemTime(NOW_MS + skewMs);
      await renderTracking({ nowMs: NOW_MS + skewMs });

      await advanceTime(29_000);
      expect(screen.getByText('Live')).toBeOnTheScreen();

      await advanceTime(1_000);
      expect(screen.getByText('Location stale')).toBeOnTheScreen();
    },
  );

  test('shows at once when the screen opens on an old ping', async () => {
    await renderTracking({ ping: createPing(2, { at: NOW_MS - 120_000 }) });

    expect(screen.getByText('Location stale')).toBeOnTheScreen();
    expect(screen.getByText('Jonas was last seen at 06:58')).toBeOnTheScreen();
  });

  test('ends with the next ping', async () => {
    const { sendPing } = await renderTracking({ ping: createPing(2, { at: NOW_MS - 120_000 }) });

    await sendPing(createPing(1.9));

    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  test('is not judged before the time of the database is known', async () => {
    await renderTracking({ api: { 'trips.getDatabaseTime': () => new Promise(() => {}) } });

    expect(screen.getByText('Connecting')).toBeOnTheScreen();
  });

  test('is preceded by "Connecting" and not "Live" while offline', async () => {
    await renderTracking({ isOnline: false });

    expect(screen.getByText('Connecting')).toBeOnTheScreen();
  });

  test('is judged by the app clock while offline', async () => {
    await renderTracking({ isOnline: false, ping: createPing(2, { at: NOW_MS - 31_000 }) });

    expect(screen.getByText('Location stale')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test.each([
    ['Chat', 'Chat'],
    ['Cancel ride', 'CancelRide'],
  ])('%s opens its screen', async (label, routeName) => {
    const { navigate } = await renderTracking();

    await pressButton(label);

    expect(navigate).toHaveBeenCalledWith(routeName, { rideId: 'ride-1' });
  });

  test('Call dials the driver', async () => {
    const { services } = await renderTracking();

    await pressButton('Call');

    expect(services.links.openUrl).toHaveBeenCalledWith('tel:+491713920046');
  });

  test('sharing the trip names the driver and the car', async () => {
    const { services } = await renderTracking();
    await pressButton('Safety');

    await pressButton(/^Share this trip/);

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/Jonas Keller.*Blue Škoda Octavia · NB JK 482/),
    );
  });

  test('a panned map offers to show the route again', async () => {
    await renderTracking();
    fireEvent(screen.getByTestId('map-view'), 'panEnd', { lat: 0, lng: 0 });
    const { camera } = screen.getByTestId('map-view').props;

    await pressButton('Show the route');

    expect(screen.getByTestId('map-view').props.camera).not.toBe(camera);
  });

  test('a trip in progress cannot be cancelled', async () => {
    await renderTracking({ ride: { status: 'inProgress' } });

    expect(screen.queryByRole('button', { name: 'Cancel ride' })).toBeNull();
  });
});

describe('other states', () => {
  test.each([
    [{ status: 'matched' }, 'You’ll see Jonas on the map once they set off'],
    [{ arrivedAt: NOW_MS }, 'Check that the number plate is NB JK 482 before you get in.'],
    [{ status: 'cancelled', cancelledBy: DRIVER_ID }, 'Jonas cancelled this ride'],
    [{ status: 'expired' }, 'Request expired'],
    [{ id: 'another-ride' }, 'This ride isn’t available'],
  ])('a ride with %j says "%s"', async (ride, expectedText) => {
    await renderTracking({ ride });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a completed ride hides the car and leads to the rating', async () => {
    const { navigate } = await renderTracking({ ride: { status: 'completed', endedAt: NOW_MS } });

    await pressButton('Rate Jonas');

    expect(screen.queryByLabelText('Driver’s car')).toBeNull();
    expect(navigate).toHaveBeenCalledWith('Rate', { rideId: 'ride-1' });
  });

  test('a cancelled ride can be requested again', async () => {
    const { navigate } = await renderTracking({ ride: { status: 'cancelled' } });

    await pressButton('Request again');

    expect(navigate).toHaveBeenCalledWith('RequestRide', { copyRideId: 'ride-1' });
  });

  test('a failed load offers a retry', async () => {
    await renderTracking({ failures: { rides: createFirestoreError('internal') } });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
