import { MINUTE_MS } from '@liftgate/domain/time';
import { describe, expect, test } from 'vitest';

import {
  createApplicant,
  createApprovedApplicant,
  createCommunityScenario,
  createFounder,
  expectRefusal,
} from '../../../../tests/support/applications';

const REASON = 'Unit not found';
const createMemberScenario = () => createCommunityScenario(createApprovedApplicant);

async function createSecondAdmin(backend, founder) {
  const admin = await createApprovedApplicant(backend, founder);
  await founder.api.admin.promoteMember({ userId: admin.id });
  return admin;
}

describe('deciding an application', () => {
  test('approval makes the applicant a visible member', async () => {
    const { backend, founder, subject, getMembership } = await createCommunityScenario();

    await founder.api.admin.approveApplication(subject.application);

    expect(await getMembership()).toMatchObject({ status: 'approved', reviewedBy: founder.id });
    expect(await backend.getDocument(`users/${subject.id}`)).toMatchObject({
      name: 'Samir Aziz',
      communityId: founder.communityId,
    });
  });

  test('a repeated approval counts and notifies the member once', async () => {
    const { backend, founder, subject, getCommunity } = await createMemberScenario();

    await founder.api.admin.approveApplication(subject.application);

    expect(await getCommunity()).toMatchObject({ memberCount: 2 });
    expect(await backend.listDocuments('notifications', { userId: subject.id })).toMatchObject([
      { type: 'applicationApproved' },
    ]);
  });

  test('rejection stores the reason for the applicant', async () => {
    const { founder, subject, getMembership } = await createCommunityScenario();

    await founder.api.admin.rejectApplication({ ...subject.application, reason: REASON });

    expect(await getMembership()).toMatchObject({ status: 'rejected', rejectReason: REASON });
  });

  test('rejection needs a reason', async () => {
    const { founder, subject } = await createCommunityScenario();

    await expect(
      founder.api.admin.rejectApplication({ ...subject.application, reason: ' ' }),
    ).rejects.toMatchObject({ code: 'BAD_REQUEST' });
  });

  test('two admins who decide at once produce one decision', async () => {
    const { backend, founder, subject } = await createCommunityScenario();
    const secondAdmin = await createSecondAdmin(backend, founder);

    const results = await Promise.allSettled([
      founder.api.admin.approveApplication(subject.application),
      secondAdmin.api.admin.rejectApplication({ ...subject.application, reason: REASON }),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { reason: 'applicationChanged' } },
    ]);
    expect(await backend.listDocuments('auditEntries', { subjectId: subject.id })).toHaveLength(1);
    expect(await backend.listDocuments('notifications', { userId: subject.id })).toHaveLength(1);
  });

  test('a withdrawn application cannot be approved', async () => {
    const { founder, subject } = await createCommunityScenario();
    await subject.api.communities.withdrawApplication();

    await expectRefusal(
      founder.api.admin.approveApplication(subject.application),
      'applicationChanged',
    );
  });
});

describe('roles', () => {
  test('a promoted member can act as an admin', async () => {
    const { founder, subject, getMembership } = await createCommunityScenario(createSecondAdmin);

    await subject.api.admin.demoteMember({ userId: founder.id });

    expect(await getMembership(founder)).toMatchObject({ role: 'member', status: 'approved' });
  });

  test('an applicant cannot be promoted', async () => {
    const { founder, subject } = await createCommunityScenario();

    await expectRefusal(founder.api.admin.promoteMember({ userId: subject.id }), 'memberChanged');
  });

  test('the last admin cannot be demoted', async () => {
    const { founder } = await createMemberScenario();

    await expectRefusal(founder.api.admin.demoteMember({ userId: founder.id }), 'lastAdmin');
  });

  test('a suspended admin does not count as another admin', async () => {
    const { founder, subject } = await createCommunityScenario(createSecondAdmin);
    await founder.api.admin.suspendMember({ userId: subject.id, reason: 'Moved out' });

    await expectRefusal(founder.api.admin.demoteMember({ userId: founder.id }), 'lastAdmin');
  });

  test('two admins who demote each other at once leave one admin', async () => {
    const { backend, founder, subject } = await createCommunityScenario(createSecondAdmin);

    await Promise.allSettled([
      founder.api.admin.demoteMember({ userId: subject.id }),
      subject.api.admin.demoteMember({ userId: founder.id }),
    ]);

    expect(await backend.listDocuments('memberships', { role: 'admin' })).toHaveLength(1);
  });
});

