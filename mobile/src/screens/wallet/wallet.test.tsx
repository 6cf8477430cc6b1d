import { screen, userEvent } from '@testing-library/react-native';

import { createFirestoreError } from '../../../tests/memory-store';
import { renderScreen } from '../../../tests/render-screen';
import { DRIVER_ID, RIDER_ID } from '../../../tests/sample-documents';
import {
  BANK_ACCOUNT,
  CARD,
  createCompletedRide,
  createDirectPayment,
  createFailedPayment,
  createPayment,
} from '../../../tests/sample-payments';
import { createRefusal } from '../../../tests/test-api';
import { pressButton } from '../../../tests/user-actions';
import { RideScreen } from '../rides/ride-screen';
import { ReceiptScreen } from './receipt-screen';
import { WalletScreen } from './wallet-screen';

function renderWith(Screen, payment, { api = {}, documents = {}, ...options } = {}) {
  return renderScreen(Screen, {
    params: { transactionId: 'ride-1' },
    api: {
      'payments.getPaymentMode': () => payment?.mode ?? 'card',
      'payments.canConfirmPayment': () => false,
      ...api,
    },
    documents: {
      transactions: payment ? [payment] : [],
      rides: [createCompletedRide()],
      paymentAccounts: { [RIDER_ID]: { card: CARD } },
      ...documents,
    },
    ...options,
  });
}

describe('Wallet', () => {
  const renderEarnings = () =>
    renderWith(WalletScreen, createPayment(), {
      userId: DRIVER_ID,
      documents: {
        walletTotals: {
          [DRIVER_ID]: {
            EUR: { earnedMinor: 31275, earnedMinorByMonth: { '2026-11': 8000, '2027-01': 4620 } },
            USD: { earnedMinor: 999 },
          },
        },
      },
    });

  test("shows this month's and all-time earnings in the community's currency", async () => {
    await renderEarnings();

    expect(await screen.findByTestId('monthly-earnings')).toHaveTextContent('€46.20');
    expect(screen.getByTestId('all-time-earnings')).toHaveTextContent('€312.75');
  });

  test('shows the month that is chosen in the chart', async () => {
    await renderEarnings();

    await userEvent.press(await screen.findByRole('radio', { name: 'November: €80.00' }));

    expect(screen.getByTestId('monthly-earnings')).toHaveTextContent('€80.00');
  });

  test('shows what the rider saved', async () => {
    await renderWith(WalletScreen, createPayment(), {
      documents: { walletTotals: { [RIDER_ID]: { EUR: { spentMinor: 390, savedMinor: 855 } } } },
    });

    expect(await screen.findByText('You’ve saved €8.55')).toBeOnTheScreen();
  });

  test('a transaction opens its receipt', async () => {
    const { navigate } = await renderWith(WalletScreen, createPayment());

    await pressButton(/^Rode with Jonas, Today.*−€3\.90, Paid$/);

    expect(navigate).toHaveBeenCalledWith('Receipt', { transactionId: 'ride-1' });
  });

  test('has an empty state', async () => {
    await renderWith(WalletScreen, null);

    expect(await screen.findByText('No transactions yet')).toBeOnTheScreen();
  });

  test('offers a retry when the transactions cannot load', async () => {
    await renderWith(WalletScreen, null, {
      failures: { transactions: createFirestoreError('internal') },
    });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('shares the statement of the chosen period', async () => {
    const createStatement = jest.fn(() => ({ fileName: 'a.csv', text: 'Date', rowCount: 1 }));
    const { services } = await renderWith(WalletScreen, createPayment(), {
      api: { 'payments.createStatement': createStatement },
    });

    await pressButton('Statement');
    await pressButton('Last month');

    expect(createStatement).toHaveBeenCalledWith({ period: 'lastMonth', language: 'en-GB' });
    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      fileName: 'a.csv',
      text: 'Date',
      mimeType: 'text/csv',
    });
  });
});

