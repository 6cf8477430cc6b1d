import { MAX_WRONG_BOARDING_CODES } from '@liftgate/domain/boarding';
import { createDefaultSafetySettings } from '@liftgate/domain/safety-settings';
import { HOUR_MS } from '@liftgate/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../tests/render-screen';
import {
  createCommunity,
  createMembership,
  DRIVER_ID,
  NOW_MS,
} from '../../../tests/sample-documents';
import { createTripOptions } from '../../../tests/sample-trips';
import { createRefusal } from '../../../tests/test-api';
import { SafetySettingsScreen } from '../admin/safety-settings-screen';
import { LiveTrackingScreen } from './live-tracking-screen';

const CHILD = { name: 'Ada', isChild: true, needsChildSeat: true };
const AT_PICKUP = { passenger: CHILD, arrivedAt: NOW_MS };
const LOCKED = { ...AT_PICKUP, wrongBoardingCodeCount: MAX_WRONG_BOARDING_CODES };

const flushTimers = () => act(() => jest.advanceTimersByTimeAsync(0));
const getButton = (name) => screen.getByRole('button', { name });

async function pressButton(name) {
  await act(async () => fireEvent.press(getButton(name)));
  await flushTimers();
}

async function renderTracking({ safety, ...overrides } = {}) {
  const { documents, ...options } = createTripOptions(overrides);
  const community = createCommunity({
    safety: { ...createDefaultSafetySettings('DE'), ...safety },
  });
  const app = await renderScreen(LiveTrackingScreen, {
    ...options,
    documents: {
      ...documents,
      communities: [community],
      boardingCodes: { 'ride-1': { code: '0427' } },
    },
  });
  await flushTimers();
  return app;
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

describe('the rider', () => {
  test('sees no code with default settings', async () => {
    await renderTracking();

    expect(screen.queryByText('Boarding code')).toBeNull();
  });

  test('sees the code on their own ride when the community requires it', async () => {
    await renderTracking({ safety: { isBoardingCodeRequired: true } });

    expect(screen.getByLabelText('Boarding code 0 4 2 7')).toBeOnTheScreen();
  });

  test('reads when the driver reaches the passenger', async () => {
    await renderTracking({ ride: { passenger: CHILD } });

    expect(screen.getByText('Jonas reaches Ada at 07:04')).toBeOnTheScreen();
  });

  test('shares the code with the plate', async () => {
    const { services } = await renderTracking({ ride: AT_PICKUP });

    await pressButton('Share the code');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/NB JK 482.*0427/),
    );
  });

  test('confirms a locked pickup in a dialog', async () => {
    const confirmBoarding = jest.fn();
    await renderTracking({ ride: LOCKED, api: { 'trips.confirmBoarding': confirmBoarding } });

    await pressButton('Confirm the pickup');
    await pressButton('Yes, confirm');

    expect(confirmBoarding).toHaveBeenCalledWith({ rideId: 'ride-1' });
  });

  test('is not notified that the passenger arrived when the trip timed out', async () => {
    const times = { startedAt: NOW_MS - 4 * HOUR_MS, endedAt: NOW_MS };
    await renderTracking({ ride: { passenger: CHILD, status: 'completed', ...times } });

    expect(screen.getByText('Drop-off not confirmed')).toBeOnTheScreen();
  });
});

describe('the driver', () => {
  async function enterCode(text, startTrip) {
    await renderTracking({
      userId: DRIVER_ID,
      ride: AT_PICKUP,
      api: { 'trips.startTrip': startTrip },
    });
    await pressButton('Start trip');
    fireEvent.changeText(screen.getByLabelText('4-digit code'), text);
    await pressButton('Check code and start');
  }

  test('sees whom to collect', async () => {
    await renderTracking({ userId: DRIVER_ID, ride: { passenger: CHILD } });

    expect(screen.getByText('Collect Ada')).toBeOnTheScreen();
  });

  test('starts the trip with the digits of the code', async () => {
    const startTrip = jest.fn();

    await enterCode('04 27', startTrip);

    expect(startTrip.mock.calls).toEqual([[{ rideId: 'ride-1', boardingCode: '0427' }]]);
  });

  test('gets an empty field and the reason after a wrong code', async () => {
    await enterCode('1111', jest.fn().mockRejectedValue(createRefusal('boardingCodeWrong')));

    expect(screen.getByText(/^That isn’t the code/)).toBeOnTheScreen();
    expect(screen.getByLabelText('4-digit code')).toHaveDisplayValue('');
  });

  test('cannot start a locked trip', async () => {
    await renderTracking({ userId: DRIVER_ID, ride: LOCKED });

    expect(getButton('Start trip')).toBeDisabled();
  });

  test('starts with no code once the rider has confirmed', async () => {
    const startTrip = jest.fn();
    const ride = { ...LOCKED, boardingConfirmedAt: NOW_MS };
    await renderTracking({ userId: DRIVER_ID, ride, api: { 'trips.startTrip': startTrip } });

    await pressButton('Start trip');

    expect(startTrip).toHaveBeenCalledWith({ rideId: 'ride-1' });
  });
});

describe('the safety sheet', () => {
  test.each([
    [/^Call 112/, 'tel:112'],
    [/^Call the gatehouse/, 'tel:+491713920099'],
  ])('%s dials %s, also offline', async (label, expectedUrl) => {
    const { services, setOnline } = await renderTracking({
      safety: { gatehousePhone: '+491713920099' },
    });
    await setOnline(false);

    await pressButton('Safety');
    await pressButton(label);

    expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  test('offers no gatehouse call without a number', async () => {
    await renderTracking();

    await pressButton('Safety');

    expect(screen.queryByText('Call the gatehouse')).toBeNull();
  });

  test('shares the arrival time', async () => {
    const { services } = await renderTracking();

    await pressButton('Safety');
    await pressButton(/^Share this trip/);

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('arrive at 07:47'),
    );
  });

  test("leaves the passenger's name and house number out of the driver's message", async () => {
    const { services } = await renderTracking({ userId: DRIVER_ID, ride: { passenger: CHILD } });

    await pressButton('Safety');
    await pressButton(/^Share this trip/);

    expect(services.sharing.shareText).toHaveBeenCalledWith(expect.not.stringMatching(/Ada|Weg 1/));
  });
});

describe('the safety settings', () => {
  async function saveGatehousePhone(text) {
    const updateSettings = jest.fn();
    await renderScreen(SafetySettingsScreen, {
      documents: { memberships: [createMembership({ role: 'admin' })] },
      api: { 'admin.updateSafetySettings': updateSettings },
    });
    await act(async () => fireEvent.changeText(screen.getByLabelText('Gatehouse phone'), text));
    await pressButton('Save');
    return updateSettings;
  }

  test('send only the edited setting', async () => {
    const updateSettings = await saveGatehousePhone('0171 3920099');

    expect(updateSettings).toHaveBeenCalledWith({ gatehousePhone: '0171 3920099' });
  });

  test('explain an incomplete number', async () => {
    await saveGatehousePhone('12');

    expect(screen.getByText(/isn’t a full phone number/)).toBeOnTheScreen();
  });
});
