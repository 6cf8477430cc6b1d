import { DAY_MS } from '@liftgate/domain/time';
import { describe, expect, test } from 'vitest';

import {
  createApprovedApplicant,
  createCommunityScenario,
  expectRefusal,
  submitApplication,
} from '../../../../tests/support/applications';
import { createUser } from '../../../../tests/support/members';
import {
  createMatchedRide,
  createOpenRide,
  createRideInProgress,
} from '../../../../tests/support/rides';
import { runJobs } from '../../jobs/run-jobs';

const createMemberScenario = () => createCommunityScenario(createApprovedApplicant);

describe('leaving', () => {
  test('ends the membership and hides the user from their neighbours', async () => {
    const { backend, subject, getMembership } = await createMemberScenario();

    await subject.api.communities.leaveCommunity();

    expect(await getMembership()).toMatchObject({ status: 'left', name: '', searchKeys: [] });
    expect(await backend.getDocument(`users/${subject.id}`)).toMatchObject({ communityId: null });
  });

  test('lowers the member count once, even after a retry', async () => {
    const { subject, getCommunity } = await createMemberScenario();

    await subject.api.communities.leaveCommunity();
    await subject.api.communities.leaveCommunity();

    expect(await getCommunity()).toMatchObject({ memberCount: 1 });
  });

  test('cancels the member’s open requests', async () => {
    const { rider, getRide } = await createOpenRide();

    await rider.api.communities.leaveCommunity();

    expect(await getRide()).toMatchObject({ status: 'cancelled', cancellationFeeMinor: 0 });
  });

  test.each(['rider', 'driver'])('is refused to the %s of a matched ride', async (party) => {
    const scenario = await createMatchedRide();

    await expectRefusal(scenario[party].api.communities.leaveCommunity(), 'leaveBlockedByRide');
  });

  test('ends an overdue ride that the job has not reached', async () => {
    const { backend, rider, getRide } = await createMatchedRide();
    backend.clock.advanceTime(7 * DAY_MS);

    await rider.api.communities.leaveCommunity();

    expect(await getRide()).toMatchObject({
      status: 'cancelled',
      cancellationReason: 'notStarted',
    });
  });

  test('is refused while a payment is unsettled', async () => {
    const { backend, rider, driver, rideId } = await createRideInProgress();
    await driver.api.trips.completeTrip({ rideId });
    await backend.database.doc(`transactions/${rideId}`).update({ status: 'failed' });

    await expectRefusal(rider.api.communities.leaveCommunity(), 'leaveBlockedByPayment');
  });

  test('is refused to the last admin', async () => {
    const { founder } = await createMemberScenario();

    await expectRefusal(founder.api.communities.leaveCommunity(), 'lastAdmin');
  });

  test('leaves one admin when two leave at once', async () => {
    const { backend, founder, subject } = await createMemberScenario();
    await createApprovedApplicant(backend, founder);
    await founder.api.admin.promoteMember({ userId: subject.id });

    await Promise.allSettled([founder, subject].map(({ api }) => api.communities.leaveCommunity()));

    expect(await backend.listDocuments('memberships', { role: 'admin' })).toHaveLength(1);
  });

  test('lets the user apply again', async () => {
    const { founder, subject, getMembership } = await createMemberScenario();
    await subject.api.communities.leaveCommunity();

    await submitApplication(subject, founder.inviteCode);

    expect(await getMembership()).toMatchObject({ status: 'pending', isResubmission: false });
  });
});

describe('closing', () => {
  test('never happens by leaving', async () => {
    const { founder } = await createCommunityScenario();

    await expectRefusal(founder.api.communities.leaveCommunity(), 'soleMember');
  });

  test.each(['founder', 'subject'])('is refused to the %s of two members', async (caller) => {
    const scenario = await createMemberScenario();

    await expectRefusal(scenario[caller].api.communities.closeCommunity(), 'communityHasMembers');
  });

  test('is refused to an applicant', async () => {
    const { subject } = await createCommunityScenario();

    await expectRefusal(subject.api.communities.closeCommunity(), 'communityHasMembers');
  });

  test('deletes the community and invalidates its code', async () => {
    const { backend, founder, getCommunity } = await createCommunityScenario();

    await founder.api.communities.closeCommunity();

    expect(await getCommunity()).toBeUndefined();
    await expectRefusal(
      submitApplication(await createUser(backend), founder.inviteCode),
      'inviteCodeUnknown',
    );
  });

  test('ends the pending applications and notifies the applicants', async () => {
    const { backend, founder, subject, getMembership } = await createCommunityScenario();

    await founder.api.communities.closeCommunity();
    await runJobs(backend);

    expect(await getMembership()).toMatchObject({ status: 'left' });
    expect(await backend.listDocuments('notifications', { userId: subject.id })).toMatchObject([
      { type: 'communityClosed' },
    ]);
  });

  test('leaves no record of a suspended member', async () => {
    const { backend, founder, subject } = await createMemberScenario();
    await founder.api.admin.suspendMember({ userId: subject.id, reason: 'Moved out' });

    await founder.api.communities.closeCommunity();
    await runJobs(backend);

    for (const name of ['auditEntries', 'suspensions', 'identityDocuments', 'communityClosures']) {
      expect(await backend.listDocuments(name), name).toEqual([]);
    }
  });
});
