import { MINUTE_MS } from '@liftgate/domain/time';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '../../../tests/render-app';
import { renderScreen } from '../../../tests/render-screen';
import { createMatchedRide, DRIVER_ID, NOW_MS } from '../../../tests/sample-documents';
import { createPing, createTripOptions } from '../../../tests/sample-trips';
import { createRefusal } from '../../../tests/test-api';
import { createTestLocationService } from '../../../tests/test-location-service';
import { LocationSharing } from '../../components/tracking/location-sharing';
import { useSignOut } from '../../hooks/use-sign-out';
import { Button } from '../../components/shared/button';
import { LiveTrackingScreen } from './live-tracking-screen';

const STARTABLE_RIDE = { status: 'matched', scheduledAt: NOW_MS + 30 * MINUTE_MS };
const { destination } = createMatchedRide();

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getButton = (name) => screen.getByRole('button', { name });

async function pressButton(name) {
  fireEvent.press(getButton(name));
  await advanceTime(0);
}

function DriverApp(props) {
  const signOut = useSignOut();
  return (
    <>
      <LocationSharing />
      <LiveTrackingScreen {...props} />
      <Button label="Sign out" onPress={() => signOut.mutate()} />
    </>
  );
}

async function renderTracking({
  location = createTestLocationService(),
  api = {},
  ...overrides
} = {}) {
  const operations = {
    'trips.startDriving': jest.fn(),
    'trips.markArrived': jest.fn(),
    'trips.startTrip': jest.fn(),
    'trips.completeTrip': jest.fn(),
    ...api,
  };
  const options = { userId: DRIVER_ID, services: { location }, api: operations, ...overrides };
  const app = await renderScreen(DriverApp, createTripOptions(options));
  await advanceTime(0);
  const setStatus = (status) => app.putDocuments({ rides: [createMatchedRide({ status })] });
  return { ...app, location, operations, setStatus };
}

