import { describe, expect, test } from 'vitest';

import {
  createApprovedApplicant,
  createCommunityScenario,
  createFounder,
  expectRefusal,
  submitApplication,
} from '../../../../tests/support/applications';
import { createMember } from '../../../../tests/support/members';
import {
  createMatchedRide,
  createOpenRide,
  createRideInProgress,
  requestRide,
} from '../../../../tests/support/rides';
import { createArrangedSeries } from '../../../../tests/support/series';
import { runJobs } from '../../jobs/run-jobs';

const REASON = 'Safety concern';

async function suspendUser(backend, user) {
  const admin = await createMember(backend, { role: 'admin' });
  await admin.api.admin.suspendMember({ userId: user.id, reason: REASON });
  return { admin, getMembership: () => backend.getDocument(`memberships/${user.id}`) };
}

async function createSuspendedMember(backend, founder) {
  const member = await createApprovedApplicant(backend, founder);
  await founder.api.admin.suspendMember({ userId: member.id, reason: REASON });
  return member;
}

describe('suspending', () => {
  test('stores the reason and notifies the member', async () => {
    const { backend, subject, getMembership } =
      await createCommunityScenario(createSuspendedMember);

    expect(await getMembership()).toMatchObject({ status: 'suspended', suspensionReason: REASON });
    expect(
      await backend.listDocuments('notifications', { type: 'membershipSuspended' }),
    ).toMatchObject([{ userId: subject.id }]);
  });

  test('cancels an imminent ride with no fee and notifies the other party', async () => {
    const { backend, rider, driver, getRide } = await createMatchedRide({ minutesUntilPickup: 5 });

    await suspendUser(backend, rider);

    expect(await getRide()).toMatchObject({ status: 'cancelled', cancellationFeeMinor: 0 });
    expect(await backend.listDocuments('notifications', { type: 'rideCancelled' })).toMatchObject([
      { userId: driver.id },
    ]);
  });

  test('withdraws the member’s offers', async () => {
    const { backend, driver, rideId } = await createOpenRide();
    await driver.api.offers.offerRide({ rideId });

    await suspendUser(backend, driver);

    expect(await backend.listDocuments('offers')).toMatchObject([{ status: 'withdrawn' }]);
  });

  test.each([
    ['driver', [1, 2, 3, 4, 5]],
    ['rider', []],
  ])('ends the regular arrangement of a %s, and leaves days %j open', async (party, openDays) => {
    const scenario = await createArrangedSeries();
    const { backend, listDays } = scenario;

    await suspendUser(backend, scenario[party]);

    expect(await backend.listDocuments('seriesOffers')).toMatchObject([{ status: 'ended' }]);
    expect(await listDays('matched')).toEqual([]);
    expect(await listDays('open')).toEqual(openDays);
  });

  test('a job cancels the rides that a crash left behind', async () => {
    const { backend, rider, getRide } = await createOpenRide();
    await backend.database.doc(`memberships/${rider.id}`).update({ status: 'suspended' });
    await backend.database.doc(`rideReleases/${rider.id}`).set({ userId: rider.id });

    await runJobs(backend);

    expect(await getRide()).toMatchObject({ status: 'cancelled' });
    expect(await backend.listDocuments('rideReleases')).toEqual([]);
  });

  test('is refused for the last admin', async () => {
    const { founder } = await createCommunityScenario();

    await expectRefusal(
      founder.api.admin.suspendMember({ userId: founder.id, reason: REASON }),
      'lastAdmin',
    );
  });
});

describe('a member on a trip', () => {
  test('keeps their status and their trip', async () => {
    const { backend, driver, getRide } = await createRideInProgress();

    const { getMembership } = await suspendUser(backend, driver);
    await runJobs(backend);

    expect(await getMembership()).toMatchObject({ status: 'approved', isSuspensionPending: true });
    expect(await getRide()).toMatchObject({ status: 'inProgress' });
  });

  test('can start nothing new', async () => {
    const { backend, rider } = await createRideInProgress();

    await suspendUser(backend, rider);

    await expectRefusal(requestRide(backend, rider), 'suspensionPending');
  });

  test.each(['rider', 'driver'])('is suspended as the %s when the trip ends', async (party) => {
    const scenario = await createRideInProgress();
    const { getMembership } = await suspendUser(scenario.backend, scenario[party]);

    await scenario.driver.api.trips.completeTrip({ rideId: scenario.rideId });

    expect(await getMembership()).toMatchObject({
      status: 'suspended',
      isSuspensionPending: false,
    });
  });

  test('is suspended by a job when a crash follows the trip’s end', async () => {
    const { backend, driver, rideId } = await createRideInProgress();
    const { getMembership } = await suspendUser(backend, driver);
    await backend.database.doc(`rides/${rideId}`).update({ status: 'completed' });

    await runJobs(backend);

    expect(await getMembership()).toMatchObject({ status: 'suspended' });
  });

  test('stays a member when reinstated before the trip ends', async () => {
    const { backend, driver, rideId } = await createRideInProgress();
    const { admin, getMembership } = await suspendUser(backend, driver);

    await admin.api.admin.reinstateMember({ userId: driver.id });
    await driver.api.trips.completeTrip({ rideId });

    expect(await getMembership()).toMatchObject({ status: 'approved', suspensionReason: null });
  });
});

describe('a suspended member', () => {
  test('cannot get back in by leaving and applying again', async () => {
    const { founder, subject } = await createCommunityScenario(createSuspendedMember);

    await subject.api.communities.leaveCommunity();

    await expectRefusal(submitApplication(subject, founder.inviteCode), 'suspendedFromCommunity');
  });

  test('can leave and apply to another community', async () => {
    const { backend, subject, getMembership } =
      await createCommunityScenario(createSuspendedMember);
    const { communityId, inviteCode } = await createFounder(backend);

    await subject.api.communities.leaveCommunity();
    await submitApplication(subject, inviteCode);

    expect(await getMembership()).toMatchObject({ communityId, status: 'pending' });
  });

  test('once reinstated, can leave and apply again', async () => {
    const { founder, subject, getMembership } =
      await createCommunityScenario(createSuspendedMember);
    await founder.api.admin.reinstateMember({ userId: subject.id });

    await subject.api.communities.leaveCommunity();
    await submitApplication(subject, founder.inviteCode);

    expect(await getMembership()).toMatchObject({ status: 'pending' });
  });
});

test('reinstating cannot approve an applicant', async () => {
  const { founder, subject } = await createCommunityScenario();

  await expectRefusal(founder.api.admin.reinstateMember({ userId: subject.id }), 'memberChanged');
});
