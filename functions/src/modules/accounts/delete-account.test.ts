import { DAY_MS, HOUR_MS } from '@liftgate/domain/time';
import { describe, expect, test, vi } from 'vitest';

import { createApprovedApplicant, createFounder } from '../../../../tests/support/applications';
import { createCommunity, createMember, createUser } from '../../../../tests/support/members';
import {
  createArrivingRide,
  createCompletedRide,
  createMatchedRide,
  createOpenRide,
  createRideInProgress,
} from '../../../../tests/support/rides';
import { createTestBackend } from '../../../../tests/support/test-backend';
import { findOrCreateUser } from '../auth/find-or-create-user';
import { eraseDeletedAccounts } from './erase-account';

describe('who can delete', () => {
  test.each(['pending', 'rejected', 'suspended', 'left'])('a %s user can', async (status) => {
    const backend = createTestBackend();
    await createCommunity(backend);
    const user = await createMember(backend, { status });

    await user.api.accounts.deleteAccount();

    expect(await backend.getDocument(`users/${user.id}`)).toMatchObject({
      name: '',
      communityId: null,
      deletedAt: backend.clock.getTime(),
    });
    expect(await backend.listDocuments('memberships')).toEqual([]);
  });

  test('a signed-out caller cannot', async () => {
    const { accounts } = createTestBackend().createCaller(null);

    await expect(accounts.deleteAccount()).rejects.toMatchObject({ reason: 'signedOut' });
  });

  test.each([
    ['matched', createMatchedRide],
    ['driverArriving', createArrivingRide],
    ['inProgress', createRideInProgress],
  ])('neither party of a %s ride can', async (_status, createRide) => {
    const { rider, driver } = await createRide();

    for (const { api } of [rider, driver]) {
      await expect(api.accounts.deleteAccount()).rejects.toMatchObject({
        reason: 'deletionBlockedByRide',
      });
    }
  });

  test('a matched ride that is past its deadline does not block it', async () => {
    const { backend, rider } = await createMatchedRide();
    backend.clock.advanceTime(3 * HOUR_MS);

    await expect(rider.api.accounts.deleteAccount()).resolves.toBeUndefined();
  });

  test('a debt does not block it', async () => {
    const { backend, rider, driver, rideId } = await createRideInProgress();
    await backend.database.doc(`paymentAccounts/${rider.id}`).set({ card: null });
    await driver.api.trips.completeTrip({ rideId });

    await rider.api.accounts.deleteAccount();

    expect(await backend.getDocument(`transactions/${rideId}`)).toMatchObject({ status: 'failed' });
  });

  test('the last admin cannot while the community has other members', async () => {
    const backend = createTestBackend();
    const founder = await createFounder(backend);
    await createApprovedApplicant(backend, founder);

    await expect(founder.api.accounts.deleteAccount()).rejects.toMatchObject({
      reason: 'lastAdmin',
    });
  });

  test('a sole member can, which closes the community', async () => {
    const backend = createTestBackend();
    const founder = await createFounder(backend);

    await founder.api.accounts.deleteAccount();

    expect(await backend.listDocuments('communities')).toEqual([]);
  });
});

describe('after a deletion', () => {
  test('a token issued before it is refused', async () => {
    const { rider } = await createOpenRide();

    await rider.api.accounts.deleteAccount();

    await expect(rider.api.accounts.exportData()).rejects.toMatchObject({ reason: 'signedOut' });
    await expect(rider.api.accounts.updateHome({ home: null })).rejects.toMatchObject({
      reason: 'notMember',
    });
  });

  test('the same email starts a new account', async () => {
    const backend = createTestBackend();
    const user = await createUser(backend);

    await user.api.accounts.deleteAccount();

    expect(await findOrCreateUser(backend, user.email)).not.toBe(user.id);
  });

  test("the rider's open request is cancelled and the driver who offered is told", async () => {
    const { backend, rider, driver, rideId, getRide } = await createOpenRide();
    await driver.api.offers.offerRide({ rideId });

    await rider.api.accounts.deleteAccount();

    expect(await getRide()).toMatchObject({ status: 'cancelled' });
    expect(await backend.listDocuments('notifications', { userId: driver.id })).toMatchObject([
      { type: 'offerDeclined' },
    ]);
  });

  test("the driver's offer is withdrawn", async () => {
    const { driver, rideId, getRide } = await createOpenRide();
    await driver.api.offers.offerRide({ rideId });

    await driver.api.accounts.deleteAccount();

    expect(await getRide()).toMatchObject({ status: 'open', pendingOfferCount: 0 });
  });

  test('the other party keeps their own data and the transaction', async () => {
    const { backend, rider, driver, rideId, getRide } = await createCompletedRide();
    const { pickup, polyline } = await getRide();
    const totals = await backend.getDocument(`walletTotals/${rider.id}`);

    await driver.api.accounts.deleteAccount();

    expect(await getRide()).toMatchObject({ status: 'completed', pickup, polyline });
    expect(await backend.getDocument(`transactions/${rideId}`)).toMatchObject({ amountMinor: 615 });
    expect(await backend.getDocument(`walletTotals/${rider.id}`)).toEqual(totals);
  });
});

describe('the job', () => {
  test('finishes an interrupted deletion', async () => {
    const { backend, driver } = await createCompletedRide();
    vi.spyOn(backend.auth, 'deleteUser').mockRejectedValueOnce(new Error('Timeout'));
    await driver.api.accounts.deleteAccount();
    expect(await backend.listDocuments('vehicles')).toHaveLength(1);

    await eraseDeletedAccounts(backend);

    expect(await backend.listDocuments('vehicles')).toEqual([]);
  });

  test('erases what was written after the deletion, two days later', async () => {
    const backend = createTestBackend();
    const user = await createUser(backend);
    await user.api.accounts.deleteAccount();
    await backend.database.doc('notifications/late').set({ userId: user.id });

    backend.clock.advanceTime(2 * DAY_MS - 1);
    await eraseDeletedAccounts(backend);
    expect(await backend.listDocuments('accountDeletions')).toHaveLength(1);

    backend.clock.advanceTime(1);
    await eraseDeletedAccounts(backend);
    expect(await backend.listDocuments('notifications')).toEqual([]);
    expect(await backend.listDocuments('accountDeletions')).toEqual([]);
  });
});
