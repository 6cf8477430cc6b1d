import { DAY_MS, MINUTE_MS } from '@liftgate/domain/time';
import { expect, test } from 'vitest';

import { expectRefusal } from '../../../../tests/support/applications';
import { requireLicenceChecks, submitLicence } from '../../../../tests/support/licences';
import { createMember } from '../../../../tests/support/members';
import { createOpenRide, requestRide } from '../../../../tests/support/rides';
import { createSeriesScenario, WEEKDAYS } from '../../../../tests/support/series';
import { deleteExpiredDocuments } from '../identity-documents/delete-documents';
import { remindLicenceHolders } from './remind-licence-holders';

const TODAY = '2027-02-01';

async function createCheckedCommunity(createScenario = createOpenRide) {
  const scenario = await createScenario();
  const { backend, driver } = scenario;
  await requireLicenceChecks(backend);
  const admin = await createMember(backend, { role: 'admin' });
  return {
    ...scenario,
    admin,
    approveLicence: async (expiryDate) =>
      admin.api.admin.approveLicence(await submitLicence(backend, driver, { expiryDate })),
  };
}

test('by default a driver offers with no licence and no badge', async () => {
  const { backend, driver, rideId } = await createOpenRide();

  await driver.api.offers.offerRide({ rideId });

  expect(await backend.listDocuments('offers')).toMatchObject([{ isLicenceChecked: false }]);
});

test('collects no licence where the community does not check them', async () => {
  const { backend, driver } = await createOpenRide();

  await expectRefusal(submitLicence(backend, driver), 'licenceNotRequired');
});

test('refuses an offer while the licence awaits review', async () => {
  const { backend, driver, rideId } = await createCheckedCommunity();
  await submitLicence(backend, driver);

  await expectRefusal(driver.api.offers.offerRide({ rideId }), 'licenceUnchecked');
});

test('an offer carries the badge up to the last day of the licence', async () => {
  const { backend, driver, rideId, approveLicence } = await createCheckedCommunity();
  await approveLicence(TODAY);

  await driver.api.offers.offerRide({ rideId });

  expect(await backend.listDocuments('offers')).toMatchObject([{ isLicenceChecked: true }]);
});

test('an offer for a series carries the badge', async () => {
  const { backend, driver, listRides, approveLicence } =
    await createCheckedCommunity(createSeriesScenario);
  const [{ id: rideId }] = await listRides();
  await approveLicence();

  await driver.api.seriesOffers.offerSeries({ rideId, weekdays: WEEKDAYS });

  expect(await backend.listDocuments('seriesOffers')).toMatchObject([{ isLicenceChecked: true }]);
});

test('refuses an offer for a ride after the expiry date', async () => {
  const { backend, rider, driver, approveLicence } = await createCheckedCommunity();
  await approveLicence(TODAY);
  const rideId = await requestRide(backend, rider, { minutesUntilPickup: DAY_MS / MINUTE_MS });

  await expectRefusal(driver.api.offers.offerRide({ rideId }), 'licenceExpired');
});

test('an offer from before the checks began cannot be accepted', async () => {
  const { backend, rider, driver, rideId } = await createOpenRide();
  await driver.api.offers.offerRide({ rideId });

  await requireLicenceChecks(backend);

  const acceptance = rider.api.offers.acceptOffer({ rideId, driverId: driver.id });
  await expectRefusal(acceptance, 'offerUnavailable');
});

test('refuses a licence that has already expired', async () => {
  const { backend, driver } = await createCheckedCommunity();

  const submission = submitLicence(backend, driver, { expiryDate: '2027-01-31' });

  await expectRefusal(submission, 'licenceDateInvalid');
});

test('a rejected renewal leaves the approved licence in force', async () => {
  const { backend, admin, driver, rideId, approveLicence } = await createCheckedCommunity();
  await approveLicence();
  const renewal = await submitLicence(backend, driver, { expiryDate: '2040-01-01' });

  await admin.api.admin.rejectLicence({ ...renewal, reason: 'Blurred' });

  expect(await driver.api.offers.offerRide({ rideId })).toEqual({ isMatched: false });
});

test('refuses a decision on a submission that has been replaced', async () => {
  const { backend, admin, driver } = await createCheckedCommunity();
  const replaced = await submitLicence(backend, driver);
  backend.clock.advanceTime(MINUTE_MS);
  await submitLicence(backend, driver, { expiryDate: '2040-01-01' });

  await expectRefusal(admin.api.admin.approveLicence(replaced), 'licenceChanged');
});

test('an admin cannot approve their own licence while another admin exists', async () => {
  const { backend, admin } = await createCheckedCommunity();
  await createMember(backend, { role: 'admin' });

  const approval = admin.api.admin.approveLicence(await submitLicence(backend, admin));

  await expectRefusal(approval, 'ownLicence');
});

test('the only admin can approve their own licence', async () => {
  const { backend, admin } = await createCheckedCommunity();

  await admin.api.admin.approveLicence(await submitLicence(backend, admin));

  expect(await backend.listDocuments('driverLicences')).toMatchObject([{ status: 'approved' }]);
});

test('reminds the driver once, 30 days before the expiry date', async () => {
  const { backend, approveLicence } = await createCheckedCommunity();
  await approveLicence('2027-03-03');
  const reminderCounts = [];

  // 07:00, 08:00, 09:00 and 10:00 on the 30th day before.
  for (let hour = 7; hour <= 10; hour++) {
    await remindLicenceHolders(backend);
    const reminders = await backend.listDocuments('notifications', { type: 'licenceExpiring' });
    reminderCounts.push(reminders.length);
    backend.clock.advanceTime(60 * MINUTE_MS);
  }

  expect(reminderCounts).toEqual([0, 0, 1, 1]);
});

test('deletes the document 30 days after the decision', async () => {
  const { backend, approveLicence } = await createCheckedCommunity();
  await approveLicence();
  backend.clock.advanceTime(30 * DAY_MS);

  await deleteExpiredDocuments(backend);

  expect(await backend.listDocuments('identityDocumentChunks')).toEqual([]);
});

test('leaving the community deletes the licence and its document', async () => {
  const { backend, driver } = await createCheckedCommunity();
  await submitLicence(backend, driver);

  await driver.api.communities.leaveCommunity();
  await deleteExpiredDocuments(backend);

  expect(await backend.listDocuments('driverLicences')).toEqual([]);
  expect(await backend.listDocuments('identityDocumentChunks')).toEqual([]);
});
