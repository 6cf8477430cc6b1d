import { HOUR_MS } from '@liftgate/domain/time';
import { FlashList } from '@shopify/flash-list';
import { act, screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../tests/render-screen';
import { createOpenRequest, DRIVER_ID, NOW_MS } from '../../../tests/sample-documents';
import { createRefusal } from '../../../tests/test-api';
import { pressButton } from '../../../tests/user-actions';
import { settleAddressRequest } from '../../hooks/addresses/use-address-picker';
import { DriveScreen } from '../drive/drive-screen';
import { CommutesScreen } from './commutes-screen';
import { EditCommuteScreen } from './edit-commute-screen';

const GATE = { address: 'Linden Park gate', lat: 53.556, lng: 13.212 };
const STATION = { address: 'Neubrandenburg station', lat: 53.562, lng: 13.2614 };
const DRAFT = { origin: GATE, destination: STATION, weekdays: [1, 2, 3, 4, 5], timeOfDay: '07:30' };
const COMMUTE = { ...DRAFT, id: 'commute-1', durationMin: 6 };

const pressRadio = async (name) => userEvent.press(await screen.findByRole('radio', { name }));
const createPreferences = (commutes) => [{ userId: DRIVER_ID, requestAlerts: 'onMyWay', commutes }];

function renderAsDriver(Screen, { commutes = [COMMUTE], documents, ...options } = {}) {
  return renderScreen(Screen, {
    userId: DRIVER_ID,
    documents: { driverPreferences: createPreferences(commutes), ...documents },
    ...options,
  });
}

describe('the list', () => {
  test('invites a driver with no preferences to add a commute', async () => {
    await renderScreen(CommutesScreen);

    expect(await screen.findByText('Where do you drive anyway?')).toBeVisible();
  });

  test('opens the return commute with the ends swapped', async () => {
    const { navigate } = await renderAsDriver(CommutesScreen);

    await pressButton(/^Add the way back/);

    expect(navigate).toHaveBeenCalledWith('EditCommute', {
      draft: { ...DRAFT, origin: STATION, destination: GATE, timeOfDay: '17:00' },
    });
  });

  test('offers no return commute when it exists', async () => {
    const returnCommute = { ...COMMUTE, id: 'commute-2', origin: STATION, destination: GATE };

    await renderAsDriver(CommutesScreen, { commutes: [COMMUTE, returnCommute] });

    await screen.findByText('Add a commute');
    expect(screen.queryByText('Add the way back')).toBeNull();
  });

  test('saves the alert choice', async () => {
    const setRequestAlerts = jest.fn();
    await renderAsDriver(CommutesScreen, {
      api: { 'commutes.setRequestAlerts': setRequestAlerts },
    });

    await pressRadio(/^Every request/);

    expect(setRequestAlerts).toHaveBeenCalledWith({ requestAlerts: 'all' });
  });

  test('restores the alert choice when the save fails', async () => {
    await renderAsDriver(CommutesScreen, {
      api: { 'commutes.setRequestAlerts': () => Promise.reject(createRefusal('internal')) },
    });

    await pressRadio(/^Never/);

    expect(await screen.findByRole('radio', { name: /^On my way/, checked: true })).toBeVisible();
  });
});

describe('the form', () => {
  test('saves a new commute with the picked destination', async () => {
    const saveCommute = jest.fn();
    await renderAsDriver(EditCommuteScreen, {
      params: { draft: { ...DRAFT, destination: null } },
      api: { 'commutes.saveCommute': saveCommute },
    });

    await pressButton('Destination: Where to?');
    await act(async () => settleAddressRequest(STATION));
    await pressButton('Save commute');

    expect(saveCommute).toHaveBeenCalledWith({ ...DRAFT, id: expect.any(String) });
  });

  test('saves an edit under the same id', async () => {
    const saveCommute = jest.fn();
    await renderAsDriver(EditCommuteScreen, {
      params: { draft: DRAFT, commuteId: COMMUTE.id },
      api: { 'commutes.saveCommute': saveCommute },
    });

    await userEvent.press(await screen.findByRole('checkbox', { name: 'Friday' }));
    await pressButton('Save commute');

    expect(saveCommute).toHaveBeenCalledWith({ ...DRAFT, id: COMMUTE.id, weekdays: [1, 2, 3, 4] });
  });

  test.each([
    [{ destination: null }, 'Choose where you start and where you’re going.'],
    [{ weekdays: [] }, 'Choose at least one day.'],
  ])('refuses %j', async (overrides, expectedMessage) => {
    await renderAsDriver(EditCommuteScreen, { params: { draft: { ...DRAFT, ...overrides } } });

    await pressButton('Save commute');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  test('removes a commute after confirmation', async () => {
    const removeCommute = jest.fn();
    await renderAsDriver(EditCommuteScreen, {
      params: { draft: DRAFT, commuteId: COMMUTE.id },
      api: { 'commutes.removeCommute': removeCommute },
    });

    await pressButton('Remove commute');
    await pressButton('Remove');

    expect(removeCommute).toHaveBeenCalledWith({ commuteId: COMMUTE.id });
  });
});

describe('Drive', () => {
  const DETOURS = { far: 14, near: 4, added: 7 };
  const createRequest = (id, hours) =>
    createOpenRequest({ id, scheduledAt: NOW_MS + hours * HOUR_MS });

  const getDetours = ({ rideIds }) =>
    rideIds.filter((id) => id in DETOURS).map((rideId) => ({ rideId, detourMin: DETOURS[rideId] }));

  async function renderDrive({ listDetours = jest.fn(getDetours), ...options } = {}) {
    const openRequests = ['unrelated', 'far', 'near'].map(createRequest);
    const testApp = await renderAsDriver(DriveScreen, {
      documents: { openRequests },
      api: { 'payments.getPaymentMode': () => 'card', 'commutes.listDetours': listDetours },
      ...options,
    });
    return { ...testApp, listDetours };
  }

  test('looks up only the request that was added', async () => {
    const { putDocuments, listDetours } = await renderDrive();
    await screen.findByText('+4 min');

    await putDocuments({ openRequests: [createRequest('added', 3)] });

    await screen.findByText('+7 min');
    expect(listDetours.mock.calls).toEqual([
      [{ rideIds: ['unrelated', 'far', 'near'] }],
      [{ rideIds: ['added'] }],
    ]);
  });

  test('looks up every request again when a commute changes', async () => {
    const { putDocuments, listDetours } = await renderDrive();
    await screen.findByText('+4 min');
    listDetours.mockReturnValue([{ rideId: 'near', detourMin: 9 }]);

    await putDocuments({
      driverPreferences: createPreferences([{ ...COMMUTE, timeOfDay: '08:00' }]),
    });

    expect(await screen.findByText('+9 min')).toBeVisible();
  });

  test('sorts by least detour, with unrelated requests last', async () => {
    await renderDrive();
    await screen.findByText('+4 min');

    await pressRadio('Least detour');

    // FlashList positions its rows absolutely, so the tree does not show their order.
    const { data } = screen.UNSAFE_getByType(FlashList).props;
    expect(data.map(({ id }) => id)).toEqual(['near', 'far', 'unrelated']);
  });

  test('retries a failed lookup', async () => {
    await renderDrive({
      listDetours: jest.fn(getDetours).mockRejectedValueOnce(createRefusal('internal')),
    });

    await pressButton(/Try again/);

    expect(await screen.findByText('+4 min')).toBeVisible();
  });

  test('looks up nothing without a commute', async () => {
    const { listDetours } = await renderDrive({ commutes: [] });

    await screen.findByText('See who’s going your way');

    expect(listDetours).not.toHaveBeenCalled();
  });
});
