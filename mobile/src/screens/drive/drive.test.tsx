import { HOUR_MS, MINUTE_MS } from '@liftgate/domain/time';
import { screen, userEvent } from '@testing-library/react-native';

import { createFirestoreError } from '../../../tests/memory-store';
import { renderScreen } from '../../../tests/render-screen';
import {
  createMatchedRide,
  createOffer,
  createOpenRequest,
  createVehicle,
  DRIVER_ID,
  NOW_MS,
} from '../../../tests/sample-documents';
import { createRefusal } from '../../../tests/test-api';
import { DriveScreen } from './drive-screen';

const PAYOUT_ACCOUNT = { method: 'bank', holderName: 'Jonas Keller', accountDetails: 'DE89' };

const findOfferButton = () =>
  screen.findByRole('button', { name: 'Offer to drive Maya, Today, 07:40' });

function renderDrive({ documents, api, ...options } = {}) {
  return renderScreen(DriveScreen, {
    userId: DRIVER_ID,
    documents: {
      openRequests: [createOpenRequest()],
      vehicles: { [DRIVER_ID]: createVehicle() },
      paymentAccounts: { [DRIVER_ID]: { payoutAccount: PAYOUT_ACCOUNT } },
      ...documents,
    },
    api: { 'payments.getPaymentMode': () => 'card', ...api },
    ...options,
  });
}

describe('Open requests', () => {
  test('shows a request as it is posted', async () => {
    const { putDocuments } = await renderDrive({ documents: { openRequests: [] } });

    await putDocuments({ openRequests: [createOpenRequest()] });

    expect(await screen.findByText('5.0 km · 7 min · 2 seats')).toBeVisible();
    expect(screen.getByText('€3.90')).toBeVisible();
    expect(screen.getByText('1 neighbour needs a lift')).toBeVisible();
  });

  test('leads to the ride once the offer is accepted', async () => {
    const ride = createMatchedRide();
    const { navigate } = await renderDrive({ documents: { openRequests: [], rides: [ride] } });

    await userEvent.press(await screen.findByRole('button', { name: 'Open ride' }));

    expect(navigate).toHaveBeenCalledWith('RideDetail', { rideId: ride.id });
  });

  test.each([
    ['needs the driver’s seat too', { seats: 5 }],
    ['is the driver’s own', { riderId: DRIVER_ID }],
    ['has passed its expiry', { scheduledAt: NOW_MS - 15 * MINUTE_MS }],
  ])('hides a request that %s', async (_description, overrides) => {
    await renderDrive({ documents: { openRequests: [createOpenRequest(overrides)] } });

    expect(await screen.findByText('No open requests')).toBeVisible();
  });

  test('reads past a first page in which nothing fits', async () => {
    const largeRequests = Array.from({ length: 30 }, (_value, index) =>
      createOpenRequest({ id: `large-${index}`, seats: 6, scheduledAt: NOW_MS }),
    );
    await renderDrive({ documents: { openRequests: [...largeRequests, createOpenRequest()] } });

    expect(await findOfferButton()).toBeEnabled();
  });

  test('offers a retry when the list fails to load', async () => {
    await renderDrive({ failures: { openRequests: createFirestoreError('internal') } });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
  });
});

describe('offering', () => {
  test('sends an offer', async () => {
    const offerRide = jest.fn(() => ({ isMatched: false }));
    await renderDrive({ api: { 'offers.offerRide': offerRide } });

    await userEvent.press(await findOfferButton());

    expect(offerRide).toHaveBeenCalledWith({ rideId: 'ride-1' });
  });

  test('explains a refusal', async () => {
    await renderDrive({
      api: { 'offers.offerRide': jest.fn().mockRejectedValue(createRefusal('requestUnavailable')) },
    });

    await userEvent.press(await findOfferButton());

    expect(await screen.findByText('This request is no longer open.')).toBeVisible();
  });

  test('withdraws a pending offer', async () => {
    const withdrawOffer = jest.fn();
    await renderDrive({
      documents: { offers: [createOffer()] },
      api: { 'offers.withdrawOffer': withdrawOffer },
    });

    await userEvent.press(
      await screen.findByRole('button', { name: /^Withdraw your offer to Maya/ }),
    );

    expect(withdrawOffer).toHaveBeenCalledWith({ rideId: 'ride-1' });
  });

  test('is disabled without a vehicle, with a link to add one', async () => {
    const { navigate } = await renderDrive({ documents: { vehicles: {} } });

    await userEvent.press(await screen.findByRole('button', { name: 'Add vehicle' }));

    expect(navigate).toHaveBeenCalledWith('Vehicle');
    expect(await findOfferButton()).toBeDisabled();
  });

  test('is disabled without a payout account', async () => {
    await renderDrive({ documents: { paymentAccounts: {} } });

    await screen.findByText(/payout account/);
    expect(await findOfferButton()).toBeDisabled();
  });

  test('is disabled within an hour of another drive', async () => {
    const scheduledAt = createOpenRequest().scheduledAt + HOUR_MS;
    await renderDrive({ documents: { rides: [createMatchedRide({ id: 'ride-2', scheduledAt })] } });

    expect(await screen.findByText('Too close to your 08:40 drive')).toBeVisible();
    expect(await findOfferButton()).toBeDisabled();
  });
});

describe('My offers', () => {
  async function renderOffers(documents) {
    await renderDrive({ documents });
    await userEvent.press(screen.getByRole('tab', { name: 'My offers' }));
  }

  test('shows that a declined offer is no longer needed', async () => {
    await renderOffers({ offers: [createOffer({ status: 'declined' })] });

    expect(await screen.findByText('No longer needed')).toBeVisible();
  });

  test('shows the current status of an accepted offer’s ride', async () => {
    await renderOffers({
      offers: [createOffer({ status: 'accepted' })],
      rides: [createMatchedRide({ status: 'cancelled' })],
    });

    expect(await screen.findByText('Cancelled')).toBeVisible();
  });
});
