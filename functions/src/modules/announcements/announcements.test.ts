import { randomUUID } from 'node:crypto';

import { MAX_ANNOUNCEMENTS_PER_DAY } from '@liftgate/domain/announcements';
import { describe, expect, test } from 'vitest';

import { createFounder } from '../../../../tests/support/applications';
import { COMMUNITY_ID, createCommunity, createMember } from '../../../../tests/support/members';
import { createTestBackend, START_TIME } from '../../../../tests/support/test-backend';
import { runJobs } from '../../jobs/run-jobs';
import { DELIVERY_PAGE_SIZE, runAnnouncementTasks } from './announcement-tasks';

const TEXT = { title: 'Gate closed on Friday', body: 'Please use the north gate.' };

async function createScenario() {
  const backend = createTestBackend();
  const [, admin, member] = await Promise.all([
    createCommunity(backend),
    createMember(backend, { role: 'admin' }),
    createMember(backend),
  ]);
  const announcementId = randomUUID();
  return {
    backend,
    admin,
    member,
    announcementId,
    post: (overrides = {}, author = admin) =>
      author.api.admin.postAnnouncement({ announcementId, ...TEXT, ...overrides }),
    listNotifications: () => backend.listDocuments('notifications', { type: 'announcementPosted' }),
  };
}

async function addMemberships({ database }, count) {
  const batch = database.batch();
  for (let index = 0; index < count; index++) {
    const membership = { userId: `member-${index}`, communityId: COMMUNITY_ID, status: 'approved' };
    batch.set(database.doc(`memberships/${membership.userId}`), membership);
  }
  await batch.commit();
}

describe('posting', () => {
  test('stores the announcement and leaves the notifications to the job', async () => {
    const { backend, admin, post, listNotifications } = await createScenario();

    await post({ title: '  Gate closed \n on Friday ' });

    expect(await backend.listDocuments('announcements')).toMatchObject([
      { ...TEXT, authorId: admin.id, communityId: COMMUNITY_ID },
    ]);
    expect(await listNotifications()).toEqual([]);
  });

  test('a retry is recorded in the audit log once', async () => {
    const { backend, post } = await createScenario();

    await post();
    await post();

    expect(await backend.listDocuments('auditEntries')).toMatchObject([
      { action: 'announcementPosted', note: TEXT.title },
    ]);
  });

  test('a retry with edited text replaces the first attempt', async () => {
    const { backend, post } = await createScenario();
    await post();

    await post({ body: 'Use the south gate.' });

    expect(await backend.listDocuments('announcements')).toMatchObject([
      { body: 'Use the south gate.' },
    ]);
  });

  test("refuses the id of another admin's announcement", async () => {
    const { backend, post } = await createScenario();
    await post();

    const overwrite = post({ body: '' }, await createMember(backend, { role: 'admin' }));

    await expect(overwrite).rejects.toMatchObject({ reason: 'invalidInput' });
  });

  test('the daily limit is shared by all admins', async () => {
    const { backend, post } = await createScenario();
    for (let index = 0; index < MAX_ANNOUNCEMENTS_PER_DAY; index++) {
      await post({ announcementId: randomUUID() });
    }

    const excess = post({}, await createMember(backend, { role: 'admin' }));

    await expect(excess).rejects.toMatchObject({ reason: 'rateLimited' });
  });
});

describe('delivery', () => {
  test("notifies only the community's other approved members, with no email", async () => {
    const { backend, member, post, listNotifications } = await createScenario();
    await createMember(backend, { status: 'suspended' });
    await createMember(backend, { status: 'pending' });
    await createMember(backend, { communityId: 'other-community' });
    await post();

    await runJobs(backend);

    expect(await listNotifications()).toMatchObject([
      { userId: member.id, read: false, emailAt: null, params: { title: TEXT.title } },
    ]);
  });

  test('reaches the members beyond the first page', async () => {
    const { backend, post, listNotifications } = await createScenario();
    await addMemberships(backend, DELIVERY_PAGE_SIZE);
    await post();

    await runAnnouncementTasks(backend);

    expect(await listNotifications()).toHaveLength(DELIVERY_PAGE_SIZE + 1);
  });

  test('a later run leaves a read notification read', async () => {
    const { backend, post, listNotifications } = await createScenario();
    await post();
    await runAnnouncementTasks(backend);
    const [{ id }] = await listNotifications();
    await backend.database.doc(`notifications/${id}`).update({ read: true });

    await post();
    await runAnnouncementTasks(backend);

    expect(await listNotifications()).toMatchObject([{ read: true }]);
  });
});

describe('removal', () => {
  test('deletes the announcement and its notifications', async () => {
    const { backend, admin, announcementId, post, listNotifications } = await createScenario();
    await post();
    await runAnnouncementTasks(backend);

    await admin.api.admin.removeAnnouncement({ announcementId });
    await runAnnouncementTasks(backend);

    expect(await backend.listDocuments('announcements')).toEqual([]);
    expect(await listNotifications()).toEqual([]);
  });

  test('a retry is recorded in the audit log once', async () => {
    const { backend, admin, announcementId, post } = await createScenario();
    await post();

    await admin.api.admin.removeAnnouncement({ announcementId });
    await admin.api.admin.removeAnnouncement({ announcementId });

    const entries = await backend.listDocuments('auditEntries', { action: 'announcementRemoved' });
    expect(entries).toMatchObject([{ actorId: admin.id, note: TEXT.title }]);
  });

  test("another community's admin removes nothing", async () => {
    const { backend, announcementId, post } = await createScenario();
    await post();

    await (await createFounder(backend)).api.admin.removeAnnouncement({ announcementId });

    expect(await backend.listDocuments('announcements')).toHaveLength(1);
  });

  test("the author's account deletion deletes the notifications", async () => {
    const { backend, admin, post, listNotifications } = await createScenario();
    await createMember(backend, { role: 'admin' });
    await post();
    await runAnnouncementTasks(backend);

    await admin.api.accounts.deleteAccount();
    await runAnnouncementTasks(backend);

    expect(await listNotifications()).toEqual([]);
  });

  test('closing a community deletes its announcements and totals', async () => {
    const { backend, post } = await createScenario();
    const founder = await createFounder(backend);
    await post({}, founder);
    await backend.database.doc('monthlyTotals/month').set({ communityId: founder.communityId });

    await founder.api.communities.closeCommunity();
    await runJobs(backend);

    expect(await backend.listDocuments('announcements')).toEqual([]);
    expect(await backend.listDocuments('monthlyTotals')).toEqual([]);
  });
});

describe('the date of the rules', () => {
  test.each([
    [{ rulesText: 'No smoking.' }, START_TIME],
    [{ rulesText: 'Be on time.', shareRate: 0.3 }, null],
  ])('after saving %j is %s', async (changes, rulesChangedAt) => {
    const { backend, admin } = await createScenario();

    await admin.api.admin.updateSettings(changes);

    expect(await backend.listDocuments('communities')).toMatchObject([{ rulesChangedAt }]);
  });

  test('counts as read by the admin who changed them', async () => {
    const { backend, admin } = await createScenario();

    await admin.api.admin.updateSettings({ rulesText: 'No smoking.' });

    expect((await backend.getDocument(`userDetails/${admin.id}`)).rulesReadUntil).toBe(START_TIME);
  });
});
