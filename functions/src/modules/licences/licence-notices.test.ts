import { expect, test } from 'vitest';

import { requireLicenceChecks, submitLicence } from '../../../../tests/support/licences';
import { createMember } from '../../../../tests/support/members';
import { createRideScenario } from '../../../../tests/support/rides';
import { createArrangedSeries } from '../../../../tests/support/series';
import { NOTICE_PAGE_SIZE, runLicenceNoticeTasks } from './licence-notice-tasks';

async function createScenarioWithChecks() {
  const scenario = await createRideScenario();
  const { backend } = scenario;
  const admin = await createMember(backend, { role: 'admin' });
  await admin.api.admin.updateSafetySettings({ isLicenceCheckRequired: true });

  async function listNotices() {
    await runLicenceNoticeTasks(backend);
    return backend.listDocuments('notifications', { type: 'licenceRequired' });
  }
  return { ...scenario, admin, listNotices };
}

test('switching checks on notifies only the members with a vehicle, once', async () => {
  const { backend, driver, listNotices } = await createScenarioWithChecks();

  await runLicenceNoticeTasks(backend);

  expect(await listNotices()).toMatchObject([{ userId: driver.id }]);
});

test('notifies the drivers beyond the first page', async () => {
  const { backend, driver, listNotices } = await createScenarioWithChecks();
  const batch = backend.database.doc(`vehicles/${driver.id}`).firestore.batch();
  const membership = await backend.getDocument(`memberships/${driver.id}`);
  const vehicle = await backend.getDocument(`vehicles/${driver.id}`);
  for (let index = 0; index < NOTICE_PAGE_SIZE; index++) {
    const userId = `driver-${index}`;
    batch.set(backend.database.doc(`memberships/${userId}`), { ...membership, userId });
    batch.set(backend.database.doc(`vehicles/${userId}`), vehicle);
  }
  await batch.commit();

  expect(await listNotices()).toHaveLength(NOTICE_PAGE_SIZE + 1);
});

test('skips a driver whose licence is approved', async () => {
  const { backend, admin, driver, listNotices } = await createScenarioWithChecks();

  await admin.api.admin.approveLicence(await submitLicence(backend, driver));

  expect(await listNotices()).toEqual([]);
});

test('notifies nobody when checks are switched off before the job runs', async () => {
  const { admin, listNotices } = await createScenarioWithChecks();

  await admin.api.admin.updateSafetySettings({ isLicenceCheckRequired: false });

  expect(await listNotices()).toEqual([]);
});

test('a regular driver is notified that the licence left a date unmatched', async () => {
  const { backend, driver, advanceDays } = await createArrangedSeries();
  await requireLicenceChecks(backend);

  await advanceDays(1);

  expect(
    await backend.listDocuments('notifications', { type: 'regularRideNeedsLicence' }),
  ).toMatchObject([{ userId: driver.id }]);
});
