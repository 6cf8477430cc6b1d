import { act, fireEvent, screen } from '@testing-library/react-native';
import { Switch } from 'react-native';

import { createFirestoreError } from '../../../tests/memory-store';
import { renderScreen } from '../../../tests/render-screen';
import { createMatchedRide, DRIVER_ID, NOW_MS, RIDER_ID } from '../../../tests/sample-documents';
import { pressButton } from '../../../tests/user-actions';
import { MemberProfileScreen } from '../profile/member-profile-screen';
import { RateScreen } from '../ratings/rate-screen';
import { TrustedDriversScreen } from './trusted-drivers-screen';

const TRUST = { riderId: RIDER_ID, driverId: DRIVER_ID, isTrustedWithChildren: false };
const TRUSTED = { trustedDrivers: { maya_jonas: TRUST } };
const TRUST_LABEL = 'Trust Jonas as a driver';
const CHILDREN_LABEL = 'Trust Jonas with children';

const getTrust = ({ store }) => store.getDocument('trustedDrivers', 'maya_jonas');
const renderProfile = (options) =>
  renderScreen(MemberProfileScreen, { params: { userId: DRIVER_ID }, ...options });

async function setSwitch(label, value) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent(control, 'valueChange', value));
}

describe('a neighbour’s profile', () => {
  test('trusts a driver, but not with children', async () => {
    const { services } = await renderProfile();

    await setSwitch(TRUST_LABEL, true);

    expect(getTrust(services)).toEqual(TRUST);
  });

  test.each([
    ['Trust with children', true],
    ['Cancel', false],
  ])('answering "%s" sets isTrustedWithChildren to %s', async (answer, expectedValue) => {
    const { services } = await renderProfile({ documents: TRUSTED });

    await setSwitch(CHILDREN_LABEL, true);
    await pressButton(answer);

    expect(getTrust(services).isTrustedWithChildren).toBe(expectedValue);
  });

  test('ends trust', async () => {
    const { services } = await renderProfile({ documents: TRUSTED });

    await setSwitch(TRUST_LABEL, false);

    expect(getTrust(services)).toBeNull();
  });

  test('disables the switch while offline', async () => {
    await renderProfile({ isOnline: false });

    await screen.findByLabelText(TRUST_LABEL);
    expect(screen.UNSAFE_getByType(Switch).props.disabled).toBe(true);
  });
});

test.each([
  { userId: RIDER_ID, stars: 4, documents: {}, expectedCount: 1 },
  { userId: RIDER_ID, stars: 3, documents: {}, expectedCount: 0 },
  { userId: RIDER_ID, stars: 1, documents: TRUSTED, expectedCount: 1 },
  { userId: DRIVER_ID, stars: 5, documents: {}, expectedCount: 0 },
])(
  'rating $stars stars as $userId shows $expectedCount trust switch',
  async ({ userId, stars, documents, expectedCount }) => {
    const ride = createMatchedRide({ status: 'completed', endedAt: NOW_MS });

    await renderScreen(RateScreen, {
      userId,
      params: { rideId: ride.id, stars },
      documents: { rides: [ride], ...documents },
    });

    await screen.findByText(/^How was your ride with \w+/);
    await act(async () => {});
    expect(screen.queryAllByLabelText(/as a driver$/)).toHaveLength(expectedCount);
  },
);

describe('the list', () => {
  test('removes a driver after confirmation', async () => {
    await renderScreen(TrustedDriversScreen, { documents: TRUSTED });

    await pressButton('Stop trusting Jonas');
    await pressButton('Stop trusting');

    expect(await screen.findByText('No trusted drivers yet')).toBeVisible();
  });

  test('can remove a driver who has left', async () => {
    await renderScreen(TrustedDriversScreen, { documents: { ...TRUSTED, users: { jonas: null } } });

    expect(
      await screen.findByRole('button', { name: 'Stop trusting Former neighbour' }),
    ).toBeEnabled();
  });

  test('reports a failed load', async () => {
    await renderScreen(TrustedDriversScreen, {
      failures: { trustedDrivers: createFirestoreError('internal') },
    });

    expect(await screen.findByText('We couldn’t load this')).toBeVisible();
  });
});
