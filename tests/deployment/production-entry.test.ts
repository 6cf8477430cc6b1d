import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { doc, getDoc, setDoc } from 'firebase/firestore/lite';
import { expect, test } from 'vitest';

import { SAMPLE_WAYPOINTS } from '../../dev/fakes/server/sample-waypoints';
import { getRunFilePath } from '../../dev/functions/stack-settings';
import { createSamplePdf } from '../../dev/seed/builders/sample-pdf';
import { PROFILES } from '../../dev/seed/profiles';
import { signInByEmail } from './production-client';

const RESIDENT = { name: 'Maya Okafor', unit: '14B', phone: '0171 3920045' };
const TRIP = { pickup: SAMPLE_WAYPOINTS.home, destination: SAMPLE_WAYPOINTS.airport, seats: 1 };

async function createFounder() {
  const founder = await signInByEmail();
  const { inviteCode } = await founder.api.communities.createCommunity.mutate({
    ...RESIDENT,
    communityName: 'Linden Park',
    gate: SAMPLE_WAYPOINTS.gate,
    radiusKm: 2,
    currency: 'EUR',
    rulesText: '',
  });
  return { ...founder, inviteCode };
}

async function createDriver(founder) {
  const driver = await signInByEmail();
  const { identityDocuments, communities, payments } = driver.api;
  const documentId = randomUUID();
  const pdf = createSamplePdf(['SPECIMEN']);
  await identityDocuments.startUpload.mutate({
    documentId,
    fileName: 'id.pdf',
    sizeBytes: pdf.length,
  });
  await identityDocuments.uploadChunk.mutate({
    documentId,
    chunkIndex: 0,
    base64: pdf.toString('base64'),
  });
  await identityDocuments.completeUpload.mutate({ documentId });
  const application = await communities.submitApplication.mutate({
    ...RESIDENT,
    inviteCode: founder.inviteCode,
    documentId,
    hasAcceptedRules: true,
  });
  await founder.api.admin.approveApplication.mutate(application);
  await setDoc(doc(driver.firestore, 'vehicles', driver.id), PROFILES.jonas.vehicle);
  await payments.savePayoutAccount.mutate({ method: 'cash' });
  return driver;
}

test('takes two new users from sign-in to a ride paid directly', async () => {
  const rider = await createFounder();
  const driver = await createDriver(rider);
  const rideId = randomUUID();
  const getTransaction = async () =>
    (await getDoc(doc(rider.firestore, 'transactions', rideId))).data();

  const quote = await rider.api.rides.getQuote.query(TRIP);
  await rider.api.rides.requestRide.mutate({
    ...TRIP,
    rideId,
    scheduledAt: null,
    expectedContributionMinor: quote.contributionMinor,
  });
  await driver.api.offers.offerRide.mutate({ rideId });
  await rider.api.offers.acceptOffer.mutate({ rideId, driverId: driver.id });
  await driver.api.trips.startDriving.mutate({ rideId });
  await driver.api.trips.startTrip.mutate({ rideId });
  await driver.api.trips.completeTrip.mutate({ rideId });
  const unconfirmedTransaction = await getTransaction();
  await driver.api.payments.confirmPayment.mutate({ rideId });

  expect(quote.distanceKm).toBeCloseTo(10.7, 0);
  expect(unconfirmedTransaction).toMatchObject({ status: 'pending' });
  expect(await getTransaction()).toMatchObject({
    status: 'succeeded',
    amountMinor: quote.contributionMinor,
  });
}, 120_000);

test('logs a refusal as JSON, with no code, token, email or address', async () => {
  const { api, auth, code, email } = await createFounder();
  const readLog = () => readFileSync(getRunFilePath('emulators.log'), 'utf8');

  await expect(api.auth.verifySignInCode.mutate({ email, code })).rejects.toThrow();
  await expect(api.rides.getQuote.query({ ...TRIP, seats: 0 })).rejects.toThrow();

  await expect.poll(readLog).toContain('"path":"rides.getQuote"');
  const entries = readLog().match(/\{.*\}/g);
  expect(entries.map((entry) => JSON.parse(entry))).toContainEqual({
    severity: 'INFO',
    message: 'Procedure refused',
    path: 'rides.getQuote',
    reason: 'invalidInput',
  });
  for (const secret of [code, email, await auth.currentUser.getIdToken(), TRIP.pickup.address]) {
    expect(entries.join('\n')).not.toContain(secret);
  }
});
