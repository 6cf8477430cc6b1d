import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { renderScreen } from '../../../tests/render-screen';
import { RIDER_ID } from '../../../tests/sample-documents';
import { BANK_ACCOUNT, CARD, createFailedPayment } from '../../../tests/sample-payments';
import { createRefusal } from '../../../tests/test-api';
import { pressButton } from '../../../tests/user-actions';
import { RiderPaymentNotice } from '../../components/wallet/readiness-notices';
import { CardScreen } from './card-screen';
import { PayoutAccountScreen } from './payout-account-screen';

const CardCollector = (props) => <View testID="card-collector" {...props} />;

function renderWith(Screen, { mode = 'card', account = null, api = {}, transactions = [] } = {}) {
  return renderScreen(Screen, {
    api: { 'payments.getPaymentMode': () => mode, ...api },
    documents: { paymentAccounts: { [RIDER_ID]: account }, transactions },
    services: { CardCollector },
  });
}

describe('Card', () => {
  async function collectCard(saveCard) {
    const view = await renderWith(CardScreen, { api: { 'payments.saveCard': saveCard } });
    fireEvent(await screen.findByTestId('card-collector'), 'collect', 'token-1');
    return view;
  }

  test("saves the collector's token and returns to the previous screen", async () => {
    const saveCard = jest.fn();

    const { goBack } = await collectCard(saveCard);

    await waitFor(() => expect(goBack).toHaveBeenCalled());
    expect(saveCard).toHaveBeenCalledWith({ token: 'token-1' });
  });

  test('opens the collector at once when there is no card', async () => {
    await renderWith(CardScreen);

    expect(await screen.findByTestId('card-collector')).toBeOnTheScreen();
  });

  test('shows a saved card without opening the collector', async () => {
    await renderWith(CardScreen, { account: { card: CARD } });

    expect(await screen.findByRole('button', { name: 'Remove card' })).toBeOnTheScreen();
    expect(screen.queryByTestId('card-collector')).toBeNull();
  });

  test('shows why a card was not saved', async () => {
    await collectCard(jest.fn().mockRejectedValue(createRefusal('cardRejected')));

    expect(await screen.findByRole('alert')).toHaveTextContent(/wasn’t accepted/);
  });

  test('shows why a card cannot be removed', async () => {
    await renderWith(CardScreen, {
      account: { card: CARD },
      api: { 'payments.removeCard': jest.fn().mockRejectedValue(createRefusal('cardInUse')) },
    });

    await pressButton('Remove card');
    await pressButton('Remove');

    expect(await screen.findByRole('alert')).toHaveTextContent(/hasn’t finished/);
  });

  test('requires no card in direct mode', async () => {
    await renderWith(CardScreen, { mode: 'direct' });

    expect(await screen.findByText('You pay your driver directly')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a card' })).toBeNull();
  });
});

describe('Payout account', () => {
  async function renderForm(options = {}) {
    const savePayoutAccount = jest.fn();
    await renderWith(PayoutAccountScreen, {
      ...options,
      api: { 'payments.savePayoutAccount': savePayoutAccount },
    });
    return savePayoutAccount;
  }

  test("saves a normalised IBAN under the member's name", async () => {
    const savePayoutAccount = await renderForm();

    await userEvent.paste(
      await screen.findByLabelText('Account details'),
      'de89370400440532013000',
    );
    await pressButton('Save payout account');

    expect(savePayoutAccount).toHaveBeenCalledWith({ ...BANK_ACCOUNT, holderName: 'Maya Okafor' });
  });

  test('shows a field error for a mistyped IBAN', async () => {
    const savePayoutAccount = await renderForm();

    await userEvent.paste(
      await screen.findByLabelText('Account details'),
      'DE89370400440532013001',
    );
    await pressButton('Save payout account');

    expect(screen.getByRole('alert')).toHaveTextContent(/IBAN/);
    expect(savePayoutAccount).not.toHaveBeenCalled();
  });

  test('a change to cash sends no bank details', async () => {
    const savePayoutAccount = await renderForm({
      mode: 'direct',
      account: { payoutAccount: BANK_ACCOUNT },
    });

    await userEvent.press(await screen.findByRole('radio', { name: /^Cash/ }));
    await pressButton('Save payout account');

    expect(savePayoutAccount).toHaveBeenCalledWith({ method: 'cash' });
  });
});

describe("the rider's payment notice", () => {
  test('links to the card screen when there is no card', async () => {
    const { navigate } = await renderWith(RiderPaymentNotice);

    await pressButton('Add a card');

    expect(navigate).toHaveBeenCalledWith('AddCard');
  });

  test('links to an overdue payment', async () => {
    const { navigate } = await renderWith(RiderPaymentNotice, {
      account: { card: CARD },
      transactions: [createFailedPayment({ retryAt: null })],
    });

    await pressButton('Pay now');

    expect(navigate).toHaveBeenCalledWith('Receipt', { transactionId: 'ride-1' });
  });
});
