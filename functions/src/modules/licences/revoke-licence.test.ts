import { expect, test } from 'vitest';

import { expectRefusal } from '../../../../tests/support/applications';
import { requireLicenceChecks, submitLicence } from '../../../../tests/support/licences';
import { createMember } from '../../../../tests/support/members';
import { CHILD } from '../../../../tests/support/passengers';
import {
  createArrivingRide,
  createMatchedRide,
  createOpenRide,
  createRideInProgress,
} from '../../../../tests/support/rides';
import { createArrangedSeries } from '../../../../tests/support/series';
import { runJobs } from '../../jobs/run-jobs';

async function createApprovedLicence(createScenario = createOpenRide, licenceHolder = 'driver') {
  const scenario = await createScenario();
  const { backend } = scenario;
  await requireLicenceChecks(backend);
  const admin = await createMember(backend, { role: 'admin' });
  const reference = await submitLicence(backend, scenario[licenceHolder]);
  await admin.api.admin.approveLicence(reference);
  return { ...scenario, admin, revocation: { ...reference, reason: 'Banned' } };
}

/** Stores what a revocation has written when the server crashes after its first commit. */
async function interruptRevocation({ database }, driver) {
  await database
    .doc(`driverLicences/${driver.id}`)
    .update({ status: 'revoked', approvedExpiryDate: null });
  await database.doc(`licenceRevocations/${driver.id}`).set({ userId: driver.id });
}

test('stops the driver from offering', async () => {
  const { admin, driver, rideId, revocation } = await createApprovedLicence();

  await admin.api.admin.revokeLicence(revocation);

  await expectRefusal(driver.api.offers.offerRide({ rideId }), 'licenceUnchecked');
});

test('writes one audit entry and one notification, also when retried', async () => {
  const { backend, admin, driver, revocation } = await createApprovedLicence();

  await admin.api.admin.revokeLicence(revocation);
  await admin.api.admin.revokeLicence(revocation);

  expect(await backend.listDocuments('auditEntries', { action: 'licenceRevoked' })).toMatchObject([
    { actorId: admin.id, subjectId: driver.id, note: 'Banned' },
  ]);
  expect(await backend.listDocuments('notifications', { type: 'licenceRevoked' })).toMatchObject([
    { userId: driver.id },
  ]);
});

test('is refused for a licence that was never approved', async () => {
  const { backend, admin, rider } = await createApprovedLicence();
  const reference = await submitLicence(backend, rider);

  await expectRefusal(
    admin.api.admin.revokeLicence({ ...reference, reason: 'Banned' }),
    'licenceChanged',
  );
});

test('is refused for a member who is not an admin', async () => {
  const { rider, revocation } = await createApprovedLicence();

  await expectRefusal(rider.api.admin.revokeLicence(revocation), 'notAdmin');
});

test.each([
  ['matched', createMatchedRide],
  ['driverArriving', createArrivingRide],
])("posts a child's %s ride again", async (_status, createRide) => {
  const { backend, admin, rideId, revocation } = await createApprovedLicence(() =>
    createRide({ passenger: CHILD }),
  );

  await admin.api.admin.revokeLicence(revocation);

  expect(await backend.listDocuments('rides')).toMatchObject([
    { id: rideId, status: 'cancelled', cancelledBy: null, cancellationFeeMinor: 0 },
    { replacesRideId: rideId, status: 'open', passenger: CHILD },
  ]);
});

test.each([
  ['rider', 'rideReplaced'],
  ['driver', 'rideCancelled'],
])('notifies the %s of a released ride with %s', async (party, type) => {
  const scenario = await createApprovedLicence(createMatchedRide);

  await scenario.admin.api.admin.revokeLicence(scenario.revocation);

  expect(await scenario.backend.listDocuments('notifications', { type })).toMatchObject([
    { userId: scenario[party].id },
  ]);
});

test('leaves a trip in progress', async () => {
  const { admin, getRide, revocation } = await createApprovedLicence(createRideInProgress);

  await admin.api.admin.revokeLicence(revocation);

  expect(await getRide()).toMatchObject({ status: 'inProgress' });
});

test("leaves a ride on which the licence's holder is the rider", async () => {
  const { admin, getRide, revocation } = await createApprovedLicence(createMatchedRide, 'rider');

  await admin.api.admin.revokeLicence(revocation);

  expect(await getRide()).toMatchObject({ status: 'matched' });
});

test("withdraws the driver's pending offers", async () => {
  const { backend, admin, driver, rideId, revocation } = await createApprovedLicence();
  await driver.api.offers.offerRide({ rideId });

  await admin.api.admin.revokeLicence(revocation);

  expect(await backend.listDocuments('offers')).toMatchObject([{ status: 'withdrawn' }]);
});

test('ends a regular arrangement and reopens its rides', async () => {
  const { backend, admin, listDays, revocation } =
    await createApprovedLicence(createArrangedSeries);

  await admin.api.admin.revokeLicence(revocation);

  expect(await backend.listDocuments('seriesOffers')).toMatchObject([{ status: 'ended' }]);
  expect(await listDays('open')).toEqual([1, 2, 3, 4, 5]);
});

test('a job releases the rides that a crash left matched', async () => {
  const { backend, driver, getRide } = await createApprovedLicence(createMatchedRide);
  await interruptRevocation(backend, driver);

  await runJobs(backend);

  expect(await getRide()).toMatchObject({ status: 'cancelled' });
});

test('the driver cannot start a trip that a crash left unreleased', async () => {
  const { backend, driver, rideId } = await createApprovedLicence(createArrivingRide);
  await interruptRevocation(backend, driver);

  await expectRefusal(driver.api.trips.startTrip({ rideId }), 'rideStatusChanged');
});

test('the job leaves an offer that follows a new approval', async () => {
  const { backend, admin, driver, rideId } = await createApprovedLicence();
  await interruptRevocation(backend, driver);
  await admin.api.admin.approveLicence(await submitLicence(backend, driver));
  await driver.api.offers.offerRide({ rideId });

  await runJobs(backend);

  expect(await backend.listDocuments('offers')).toMatchObject([{ status: 'pending' }]);
});
