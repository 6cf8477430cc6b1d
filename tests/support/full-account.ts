import { randomUUID } from 'node:crypto';

import { approximateCoordinates } from '@liftgate/domain/geography';
import { HOUR_MS } from '@liftgate/domain/time';

import { SAMPLE_WAYPOINTS } from '../../dev/fakes/server/sample-waypoints';
import { TEST_CARDS } from '../../dev/fakes/server/test-cards';
import { createFounder, submitApplication, uploadDocument } from './applications';
import { requireLicenceChecks, submitLicence } from './licences';
import { createDriver, createUser, PAYOUT_ACCOUNT } from './members';
import { sendMessage } from './messages';
import { driveRide, matchRide, requestRide } from './rides';
import { SCHOOL_RUN, WEEKDAYS } from './series';
import { enrolPasskey, PASSKEY_CONFIG } from './software-authenticator';
import { createTestBackend } from './test-backend';

const { home, school, airport, station, shoppingCentre } = SAMPLE_WAYPOINTS;
const NEIGHBOUR_TRIP = { pickup: station, destination: shoppingCentre };

/** No other user in the scenario shares any of these. Each free text names the user. */
const PERSONAL_VALUES = {
  firstName: 'Zenobia',
  previousSurname: 'Quillfeather',
  surname: 'Thistlewood',
  phone: '+491713920077',
  passengerName: 'Peregrine',
  unit: 'Lodge 77Q',
  plate: 'NB ZQ 7788',
  carModel: 'Multipla',
  accountDetails: 'GB82 WEST 1234 5698 7654 32',
  cardToken: TEST_CARDS.mastercard.token,
  photo: Buffer.from('\xff\xd8\xff\xe0 portrait', 'latin1').toString('base64'),
  documentText: 'passport-number-C01X00T47',
  savedAddressName: 'Aunt Philippa',
  licenceText: 'licence-number-B072RRE2I55',
  licenceExpiryDate: '2041-07-19',
  deviceToken: 'device-token-7788',
  homeAddress: home.address,
  homeLatitude: String(home.lat),
  approximateHomeLongitude: String(approximateCoordinates(home).lng),
  destination: school.address,
  destinationLatitude: String(school.lat),
  commuteDestination: airport.address,
};
const NAME = `${PERSONAL_VALUES.firstName} ${PERSONAL_VALUES.surname}`;
const PASSENGER = { name: PERSONAL_VALUES.passengerName, isChild: false, needsChildSeat: false };

async function joinCommunity({ admin, user }) {
  const { firstName, previousSurname, unit, phone, documentText } = PERSONAL_VALUES;
  async function apply() {
    const bytes = Buffer.from(`%PDF-1.7\n${documentText}`);
    const { id: documentId } = await uploadDocument(user, bytes, `${firstName}.pdf`);
    const details = { name: `${firstName} ${previousSurname}`, unit, phone, documentId };
    return (await submitApplication(user, admin.inviteCode, details)).application;
  }
  await admin.api.admin.rejectApplication({ ...(await apply()), reason: `Who is ${firstName}?` });
  await admin.api.admin.approveApplication(await apply());
}

async function completeProfile({ backend, user }) {
  const { phone, photo, plate, carModel, cardToken, deviceToken } = PERSONAL_VALUES;
  const { accounts, commutes, payments } = user.api;
  const vehicle = { make: 'Fiat', model: carModel, colour: 'Green', plate, seats: 6 };
  await accounts.updateDetails({ name: NAME, phone });
  await accounts.updatePhoto({ jpegBase64: photo });
  await accounts.updateHome({ home });
  await payments.saveCard({ token: cardToken });
  await commutes.saveCommute({
    id: randomUUID(),
    origin: home,
    destination: airport,
    weekdays: WEEKDAYS,
    timeOfDay: '08:00',
  });
  await backend.database.doc(`vehicles/${user.id}`).set(vehicle);
  await backend.database.doc(`savedAddresses/${user.id}_0`).set({
    id: `${user.id}_0`,
    userId: user.id,
    name: PERSONAL_VALUES.savedAddressName,
    category: 'family',
    waypoint: airport,
    createdAt: backend.clock.getTime(),
  });
  await backend.database
    .doc(`deviceTokens/${deviceToken}`)
    .set({ token: deviceToken, userId: user.id, platform: 'ios' });
  await backend.createCaller(null).auth.requestSignInCode({ email: user.email });
  await backend.auth.createUser({ uid: user.id });
  await enrolPasskey(user);
}

