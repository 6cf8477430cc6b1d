import { DAY_MS, HOUR_MS } from '@liftgate/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../tests/render-screen';
import {
  createMatchedRide,
  createRide,
  createUser,
  DRIVER_ID,
  NOW_MS,
  RIDER_ID,
} from '../../../tests/sample-documents';
import { createDirectPayment, createPayment } from '../../../tests/sample-payments';
import { pressButton } from '../../../tests/user-actions';
import { settleAddressRequest } from '../../hooks/addresses/use-address-picker';
import { HomeScreen } from './home-screen';
import { UpcomingRidesScreen } from './upcoming-rides-screen';

const AIRPORT = { address: 'Flughafen Trollenhagen', lat: 53.6045, lng: 13.2994 };
const NOTABLE_AIRPORT = {
  ...AIRPORT,
  publicName: AIRPORT.address,
  locality: null,
  kind: 'airport',
  isApproximate: false,
};

const createRides = (count) =>
  Array.from({ length: count }, (_value, index) =>
    createRide({ id: `ride-${index}`, scheduledAt: NOW_MS + (index + 1) * HOUR_MS }),
  );

function renderHome(options) {
  return renderScreen(HomeScreen, {
    api: { 'addresses.listNotableDestinations': () => [NOTABLE_AIRPORT] },
    ...options,
  });
}

describe('starting a request', () => {
  test('opens the form with the destination from the search', async () => {
    const { navigate } = await renderHome();

    await pressButton('Where to?');
    await act(async () => settleAddressRequest(AIRPORT));

    expect(navigate).toHaveBeenLastCalledWith('RequestRide', { destination: AIRPORT });
  });

  test('carries a later time into the form', async () => {
    const { navigate } = await renderHome();

    await pressButton('Book a ride for later');
    await act(async () =>
      fireEvent(screen.getByTestId('date-time-picker'), 'confirm', NOW_MS + DAY_MS),
    );
    await act(async () => settleAddressRequest(AIRPORT));

    expect(navigate).toHaveBeenLastCalledWith('RequestRide', {
      destination: AIRPORT,
      scheduledAt: NOW_MS + DAY_MS,
    });
  });

  test('takes one tap for a nearby destination', async () => {
    const { navigate } = await renderHome();

    await pressButton('Ride to Flughafen Trollenhagen');

    expect(navigate).toHaveBeenCalledWith('RequestRide', { destination: AIRPORT });
  });

  test('is suggested to a member with no rides', async () => {
    const { navigate } = await renderHome();

    await pressButton('Request a ride');

    expect(navigate).toHaveBeenCalledWith('RequestRide');
  });
});

describe('a member who has had no ride', () => {
  const renderNewMember = (paymentMode, documents) =>
    renderScreen(HomeScreen, {
      api: {
        'addresses.listNotableDestinations': () => [],
        'payments.getPaymentMode': () => paymentMode,
      },
      documents: { users: [createUser({ rideCount: 0 })], ...documents },
    });

  test.each([
    [/^Add a card/, 'AddCard'],
    [/^Request a ride/, 'RequestRide'],
  ])('follows the step %s to %s', async (name, routeName) => {
    const { navigate } = await renderNewMember('card');

    await pressButton(name);

    expect(navigate).toHaveBeenCalledWith(routeName);
  });

  test('sees which steps are done', async () => {
    await renderNewMember('card');

    expect(
      await screen.findByRole('button', { name: /^Set your home address, done/ }),
    ).toBeVisible();
  });

  test('needs no card where riders pay directly', async () => {
    await renderNewMember('direct');

    expect(await screen.findByText('Your first ride')).toBeVisible();
    expect(screen.queryByText('Add a card')).toBeNull();
  });

  test('sees their request in place of the steps', async () => {
    await renderNewMember('card', { rides: [createRide()] });

    expect(await screen.findByText('No offers yet')).toBeVisible();
    expect(screen.queryByText('Your first ride')).toBeNull();
  });
});

describe('upcoming rides', () => {
  test('opens a request that has offers', async () => {
    const { navigate } = await renderHome({
      documents: { rides: [createRide({ pendingOfferCount: 2 })] },
    });

    await pressButton(/^Today, 07:40, 2 offers, from Home to Albert-Einstein-Gymnasium/);

    expect(navigate).toHaveBeenCalledWith('RideDetail', { rideId: 'ride-1' });
  });

  test('includes a ride that the user drives', async () => {
    await renderHome({ userId: DRIVER_ID, documents: { rides: [createMatchedRide()] } });

    expect(await screen.findByText('Driving Maya · 2 seats · €3.90')).toBeVisible();
  });

  test('drops a request that has passed its deadline', async () => {
    await renderHome({ documents: { rides: [createRide({ deadlineAt: NOW_MS })] } });

    expect(await screen.findByText('No rides planned')).toBeVisible();
  });

  test('shows the next three on Home', async () => {
    await renderHome({ documents: { rides: createRides(4) } });

    expect(await screen.findAllByText('No offers yet')).toHaveLength(3);
  });

  test('shows all of them on their own screen', async () => {
    await renderScreen(UpcomingRidesScreen, { documents: { rides: createRides(4) } });

    expect(await screen.findAllByText('No offers yet')).toHaveLength(4);
  });
});

test('offers Settings when the position cannot be read', async () => {
  const { services } = await renderHome();
  jest.spyOn(services.location, 'requestPermission').mockResolvedValue('denied');

  await pressButton('Show my position');
  await pressButton('Open Settings');

  expect(services.links.openSettings).toHaveBeenCalled();
});

describe('a pending direct payment', () => {
  test.each([
    ['rider', {}, 'How to pay'],
    ['driver', { riderId: DRIVER_ID, driverId: RIDER_ID }, 'Confirm payment'],
  ])('opens its receipt for the %s', async (_role, parties, label) => {
    const { navigate } = await renderHome({
      documents: { transactions: [{ ...createDirectPayment(), ...parties }] },
    });

    await pressButton(label);

    expect(navigate).toHaveBeenCalledWith('Receipt', { transactionId: 'ride-1' });
  });

  test('is no longer shown once it is confirmed', async () => {
    const { putDocuments } = await renderHome({
      documents: { transactions: [createDirectPayment()] },
    });
    await screen.findByText('How to pay');

    await putDocuments({ transactions: [createPayment({ mode: 'direct' })] });

    expect(screen.queryByText('How to pay')).toBeNull();
  });
});
