import { randomUUID } from 'node:crypto';

import type { ApplicationReference } from '@liftgate/domain/community-inputs';

import { SAMPLE_WAYPOINTS } from '../../fakes/server/sample-waypoints';
import { TEST_CARDS } from '../../fakes/server/test-cards';
import { getDevServices } from '../../functions/dev-services';
import { PROFILES } from '../profiles';
import { type Api, createPerson, type Person, type Profile } from './people';
import { createSamplePdf } from './sample-pdf';

const RULES_TEXT = [
  'Be at the pickup on time, and say so in the chat if you are running late.',
  'Children need the right car seat. Bring your own.',
  'No smoking in the car. Ask before bringing a pet.',
].join('\n');

export interface SampleCommunity {
  id: string;
  inviteCode: string;
  admin: { api: Api };
}

/** Creates Linden Park, with `founder` as its admin. */
export async function createCommunity(founder: Profile = PROFILES.helga) {
  const admin = await createPerson(founder);
  const { communityId, inviteCode } = await admin.api.communities.createCommunity({
    name: admin.name,
    unit: admin.unit,
    phone: admin.phone,
    communityName: 'Linden Park',
    gate: SAMPLE_WAYPOINTS.gate,
    radiusKm: 2,
    currency: 'EUR',
    rulesText: RULES_TEXT,
  });
  return { id: communityId, inviteCode, admin };
}

/** Returns the id of the uploaded document. */
export async function uploadSamplePdf(api: Api, fileName: string, lines: string[]) {
  const documentId = randomUUID();
  const pdf = createSamplePdf(lines);
  await api.identityDocuments.startUpload({
    documentId,
    fileName,
    sizeBytes: pdf.length,
  });
  await api.identityDocuments.uploadChunk({
    documentId,
    chunkIndex: 0,
    base64: pdf.toString('base64'),
  });
  await api.identityDocuments.completeUpload({ documentId });
  return documentId;
}

/** Uploads a sample ID document and applies with it. A `null` code resubmits after a rejection. */
export async function submitApplication(
  { api, name, unit, phone }: Person,
  inviteCode: string | null,
): Promise<ApplicationReference> {
  const lines = ['SPECIMEN IDENTITY CARD', name, `Unit ${unit}`];
  const documentId = await uploadSamplePdf(api, 'id-card.pdf', lines);
  return api.communities.submitApplication({
    name,
    unit,
    phone,
    inviteCode,
    documentId,
    hasAcceptedRules: true,
  });
}

export async function addApplicant(community: SampleCommunity, profile: Profile = PROFILES.samir) {
  const person = await createPerson(profile);
  return { ...person, application: await submitApplication(person, community.inviteCode) };
}

/** Adds an approved member who has no card, vehicle or payout account. */
export async function addMember(
  community: SampleCommunity,
  profile: Profile = PROFILES.lena,
): Promise<Person> {
  const { application, ...person } = await addApplicant(community, profile);
  await community.admin.api.admin.approveApplication(application);
  return person;
}

export async function prepareToRide({ api }: Person): Promise<void> {
  if (getDevServices().payments.mode === 'direct') return;
  await api.payments.saveCard({ token: TEST_CARDS.visa.token });
}

export async function prepareToDrive({ id, name, api, vehicle }: Person): Promise<void> {
  // The app writes this document itself; there is no procedure for it.
  const reference = getDevServices().database.collection('vehicles').doc(id);
  await reference.set(vehicle ?? PROFILES.jonas.vehicle);
  await api.payments.savePayoutAccount({
    method: 'bank',
    holderName: name,
    accountDetails: 'DE89 3704 0044 0532 0130 00',
  });
  // A sample driver can then drive in either payment mode, which the dev stack can switch.
  await getDevServices()
    .database.collection('paymentAccounts')
    .doc(id)
    .update({ isPayoutAccountPrivate: false });
}

/** Adds a member who can request rides. */
export async function addRider(community: SampleCommunity, profile: Profile = PROFILES.maya) {
  const rider = await addMember(community, profile);
  await prepareToRide(rider);
  return rider;
}

/** Adds a member who can offer to drive. */
export async function addDriver(community: SampleCommunity, profile: Profile = PROFILES.jonas) {
  const driver = await addMember(community, profile);
  await prepareToDrive(driver);
  return driver;
}