async function shareRide(backend, rider, driver, options) {
  const rideId = await matchRide(backend, rider, driver, options);
  const { destination, polyline } = await backend.getDocument(`rides/${rideId}`);
  await backend.database.doc(`pings/${rideId}`).set({ ...destination, driverId: driver.id });
  await driveRide(driver, rideId);
  for (const party of [rider, driver]) {
    await sendMessage(backend, rideId, party, NAME);
    await party.api.ratings.rateRide({ rideId, stars: 5, comment: NAME });
  }
  backend.clock.advanceTime(2 * HOUR_MS);
  return polyline;
}

async function offerOnSeries(backend, rider, driver, overrides) {
  const seriesId = randomUUID();
  await rider.api.series.createSeries({ ...SCHOOL_RUN, seriesId, ...overrides });
  const [{ id: rideId }] = await backend.listDocuments('rides', { seriesId });
  await driver.api.seriesOffers.offerSeries({ rideId, weekdays: overrides.weekdays });
}

async function planRides({ backend, user, neighbour }) {
  const ownRideId = await requestRide(backend, user, { note: NAME, passenger: PASSENGER });
  await neighbour.api.offers.offerRide({ rideId: ownRideId });
  await user.api.offers.offerRide({
    rideId: await requestRide(backend, neighbour, NEIGHBOUR_TRIP),
  });
  await offerOnSeries(backend, user, neighbour, {
    note: NAME,
    passenger: PASSENGER,
    weekdays: [2],
  });
  await offerOnSeries(backend, neighbour, user, { ...NEIGHBOUR_TRIP, weekdays: [3] });
  await backend.database
    .doc(`trustedDrivers/${user.id}_${neighbour.id}`)
    .set({ riderId: user.id, driverId: neighbour.id, isTrustedWithChildren: true });
}

async function postAnnouncement({ admin, user }) {
  await admin.api.admin.promoteMember({ userId: user.id });
  await user.api.admin.postAnnouncement({ announcementId: randomUUID(), title: NAME, body: NAME });
  await admin.api.admin.demoteMember({ userId: user.id });
}

async function addModerationData({ backend, admin, user, neighbour }) {
  const { licenceText, licenceExpiryDate: expiryDate } = PERSONAL_VALUES;
  for (const [reporter, subject] of [
    [user, neighbour],
    [neighbour, user],
  ]) {
    const reportId = randomUUID();
    const report = { reportId, kind: 'member', targetId: subject.id, category: 'other' };
    await reporter.api.reports.submitReport({
      ...report,
      details: NAME,
      hasSeenSupportEmail: false,
    });
    await admin.api.admin.resolveReport({ reportId, outcome: 'noAction', reply: NAME });
  }
  await user.api.blocks.blockMember({ userId: admin.id });
  await requireLicenceChecks(backend, admin.communityId);
  const bytes = Buffer.from(`%PDF-1.7\n${licenceText}`);
  const licence = await submitLicence(backend, user, { expiryDate, bytes });
  await admin.api.admin.rejectLicence({ ...licence, reason: `It does not say ${NAME}` });
}

/** Creates a member with data in every collection. A new feature adds its step here. */
export async function createFullAccount() {
  const backend = createTestBackend();
  backend.config.passkeys = PASSKEY_CONFIG;
  const admin = await createFounder(backend);
  const user = await createUser(backend);
  const neighbour = await createDriver(backend, { communityId: admin.communityId });
  await neighbour.api.payments.saveCard({ token: TEST_CARDS.visa.token });
  const scenario = { backend, admin, user, neighbour };

  await joinCommunity(scenario);
  await completeProfile(scenario);
  await postAnnouncement(scenario);
  const polyline = await shareRide(backend, user, neighbour, { note: NAME, passenger: PASSENGER });
  // A pending direct payment holds a copy of the driver's bank details.
  backend.payments.mode = 'direct';
  const { accountDetails } = PERSONAL_VALUES;
  await user.api.payments.savePayoutAccount({
    ...PAYOUT_ACCOUNT,
    holderName: NAME,
    accountDetails,
  });
  await shareRide(backend, neighbour, user, NEIGHBOUR_TRIP);
  await planRides(scenario);
  await addModerationData(scenario);

  return { ...scenario, personalValues: { ...PERSONAL_VALUES, email: user.email, polyline } };
}
