import { DAY_MS } from '@liftgate/domain/time';
import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderScreen } from '../../../tests/render-screen';
import { createApplication } from '../../../tests/sample-applications';
import { NOW_MS, RIDER_ID } from '../../../tests/sample-documents';
import { createRefusal } from '../../../tests/test-api';
import { fillField, pressButton } from '../../../tests/user-actions';
import { settleAddressRequest } from '../../hooks/addresses/use-address-picker';
import { CommunityChoiceScreen } from './community-choice-screen';
import { CreateCommunityScreen } from './create-community-screen';
import { CurrencyScreen } from './currency-screen';
import { JoinScreen } from './join-screen';
import { PendingScreen } from './pending-screen';

const NO_MEMBERSHIP = { memberships: { [RIDER_ID]: null } };
const GATE = { address: 'Walter-Karbe-Weg', lat: 53.56, lng: 13.22 };
const listCurrencies = () => [
  { code: 'EUR', name: 'Euro' },
  { code: 'INR', name: 'Indian Rupee' },
];

test.each([
  ['Join a community', 'Join'],
  ['Create a community', 'CreateCommunity'],
  ['Account and privacy', 'Account'],
])('Community choice: %s opens %s', async (label, routeName) => {
  const { navigate } = await renderScreen(CommunityChoiceScreen, { documents: NO_MEMBERSHIP });

  await pressButton(label);

  expect(navigate).toHaveBeenCalledWith(routeName);
});

describe('Join', () => {
  function renderJoin(getCommunityPreview, params) {
    return renderScreen(JoinScreen, {
      params,
      documents: NO_MEMBERSHIP,
      api: { 'communities.getCommunityPreview': getCommunityPreview },
    });
  }

  test('opens Apply with the normalised code', async () => {
    const { navigate } = await renderJoin(() => ({ name: 'Linden Park' }));

    await fillField('Invite code', 'k7mq-2xpd');
    await pressButton('Continue');

    expect(navigate).toHaveBeenCalledWith('Apply', { inviteCode: 'K7MQ2XPD' });
  });

  test('shows "Code not recognised" for a wrong code', async () => {
    await renderJoin(jest.fn().mockRejectedValue(createRefusal('inviteCodeUnknown')));

    await fillField('Invite code', 'K7MQ2XPD');
    await pressButton('Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent('Code not recognised');
  });

  test('fills in the code of an invite link', async () => {
    await renderJoin(jest.fn(), { code: 'K7MQ2XPD' });

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7MQ2XPD');
  });
});

describe('Create community', () => {
  async function renderCreate(params) {
    const createCommunity = jest.fn();
    await renderScreen(CreateCommunityScreen, {
      params,
      documents: NO_MEMBERSHIP,
      api: {
        'communities.createCommunity': createCommunity,
        'communities.listCurrencies': listCurrencies,
        'communities.getGateLocale': () => ({ countryCode: 'DE', currency: 'EUR' }),
      },
    });
    return createCommunity;
  }

  async function fillForm(phone = '0171 3920045') {
    await fillField('Community name', 'Linden Park');
    await pressButton(/^Main gate/);
    await act(async () => settleAddressRequest(GATE));
    await fillField('Full name', 'Maya Okafor');
    await fillField('Unit or house number', '14B');
    await fillField('Phone number', phone);
  }

  test('submits the gate, the radius and the currency of the gate’s country', async () => {
    const createCommunity = await renderCreate();
    await fillForm();

    await pressButton('Increase radius');
    await pressButton('Create community');

    expect(createCommunity).toHaveBeenCalledWith(
      expect.objectContaining({ gate: GATE, radiusKm: 3, currency: 'EUR' }),
    );
  });

  test('keeps a currency that the user chose', async () => {
    const createCommunity = await renderCreate({ currency: 'INR' });
    await fillForm();

    await pressButton('Create community');

    expect(createCommunity).toHaveBeenCalledWith(expect.objectContaining({ currency: 'INR' }));
  });

  test('shows a field error for an incomplete phone number', async () => {
    const createCommunity = await renderCreate();
    await fillForm('555');

    await pressButton('Create community');

    expect(screen.getByRole('alert')).toHaveTextContent(/full phone number/);
    expect(createCommunity).not.toHaveBeenCalled();
  });

  test('requires a gate', async () => {
    await renderCreate();

    await pressButton('Create community');

    expect(screen.getByText('Choose the address of your gate.')).toBeOnTheScreen();
  });
});

test('Currency: finds a currency by name and returns its code', async () => {
  const { navigate } = await renderScreen(CurrencyScreen, {
    params: { selected: 'EUR' },
    documents: NO_MEMBERSHIP,
    api: { 'communities.listCurrencies': listCurrencies },
  });

  await fillField('Search currencies', 'RUPEE');
  await userEvent.press(await screen.findByRole('radio'));

  expect(navigate).toHaveBeenCalledWith('CreateCommunity', { currency: 'INR' });
});

describe('Pending', () => {
  const REJECTION = { status: 'rejected', rejectReason: 'Unit not found', reviewedAt: NOW_MS };
  const createDocuments = (overrides) => ({
    memberships: [createApplication({ userId: RIDER_ID, ...overrides })],
  });

  test('shows the reason as soon as the admin rejects', async () => {
    const { putDocuments } = await renderScreen(PendingScreen, { documents: createDocuments() });

    await putDocuments(createDocuments(REJECTION));

    expect(screen.getByText('Unit not found')).toBeOnTheScreen();
  });

  test('announces a rejection', async () => {
    const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    const { putDocuments } = await renderScreen(PendingScreen, { documents: createDocuments() });

    await putDocuments(createDocuments(REJECTION));

    expect(announceMessage).toHaveBeenCalledWith('Not approved');
  });

  test('resubmits without an invite code', async () => {
    const { navigate } = await renderScreen(PendingScreen, {
      documents: createDocuments(REJECTION),
    });

    await pressButton('Edit and resubmit');

    expect(navigate).toHaveBeenCalledWith('Apply', { inviteCode: null });
  });

  test('hides the document once it has been deleted', async () => {
    const documents = createDocuments({ ...REJECTION, reviewedAt: NOW_MS - 30 * DAY_MS });

    await renderScreen(PendingScreen, { documents });

    expect(screen.queryByText('passport.pdf')).toBeNull();
  });

  test('withdraws after a confirmation', async () => {
    const withdrawApplication = jest.fn();
    await renderScreen(PendingScreen, {
      documents: createDocuments(),
      api: { 'communities.withdrawApplication': withdrawApplication },
    });

    await pressButton('Withdraw application');
    await pressButton('Withdraw');

    expect(withdrawApplication).toHaveBeenCalledTimes(1);
  });

  test('warns a suspended member that leaving is final', async () => {
    const documents = createDocuments({ status: 'suspended', suspensionReason: 'Moved out' });
    await renderScreen(PendingScreen, { documents });

    await pressButton('Leave community');

    expect(screen.getByText(/can’t be reinstated or apply/)).toBeOnTheScreen();
  });
});
