import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../tests/render-screen';
import { createMatchedRide, DRIVER_ID, RIDER_ID } from '../../../tests/sample-documents';
import { createCompletedRide } from '../../../tests/sample-payments';
import { HistoryScreen } from './history-screen';

function createRideTo(address: string, localTime: string, overrides = {}) {
  return createCompletedRide({
    id: address,
    destination: { address, publicName: address, lat: 53.57, lng: 13.26 },
    scheduledAt: Date.parse(`${localTime}+01:00`),
    ...overrides,
  });
}

const RIDES = [
  createRideTo('To school', '2027-01-12T07:40', { riderId: DRIVER_ID, driverId: RIDER_ID }),
  createRideTo('To station', '2027-01-01T00:00'),
  createRideTo('To airport', '2026-12-31T23:59', { status: 'cancelled' }),
  createMatchedRide({ id: 'upcoming', destination: { address: 'To work' } }),
];

const listDestinations = () => screen.queryAllByText(/^To \w+$/).map((text) => text.props.children);
const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

async function renderHistory() {
  const view = await renderScreen(HistoryScreen, { documents: { rides: RIDES } });
  await screen.findByText('To school');
  return view;
}

async function chooseDates(choice: string) {
  await pressButton('Any date');
  await pressButton(choice);
}

async function pickDay(bound: RegExp, localDate: string) {
  await pressButton(bound);
  const timeMs = Date.parse(`${localDate}T12:00+01:00`);
  await fireEventAsync(screen.getByTestId('date-time-picker'), 'confirm', timeMs);
}

test('lists ended rides only, newest first', async () => {
  await renderHistory();

  expect(listDestinations()).toEqual(['To school', 'To station', 'To airport']);
});

test('describes a completed drive in the past tense', async () => {
  await renderHistory();

  expect(await screen.findByText(/^Drove Jonas/)).toBeOnTheScreen();
});

test('does not describe a cancelled drive as "Driving"', async () => {
  const ride = createRideTo('To school', '2027-01-15T07:40', { status: 'cancelled' });
  await renderScreen(HistoryScreen, { userId: DRIVER_ID, documents: { rides: [ride] } });

  expect(await screen.findByText(/^With Maya/)).toBeOnTheScreen();
});

test("groups rides by the community's month", async () => {
  await renderHistory();

  expect(screen.getAllByText(/^\w+ 202\d$/).map((text) => text.props.children)).toEqual([
    'January 2027',
    'December 2026',
  ]);
});

test('starts a month’s heading with a capital in Spanish', async () => {
  const getLocales = jest.spyOn(jest.requireMock('expo-localization'), 'getLocales');
  getLocales.mockReturnValue([{ languageTag: 'es-ES' }]);
  await renderHistory();
  getLocales.mockRestore();

  expect(screen.getByText('Enero de 2027')).toBeOnTheScreen();
});

test.each([
  ['completed', true],
  ['cancelled', false],
  ['expired', false],
])('the card of a %s ride shows its fuel share: %s', async (status, isShown) => {
  const ride = createRideTo('To school', '2027-01-12T07:40', { status });
  await renderScreen(HistoryScreen, { documents: { rides: [ride] } });
  await screen.findByText('To school');

  expect(screen.queryByText(/€/) !== null).toBe(isShown);
});

test('a replaced ride links to its replacement instead of Book again', async () => {
  const ride = createRideTo('To school', '2027-01-15T07:40', {
    status: 'cancelled',
    replacedByRideId: 'replacement',
  });
  const { navigate } = await renderScreen(HistoryScreen, { documents: { rides: [ride] } });

  await userEvent.press(await screen.findByRole('button', { name: 'See your new request' }));

  expect(navigate).toHaveBeenCalledWith('RideDetail', { rideId: 'replacement' });
  expect(screen.queryByText('Book again')).toBeNull();
});

test('filters by role', async () => {
  await renderHistory();

  await userEvent.press(screen.getByRole('checkbox', { name: 'As driver' }));

  expect(listDestinations()).toEqual(['To school']);
});

test('a month ends at local midnight', async () => {
  await renderHistory();

  await chooseDates('Last month');

  expect(listDestinations()).toEqual(['To airport']);
});

test('chosen dates include both days', async () => {
  await renderHistory();
  await chooseDates('Choose dates');

  await pickDay(/^From /, '2026-12-31');
  await pickDay(/^To \d/, '2027-01-01');

  expect(listDestinations()).toEqual(['To station', 'To airport']);
});

test('a last day before the first day moves both', async () => {
  await renderHistory();
  await chooseDates('Choose dates');

  await pickDay(/^To \d/, '2026-12-31');

  expect(screen.getByRole('button', { name: 'From 31 Dec 2026' })).toBeOnTheScreen();
});

test('filters that match nothing can be cleared', async () => {
  await renderHistory();
  await chooseDates('Last month');
  await userEvent.press(screen.getByRole('checkbox', { name: 'As driver' }));

  await pressButton('Clear filters');

  expect(listDestinations()).toHaveLength(3);
});

test('stays readable offline', async () => {
  const { setOnline } = await renderHistory();

  await setOnline(false);

  expect(listDestinations()).toHaveLength(3);
});

test('the empty state leads to Request ride', async () => {
  const { navigate } = await renderScreen(HistoryScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Request a ride' }));

  expect(navigate).toHaveBeenCalledWith('RequestRide');
});
