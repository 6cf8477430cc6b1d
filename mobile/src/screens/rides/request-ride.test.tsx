import { createDefaultPricing, createQuote } from '@liftgate/domain/fare';
import { HOUR_MS, DAY_MS } from '@liftgate/domain/time';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../tests/render-screen';
import {
  createCommunity,
  createRide,
  createUserDetails,
  NOW_MS,
  RIDER_ID,
} from '../../../tests/sample-documents';
import { createRefusal } from '../../../tests/test-api';
import { settleAddressRequest } from '../../hooks/addresses/use-address-picker';
import { RequestRideScreen } from './request-ride-screen';

const AIRPORT = { address: 'Flughafen Trollenhagen', lat: 53.6045, lng: 13.2994 };
const ROUTE = { distanceKm: 10, durationMin: 20, polyline: createRide().polyline };
const CARD_ACCOUNT = { card: { providerRef: 'card-1', brand: 'Visa', lastFourDigits: '4242' } };

const getQuote = ({ seats }) => createQuote(ROUTE, seats, createDefaultPricing('EUR'));
const getButton = (name) => screen.getByRole('button', { name });
const pressButton = (name) => userEvent.press(getButton(name));
const getSubmitButton = () => getButton('Ask my neighbours');

async function renderForm({ api, documents, ...options } = {}) {
  const requestRide = api?.['rides.requestRide'] ?? jest.fn(({ rideId }) => ({ rideId }));
  const view = await renderScreen(RequestRideScreen, {
    params: { destination: AIRPORT },
    documents: { paymentAccounts: { [RIDER_ID]: CARD_ACCOUNT }, ...documents },
    api: {
      'payments.getPaymentMode': () => 'card',
      'rides.getQuote': getQuote,
      'rides.requestRide': requestRide,
      ...api,
    },
    ...options,
  });
  return { ...view, requestRide };
}

async function submitForm(contribution = '€6.15') {
  await screen.findByText(contribution);
  await userEvent.press(getSubmitButton());
}

describe('the trip', () => {
  test('starts from the gate until the member sets a home', async () => {
    await renderForm({
      documents: { userDetails: { [RIDER_ID]: createUserDetails({ home: null }) } },
    });

    expect(getButton(`Pickup: ${createCommunity().gate.address}`)).toBeVisible();
  });

  test('keeps the distance and the fuel share on screen with large text', async () => {
    const { services } = await renderForm();

    await act(async () => services.textSize.setFontScale(2));

    expect(await screen.findByText('€6.15')).toBeVisible();
    expect(screen.getByText(/^10\.0.km/)).toBeVisible();
  });

  test('swaps pickup and destination', async () => {
    await renderForm();

    await pressButton('Swap pickup and destination');

    expect(getButton('Pickup: Flughafen Trollenhagen')).toBeVisible();
    expect(getButton('Destination: Walter-Karbe-Weg 1')).toBeVisible();
  });

  test('cannot be submitted without a destination', async () => {
    await renderForm({ params: undefined });

    expect(getSubmitButton()).toBeDisabled();
  });

  test('takes its destination from the address search', async () => {
    await renderForm({ params: undefined });

    await pressButton('Destination: Where to?');
    await act(async () => settleAddressRequest(AIRPORT));

    expect(await screen.findByText('€6.15')).toBeVisible();
  });

  test('limits the time picker to the booking window, in the community’s time zone', async () => {
    await renderForm({
      documents: { communities: [createCommunity({ maxAdvanceDays: 7, timeZone: 'Asia/Tokyo' })] },
    });

    await pressButton('When, Now');

    expect(screen.getByTestId('date-time-picker').props).toMatchObject({
      timeZone: 'Asia/Tokyo',
      minimumMs: NOW_MS,
      maximumMs: NOW_MS + 7 * DAY_MS,
    });
  });

  test('returns from a chosen time to now', async () => {
    await renderForm({ params: { destination: AIRPORT, scheduledAt: NOW_MS + DAY_MS } });

    await pressButton('When, Tomorrow, 07:00');
    await pressButton(/^Leave now/);

    expect(getButton('When, Now')).toBeVisible();
  });
});

describe('the quote', () => {
  test('shows the route, the ride-hail fare and the fuel share', async () => {
    await renderForm();

    expect(await screen.findByText('€6.15')).toBeVisible();
    expect(screen.getByText('10.0 km · 20 min')).toBeVisible();
    expect(screen.getByText('€24.50')).toBeVisible();
  });

  test('follows the number of seats', async () => {
    await renderForm();

    await pressButton('Increase seats');
    await pressButton('Increase seats');

    expect(await screen.findByText('€9.20')).toBeVisible();
  });

  test('blocks the submit while the quote for a changed trip loads', async () => {
    await renderForm({
      api: {
        'rides.getQuote': (trip) => (trip.seats === 1 ? getQuote(trip) : new Promise(() => {})),
      },
    });
    await screen.findByText('€6.15');

    await pressButton('Increase seats');

    expect(getSubmitButton()).toBeDisabled();
    expect(screen.queryByText('€6.15')).toBeNull();
  });

  test('shows Unavailable with the reason and blocks the submit when routing fails', async () => {
    await renderForm({
      api: { 'rides.getQuote': jest.fn().mockRejectedValue(createRefusal('routeUnavailable')) },
    });

    expect(await screen.findByText('Unavailable')).toBeVisible();
    expect(screen.getByText(/driving route/)).toBeVisible();
    expect(getSubmitButton()).toBeDisabled();
  });

  test('shows the new amount when the server refuses the one that the rider saw', async () => {
    const quote = getQuote({ seats: 1 });
    await renderForm({
      api: {
        'rides.getQuote': jest
          .fn()
          .mockReturnValueOnce(quote)
          .mockReturnValue({ ...quote, contributionMinor: 735 }),
        'rides.requestRide': jest.fn().mockRejectedValue(createRefusal('quoteChanged')),
      },
    });

    await submitForm();

    expect(await screen.findByText('€7.35')).toBeVisible();
    expect(await screen.findByText(/fuel share has changed/)).toBeVisible();
  });
});

