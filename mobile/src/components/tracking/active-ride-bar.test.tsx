import { MINUTE_MS } from '@liftgate/domain/time';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../tests/render-screen';
import { createMatchedRide, DRIVER_ID, NOW_MS, RIDER_ID } from '../../../tests/sample-documents';
import { createPing, createTripOptions } from '../../../tests/sample-trips';
import { ActiveRideBar } from './active-ride-bar';

const renderBar = (overrides) => renderScreen(ActiveRideBar, createTripOptions(overrides));

test.each([
  [RIDER_ID, 'Jonas is 4 min away, Blue Škoda Octavia · NB JK 482'],
  [DRIVER_ID, 'Picking up Maya, 4 min · 2.0 km · Walter-Karbe-Weg 1'],
])('takes %s to live tracking', async (userId, name) => {
  const { navigate } = await renderBar({ userId });

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(navigate).toHaveBeenCalledWith('LiveTracking', { rideId: 'ride-1' });
});

test('says when the location is stale', async () => {
  await renderBar({ ping: createPing(2, { at: NOW_MS - MINUTE_MS }) });

  expect(await screen.findByText('Location stale')).toBeOnTheScreen();
});

test('disappears when the ride ends', async () => {
  const { putDocuments } = await renderBar();
  await screen.findByTestId('active-ride-bar');

  await putDocuments({ rides: [createMatchedRide({ status: 'completed' })] });

  expect(screen.queryByTestId('active-ride-bar')).toBeNull();
});

describe('a matched ride at 07:40', () => {
  const renderMatchedBar = (userId, minutesAfterSeven) =>
    renderScreen(ActiveRideBar, {
      userId,
      nowMs: NOW_MS + minutesAfterSeven * MINUTE_MS,
      documents: { rides: [createMatchedRide()] },
    });

  test('takes the driver to the trip from 07:10', async () => {
    const { navigate } = await renderMatchedBar(DRIVER_ID, 10);

    fireEvent.press(await screen.findByRole('button', { name: /^Your pickup is at 07:40/ }));

    expect(navigate).toHaveBeenCalledWith('LiveTracking', { rideId: 'ride-1' });
  });

  test.each([
    [DRIVER_ID, 9],
    [RIDER_ID, 10],
  ])('shows %s no bar at %i minutes past seven', async (userId, minutesAfterSeven) => {
    await renderMatchedBar(userId, minutesAfterSeven);

    expect(screen.queryByTestId('active-ride-bar')).toBeNull();
  });
});