async function startDriving() {
  const app = await renderTracking({ ride: STARTABLE_RIDE });
  await pressButton('Start driving');
  await app.setStatus('driverArriving');
  app.location.stopSharing.mockClear();
  return app;
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

describe('the trip button', () => {
  test.each([
    ['Start driving', STARTABLE_RIDE, 'trips.startDriving'],
    ['Arrived', {}, 'trips.markArrived'],
    ['Start trip', { arrivedAt: NOW_MS }, 'trips.startTrip'],
    ['Complete trip', { status: 'inProgress' }, 'trips.completeTrip'],
  ])('%s calls its operation', async (label, ride, path) => {
    const ping = createPing(0, { lat: destination.lat, lng: destination.lng });
    const { operations } = await renderTracking({ ride, ping });

    await pressButton(label);

    expect(operations[path].mock.calls).toEqual([[{ rideId: 'ride-1' }]]);
  });

  test('is disabled until 30 minutes before the pickup', async () => {
    const { setNow } = await renderTracking({ ride: { status: 'matched' } });
    expect(screen.getByText('You can start at 07:10, 30 min before pickup')).toBeOnTheScreen();
    expect(getButton('Start driving')).toBeDisabled();

    await setNow(NOW_MS + 10 * MINUTE_MS);

    expect(getButton('Start driving')).toBeEnabled();
  });

  test('is disabled offline', async () => {
    await renderTracking({ isOnline: false });

    expect(getButton('Arrived')).toBeDisabled();
  });

  test('shows a refusal', async () => {
    const api = {
      'trips.startDriving': () => Promise.reject(createRefusal('anotherTripUnderWay')),
    };
    await renderTracking({ ride: STARTABLE_RIDE, api });

    await pressButton('Start driving');

    expect(screen.getByRole('alert')).toHaveTextContent(/trip/);
  });

  test('the early completion dialog names the destination and no straight-line distance', async () => {
    await renderTracking({ ride: { status: 'inProgress' }, ping: createPing(0) });

    await pressButton('Complete trip');

    expect(
      screen.getByText(/^You haven’t reached Albert-Einstein-Gymnasium yet/),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Keep driving', 0],
    ['Yes, complete it', 1],
  ])('far from the destination, "%s" completes the trip %d times', async (answer, callCount) => {
    const { operations } = await renderTracking({
      ride: { status: 'inProgress' },
      ping: createPing(0),
    });
    await pressButton('Complete trip');

    await pressButton(answer);

    expect(operations['trips.completeTrip']).toHaveBeenCalledTimes(callCount);
  });
});

describe('the location permission', () => {
  test('is explained before it is requested', async () => {
    const location = createTestLocationService('undetermined');
    await renderTracking({ ride: STARTABLE_RIDE, location });

    await pressButton('Start driving');

    expect(screen.getByText(/Liftgate shows Maya where you are/)).toBeOnTheScreen();
    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  test.each([
    ['granted', 1],
    ['denied', 0],
    ['undetermined', 0],
  ])('left %s by the prompt starts the drive %d times', async (answer, callCount) => {
    const location = createTestLocationService('undetermined', answer);
    const { operations } = await renderTracking({ ride: STARTABLE_RIDE, location });
    await pressButton('Start driving');

    await pressButton('Continue');

    expect(operations['trips.startDriving']).toHaveBeenCalledTimes(callCount);
  });

  test.each(['denied', 'disabled'])(
    'blocks the start and links to Settings when %s',
    async (permission) => {
      const location = createTestLocationService(permission);
      const { services } = await renderTracking({ ride: STARTABLE_RIDE, location });

      await pressButton('Open Settings');

      expect(getButton('Start driving')).toBeDisabled();
      expect(services.links.openSettings).toHaveBeenCalledTimes(1);
    },
  );

  test('is read again on the return from Settings', async () => {
    const location = createTestLocationService('denied');
    await renderTracking({ ride: STARTABLE_RIDE, location });
    location.getPermission.mockResolvedValue('granted');

    focusManager.onFocus();
    await advanceTime(0);

    expect(getButton('Start driving')).toBeEnabled();
  });

  test('does not block a trip that is already under way', async () => {
    await renderTracking({ location: createTestLocationService('denied') });

    expect(getButton('Arrived')).toBeEnabled();
  });
});

describe('location sharing', () => {
  test('waits until the ride is under way', async () => {
    const { location } = await renderTracking({ ride: STARTABLE_RIDE });

    await pressButton('Start driving');

    expect(location.startSharing).not.toHaveBeenCalled();
  });

  test('runs without a break from the start of the drive through the trip', async () => {
    const { location, setStatus } = await startDriving();

    await setStatus('inProgress');

    expect(location.startSharing.mock.calls.map(([rideId]) => rideId)).toEqual(['ride-1']);
    expect(location.stopSharing).not.toHaveBeenCalled();
  });

  test.each(['completed', 'cancelled'])('stops when the ride is %s', async (status) => {
    const { location, setStatus } = await startDriving();

    await setStatus(status);

    expect(location.stopSharing).toHaveBeenCalledTimes(1);
  });

  test('stops on sign-out', async () => {
    const { location } = await startDriving();

    await pressButton('Sign out');

    expect(location.stopSharing).toHaveBeenCalledTimes(1);
  });

  test('starts on a second phone only when the driver enables it', async () => {
    const { location } = await renderTracking();
    expect(location.startSharing).not.toHaveBeenCalled();

    await pressButton('Share location');

    expect(location.startSharing).toHaveBeenCalledTimes(1);
  });

  test('resumes when the app is opened again', async () => {
    const options = createTripOptions({ userId: DRIVER_ID });
    const { services, openUrl } = await renderApp(options);
    await openUrl('liftgate://rides/ride-1/tracking');
    await advanceTime(1000);
    await pressButton('Share location');
    await advanceTime(2000);
    await screen.unmountAsync();

    const restartedApp = await renderApp({ ...options, services: { storage: services.storage } });
    await advanceTime(1000);

    expect(restartedApp.services.location.startSharing).toHaveBeenCalledWith(
      'ride-1',
      expect.anything(),
    );
  });

  test('warns the driver when their pings stop arriving', async () => {
    await startDriving();

    await advanceTime(30_000);

    expect(screen.getByText('Maya can’t see you moving. Check your signal.')).toBeOnTheScreen();
  });
});

describe('the sheet', () => {
  test('shows what is left of the drive', async () => {
    await renderTracking();

    expect(screen.getByText('4 min · 2.0 km')).toBeOnTheScreen();
    expect(screen.getByText('To Walter-Karbe-Weg 1')).toBeOnTheScreen();
  });

  test('opens directions to the next stop in the maps app of the phone', async () => {
    const { services } = await renderTracking({ ride: { status: 'inProgress' } });

    await pressButton('Directions');

    expect(services.links.openUrl).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=53.5716,13.2655&dirflg=d',
        android: 'geo:53.5716,13.2655?q=53.5716,13.2655',
      }),
    );
  });

  test('shows the number when the phone cannot call the rider', async () => {
    const { services } = await renderTracking();
    services.links.openUrl.mockRejectedValue(new Error('No app accepts the URL.'));

    await pressButton('Call Maya');

    expect(screen.getByText(/The number is \+491713920045/)).toBeOnTheScreen();
  });
});