describe('a failed charge', () => {
  test('shows when it will be retried', async () => {
    await renderWith(WalletScreen, createFailedPayment());

    expect(await screen.findByText(/Next try: Tomorrow, 06:00/)).toBeOnTheScreen();
  });

  test('Pay now shows a second decline', async () => {
    await renderWith(WalletScreen, createFailedPayment(), {
      api: { 'payments.retryCharge': jest.fn().mockRejectedValue(createRefusal('cardDeclined')) },
    });

    await pressButton('Pay now');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Use another card/);
  });

  test('requires a card when the rider has removed theirs', async () => {
    await renderWith(ReceiptScreen, createFailedPayment(), { documents: { paymentAccounts: {} } });

    expect(await screen.findByRole('button', { name: 'Add a card' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pay now' })).toBeDisabled();
  });

  test('Pay now is disabled offline', async () => {
    const { setOnline } = await renderWith(WalletScreen, createFailedPayment());

    await setOnline(false);

    expect(await screen.findByRole('button', { name: 'Pay now' })).toBeDisabled();
  });

  test('the driver sees it, and cannot pay it', async () => {
    await renderWith(ReceiptScreen, createFailedPayment(), { userId: DRIVER_ID });

    expect(await screen.findByText(/from Maya didn’t go through/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Pay now' })).toBeNull();
  });
});

describe('a direct payment', () => {
  test("the rider can copy the driver's account details", async () => {
    const { services } = await renderWith(WalletScreen, createDirectPayment());

    await pressButton('Copy account details');

    expect(services.sharing.copyText).toHaveBeenCalledWith(BANK_ACCOUNT.accountDetails);
  });

  test('the driver confirms it in a dialog', async () => {
    const confirmPayment = jest.fn();
    await renderWith(WalletScreen, createDirectPayment(), {
      userId: DRIVER_ID,
      api: { 'payments.confirmPayment': confirmPayment },
    });

    await pressButton('Mark as received');
    await pressButton('Yes, I have it');

    expect(confirmPayment).toHaveBeenCalledWith({ rideId: 'ride-1' });
  });

  test('the rider can confirm it when the server allows', async () => {
    await renderWith(ReceiptScreen, createDirectPayment(), {
      api: { 'payments.canConfirmPayment': () => true },
    });

    expect(await screen.findByRole('button', { name: 'Mark as paid' })).toBeOnTheScreen();
  });
});

describe('Receipt', () => {
  test('shows the rider the ride-hail fare, and no refund button', async () => {
    await renderWith(ReceiptScreen, createPayment());

    expect(await screen.findByText('€12.45')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Refund this payment' })).toBeNull();
  });

  test('the driver refunds after a confirmation that names the amount', async () => {
    const refundPayment = jest.fn();
    await renderWith(ReceiptScreen, createPayment(), {
      userId: DRIVER_ID,
      api: { 'payments.refundPayment': refundPayment },
    });

    await pressButton('Refund this payment');
    await pressButton('Refund €3.90');

    expect(refundPayment).toHaveBeenCalledWith({ rideId: 'ride-1' });
  });

  test('shows a cancellation fee beside the fuel share that it halves', async () => {
    const fee = createPayment({ kind: 'cancellationFee', amountMinor: 195, savedMinor: 0 });

    await renderWith(ReceiptScreen, fee);

    expect(await screen.findByText('Cancellation fee to Jonas')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '€1.95' })).toBeOnTheScreen();
    expect(screen.getByText('€3.90')).toBeOnTheScreen();
  });

  test('says so when the payment does not exist', async () => {
    await renderWith(ReceiptScreen, null);

    expect(await screen.findByText('We can’t find this receipt')).toBeOnTheScreen();
  });
});

test('a cancelled ride labels its payment as a cancellation fee', async () => {
  const fee = createPayment({ kind: 'cancellationFee', amountMinor: 195, savedMinor: 0 });

  await renderWith(RideScreen, fee, {
    params: { rideId: 'ride-1' },
    documents: {
      rides: [{ ...createCompletedRide(), status: 'cancelled', cancellationFeeMinor: 195 }],
    },
  });

  expect(await screen.findByText('Cancellation fee · To Jonas')).toBeVisible();
});
