import { randomUUID } from 'node:crypto';

import { MAX_REPORTS_PER_DAY, REPORT_RETENTION_DAYS } from '@liftgate/domain/reports';
import { DAY_MS } from '@liftgate/domain/time';
import { expect, test } from 'vitest';

import { expectRefusal } from '../../../../tests/support/applications';
import { createMember } from '../../../../tests/support/members';
import { createCompletedRide, createRideScenario } from '../../../../tests/support/rides';
import { deleteOldReports } from './delete-old-reports';

async function addAdmin(scenario) {
  return { ...scenario, admin: await createMember(scenario.backend, { role: 'admin' }) };
}

async function sendReport({ api }, targetId, overrides = {}) {
  const input = {
    reportId: randomUUID(),
    kind: 'member',
    targetId,
    category: 'other',
    details: 'Shouted at the gate.',
    hasSeenSupportEmail: false,
    ...overrides,
  };
  await api.reports.submitReport(input);
  return input.reportId;
}

function resolveReport({ api }, reportId, outcome = 'actionTaken') {
  return api.admin.resolveReport({ reportId, outcome, reply: 'We have had a word.' });
}

async function listNotifiedUserIds(backend, type) {
  return (await backend.listDocuments('notifications', { type })).map(({ userId }) => userId);
}

test('a report on a ride is about its other party, and the admin is notified', async () => {
  const { backend, rider, driver, admin, rideId } = await addAdmin(await createCompletedRide());

  const reportId = await sendReport(rider, rideId, { kind: 'ride', category: 'unsafeDriving' });

  expect(await backend.getDocument(`reports/${reportId}`)).toMatchObject({
    subjectId: driver.id,
    status: 'open',
  });
  expect(await listNotifiedUserIds(backend, 'reportReceived')).toEqual([admin.id]);
});

test("refuses a report on another person's ride", async () => {
  const { admin, rideId } = await addAdmin(await createCompletedRide());

  await expectRefusal(sendReport(admin, rideId, { kind: 'ride' }), 'notFound');
});

test('refuses a report on a member of another community', async () => {
  const { backend, rider } = await addAdmin(await createRideScenario());
  const stranger = await createMember(backend, { communityId: 'other-community' });

  await expectRefusal(sendReport(rider, stranger.id), 'notFound');
});

test('refuses a report on an unpublished review', async () => {
  const { rider, driver, rideId } = await addAdmin(await createCompletedRide());
  await driver.api.ratings.rateRide({ rideId, stars: 1, comment: 'Rude' });

  await expectRefusal(sendReport(rider, `${rideId}_${driver.id}`, { kind: 'review' }), 'notFound');
});

test('a repeated submit stores one report', async () => {
  const { backend, rider, driver } = await addAdmin(await createRideScenario());
  const reportId = await sendReport(rider, driver.id);

  await sendReport(rider, driver.id, { reportId });

  expect(await listNotifiedUserIds(backend, 'reportReceived')).toHaveLength(1);
});

test('limits the reports of one member in a day', async () => {
  const { rider, driver } = await addAdmin(await createRideScenario());
  for (let count = 0; count < MAX_REPORTS_PER_DAY; count++) await sendReport(rider, driver.id);

  await expectRefusal(sendReport(rider, driver.id), 'rateLimited');
});

test('records the outcome and notifies the reporter', async () => {
  const { backend, rider, driver, admin } = await addAdmin(await createRideScenario());
  const reportId = await sendReport(rider, driver.id);

  await resolveReport(admin, reportId);

  expect(await backend.getDocument(`reports/${reportId}`)).toMatchObject({
    status: 'resolved',
    outcome: 'actionTaken',
    reply: 'We have had a word.',
    resolvedBy: admin.id,
  });
  expect(await listNotifiedUserIds(backend, 'reportResolved')).toEqual([rider.id]);
});

test("the first admin's outcome stands", async () => {
  const { backend, rider, driver, admin } = await addAdmin(await createRideScenario());
  const otherAdmin = await createMember(backend, { role: 'admin' });
  const reportId = await sendReport(rider, driver.id);
  await resolveReport(admin, reportId);

  await expectRefusal(resolveReport(otherAdmin, reportId, 'noAction'), 'reportAlreadyResolved');
});

test("an admin can remove a reported review's comment, and its stars stay", async () => {
  const { backend, rider, driver, admin, rideId } = await addAdmin(await createCompletedRide());
  await driver.api.ratings.rateRide({ rideId, stars: 1, comment: 'Lives at number 14' });
  await rider.api.ratings.rateRide({ rideId, stars: 5, comment: '' });
  const ratingId = `${rideId}_${driver.id}`;

  const reportId = await sendReport(rider, ratingId, { kind: 'review' });
  await resolveReport(admin, reportId, 'commentRemoved');

  expect(await backend.getDocument(`ratings/${ratingId}`)).toMatchObject({
    stars: 1,
    comment: null,
  });
});

test('a reported admin finds no trace in notifications, the audit log or their export', async () => {
  const { backend, rider, admin } = await addAdmin(await createRideScenario());
  const otherAdmin = await createMember(backend, { role: 'admin' });

  const reportId = await sendReport(rider, admin.id);
  await resolveReport(otherAdmin, reportId);

  expect(await backend.listDocuments('notifications', { userId: admin.id })).toEqual([]);
  expect(await backend.listDocuments('auditEntries')).toEqual([]);
  expect((await admin.api.accounts.exportData()).json).not.toContain(reportId);
});

test('a reported admin who tries to resolve the report gets notFound', async () => {
  const { rider, admin } = await addAdmin(await createRideScenario());
  const reportId = await sendReport(rider, admin.id, { hasSeenSupportEmail: true });

  await expectRefusal(resolveReport(admin, reportId), 'notFound');
});

test('gives the support address only when the subject is the only admin', async () => {
  const { rider, driver, admin } = await addAdmin(await createRideScenario());
  const getRoute = ({ id }) => rider.api.reports.getReportRoute({ kind: 'member', targetId: id });

  expect((await getRoute(admin)).supportEmail).toBe('support@example.com');
  expect((await getRoute(driver)).supportEmail).toBeNull();
});

test('refuses a report on the only admin until the reporter has acknowledged it', async () => {
  const { rider, admin } = await addAdmin(await createRideScenario());

  await expectRefusal(sendReport(rider, admin.id), 'reportHasNoReviewer');
});

test('a report outlasts the account of its subject, without its text', async () => {
  const { backend, rider, driver, admin } = await addAdmin(await createRideScenario());
  const reportId = await sendReport(rider, driver.id);

  await driver.api.accounts.deleteAccount();
  await resolveReport(admin, reportId);

  expect(await backend.listDocuments('reports')).toMatchObject([
    { status: 'resolved', details: '' },
  ]);
});

test('deletes a resolved report after the retention period, and keeps an open one', async () => {
  const { backend, rider, driver, admin } = await addAdmin(await createRideScenario());
  await resolveReport(admin, await sendReport(rider, driver.id));
  const openReportId = await sendReport(rider, driver.id);
  backend.clock.advanceTime(REPORT_RETENTION_DAYS * DAY_MS);

  await deleteOldReports(backend);

  expect(await backend.listDocuments('reports')).toMatchObject([{ id: openReportId }]);
});