describe('the submit', () => {
  test('sends the trip from home with its time, note and the amount shown', async () => {
    const { requestRide } = await renderForm();
    await pressButton('When, Now');
    await act(async () =>
      fireEvent(screen.getByTestId('date-time-picker'), 'confirm', NOW_MS + HOUR_MS),
    );
    await pressButton(/^Note for your driver/);
    await userEvent.paste(screen.getByLabelText('Your note'), 'Two suitcases');
    await pressButton('Done');

    await submitForm();

    expect(requestRide).toHaveBeenCalledWith({
      rideId: expect.any(String),
      pickup: createUserDetails().home,
      destination: AIRPORT,
      seats: 1,
      scheduledAt: NOW_MS + HOUR_MS,
      note: 'Two suitcases',
      passenger: null,
      expectedContributionMinor: 615,
    });
  });

  test('opens the new ride', async () => {
    const { requestRide, navigate } = await renderForm();

    await submitForm();

    expect(navigate).toHaveBeenCalledWith('RideDetail', {
      rideId: requestRide.mock.calls[0][0].rideId,
    });
  });

  test('reuses the ride id when it is retried after a timeout', async () => {
    const { requestRide } = await renderForm({
      api: { 'rides.requestRide': jest.fn().mockRejectedValue(new Error('Timeout')) },
    });

    await submitForm();
    await screen.findByText(/Check your connection/);
    await submitForm();

    const [[firstInput], [secondInput]] = requestRide.mock.calls;
    expect(secondInput.rideId).toBe(firstInput.rideId);
  });

  test('is disabled under the offline banner', async () => {
    const { setOnline } = await renderForm();
    await screen.findByText('€6.15');

    await setOnline(false);

    expect(screen.getByText(/You’re offline/)).toBeVisible();
    expect(getSubmitButton()).toBeDisabled();
  });

  test('is disabled without a card, and links to adding one', async () => {
    const { navigate } = await renderForm({ documents: { paymentAccounts: {} } });

    await userEvent.press(await screen.findByRole('button', { name: /Add.* card/ }));

    expect(navigate).toHaveBeenCalledWith('AddCard');
    expect(getSubmitButton()).toBeDisabled();
  });

  test('is enabled once a card is added', async () => {
    const { putDocuments } = await renderForm({ documents: { paymentAccounts: {} } });
    await screen.findByText('€6.15');

    await putDocuments({ paymentAccounts: { [RIDER_ID]: CARD_ACCOUNT } });

    expect(getSubmitButton()).toBeEnabled();
  });
});

describe('Request again', () => {
  const renderCopy = (overrides) =>
    renderForm({ params: { copyRideId: 'ride-1' }, documents: { rides: [createRide(overrides)] } });

  test('copies the addresses, seats and time of a cancelled ride', async () => {
    const { requestRide } = await renderCopy({ status: 'cancelled' });
    const { destination, scheduledAt } = createRide();

    await submitForm('€7.65');

    expect(requestRide.mock.calls[0][0]).toMatchObject({ seats: 2, scheduledAt });
    expect(requestRide.mock.calls[0][0].destination).toEqual({
      address: destination.address,
      lat: destination.lat,
      lng: destination.lng,
    });
  });

  test('keeps the passenger', async () => {
    const passenger = { name: 'Ada', isChild: true, needsChildSeat: false };
    const { requestRide } = await renderCopy({ status: 'cancelled', passenger });

    await submitForm('€7.65');

    expect(requestRide.mock.calls[0][0].passenger).toEqual(passenger);
  });

  test('cannot be submitted once the child has no name', async () => {
    await renderCopy({ passenger: { name: 'Ada', isChild: true, needsChildSeat: false } });
    await screen.findByText('€7.65');

    await pressButton('For Ada');
    fireEvent.changeText(screen.getByLabelText('Passenger’s name'), '');

    expect(getSubmitButton()).toBeDisabled();
  });

  test('replaces a time that has passed with now', async () => {
    await renderCopy({ status: 'expired', scheduledAt: NOW_MS - HOUR_MS });

    expect(await screen.findByRole('button', { name: 'When, Now' })).toBeVisible();
  });
});