describe('settings', () => {
  test('changes only the given settings', async () => {
    const { founder, getCommunity } = await createCommunityScenario();

    await founder.api.admin.updateSettings({ shareRate: 0.3, maxAdvanceDays: 7 });

    expect(await getCommunity()).toMatchObject({
      rulesText: 'Be on time.',
      maxAdvanceDays: 7,
      pricing: { currency: 'EUR', shareRate: 0.3, baseFare: 2.5 },
    });
  });

  test('refuses values out of range and a change of currency', async () => {
    const { founder } = await createCommunityScenario();
    const invalidChanges = [
      { shareRate: 0.04 },
      { shareRate: 0.51 },
      { maxAdvanceDays: 0 },
      { maxAdvanceDays: 31 },
      { baseFare: -1 },
      { currency: 'USD' },
    ];

    for (const changes of invalidChanges) {
      await expect(founder.api.admin.updateSettings(changes)).rejects.toMatchObject({
        code: 'BAD_REQUEST',
      });
    }
  });
});

describe('rotating the invite code', () => {
  test('invalidates the old code', async () => {
    const { backend, founder } = await createCommunityScenario();

    await founder.api.admin.rotateInviteCode({ currentCode: founder.inviteCode });

    await expectRefusal(createApplicant(backend, founder), 'inviteCodeUnknown');
  });

  test('a retry returns the same new code', async () => {
    const { founder } = await createCommunityScenario();
    const input = { currentCode: founder.inviteCode };

    const result = await founder.api.admin.rotateInviteCode(input);

    expect(await founder.api.admin.rotateInviteCode(input)).toEqual(result);
  });
});

test('the audit log records each admin action', async () => {
  const { backend, founder, subject } = await createCommunityScenario();
  const { admin, identityDocuments } = founder.api;
  const member = { userId: subject.id };
  const actions = [
    () => identityDocuments.createViewPath({ documentId: subject.documentId }),
    () => admin.approveApplication(subject.application),
    () => admin.promoteMember(member),
    () => admin.demoteMember(member),
    () => admin.suspendMember({ ...member, reason: 'Moved out' }),
    () => admin.reinstateMember(member),
    () => admin.updateSettings({ shareRate: 0.3, maxAdvanceDays: 30 }),
    () => admin.rotateInviteCode({ currentCode: founder.inviteCode }),
  ];

  for (const runAction of actions) {
    backend.clock.advanceTime(MINUTE_MS);
    await runAction();
  }

  const entries = await backend.listDocuments('auditEntries', { actorId: founder.id });
  expect(entries.sort((first, second) => first.at - second.at)).toMatchObject([
    { action: 'communityCreated' },
    { action: 'documentViewed', subjectId: subject.id },
    { action: 'applicationApproved', subjectId: subject.id },
    { action: 'memberPromoted', subjectId: subject.id },
    { action: 'memberDemoted', subjectId: subject.id },
    { action: 'memberSuspended', subjectId: subject.id, note: 'Moved out' },
    { action: 'memberReinstated', subjectId: subject.id },
    { action: 'settingsChanged', changedSettings: ['shareRate'] },
    { action: 'inviteCodeRotated' },
  ]);
});

test.each([
  ['approveApplication', (application) => application],
  ['rejectApplication', (application) => ({ ...application, reason: REASON })],
  ['promoteMember', ({ userId }) => ({ userId })],
  ['demoteMember', ({ userId }) => ({ userId })],
  ['suspendMember', ({ userId }) => ({ userId, reason: REASON })],
  ['reinstateMember', ({ userId }) => ({ userId })],
])('%s is refused to an admin of another community', async (procedure, createInput) => {
  const { backend, subject } = await createCommunityScenario();
  const { api } = await createFounder(backend);

  await expectRefusal(api.admin[procedure](createInput(subject.application)), 'notFound');
});
