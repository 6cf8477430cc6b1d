import { randomBytes, randomUUID } from 'node:crypto';

import { getChunkBase64, getChunkCount } from '@liftgate/domain/identity-document';
import { expect } from 'vitest';

import { SAMPLE_WAYPOINTS } from '../../dev/fakes/server/sample-waypoints';
import { createUser } from './members';
import { createTestBackend } from './test-backend';

export const COMMUNITY_INPUT = {
  communityName: 'Linden Park',
  gate: SAMPLE_WAYPOINTS.gate,
  radiusKm: 2,
  currency: 'EUR',
  rulesText: 'Be on time.',
  name: 'Maya Okafor',
  unit: '14B',
  phone: '0171 3920045',
};

const APPLICATION_INPUT = {
  name: 'Samir Aziz',
  unit: '22',
  phone: '0171 3920047',
  hasAcceptedRules: true,
};

/** Returns `sizeBytes` random bytes that start with the PDF signature. */
export function createPdfBytes(sizeBytes = 1024) {
  const signature = Buffer.from('%PDF-1.7\n');
  return Buffer.concat([signature, randomBytes(sizeBytes - signature.length)]);
}

export async function uploadDocument({ api }, bytes = createPdfBytes(), fileName = 'passport.pdf') {
  const documentId = randomUUID();
  const fileBase64 = bytes.toString('base64');
  await api.identityDocuments.startUpload({ documentId, fileName, sizeBytes: bytes.length });
  for (let chunkIndex = 0; chunkIndex < getChunkCount(bytes.length); chunkIndex += 1) {
    const base64 = getChunkBase64(fileBase64, chunkIndex);
    await api.identityDocuments.uploadChunk({ documentId, chunkIndex, base64 });
  }
  return api.identityDocuments.completeUpload({ documentId });
}

/** Creates a community through the API, and returns its admin. */
export async function createFounder(backend, overrides = {}) {
  const user = await createUser(backend);
  const community = await user.api.communities.createCommunity({
    ...COMMUNITY_INPUT,
    ...overrides,
  });
  return { ...user, ...community };
}

export async function submitApplication(user, inviteCode, overrides = {}) {
  const documentId = overrides.documentId ?? (await uploadDocument(user)).id;
  const application = await user.api.communities.submitApplication({
    ...APPLICATION_INPUT,
    inviteCode,
    documentId,
    ...overrides,
  });
  return { ...user, documentId, application };
}

export async function createApplicant(backend, founder, overrides = {}) {
  return submitApplication(await createUser(backend), founder.inviteCode, overrides);
}

export async function createApprovedApplicant(backend, founder, overrides = {}) {
  const applicant = await createApplicant(backend, founder, overrides);
  await founder.api.admin.approveApplication(applicant.application);
  return applicant;
}

export async function createRejectedApplicant(backend, founder) {
  const applicant = await createApplicant(backend, founder);
  await founder.api.admin.rejectApplication({ ...applicant.application, reason: 'Unit not found' });
  return applicant;
}

/** Creates a backend with one community, and a user whom `createSubject` adds to it. */
export async function createCommunityScenario(createSubject = createApplicant) {
  const backend = createTestBackend();
  const founder = await createFounder(backend);
  const subject = await createSubject(backend, founder);
  return {
    backend,
    founder,
    subject,
    getMembership: (user = subject) => backend.getDocument(`memberships/${user.id}`),
    getCommunity: () => backend.getDocument(`communities/${founder.communityId}`),
  };
}

export function expectRefusal(call, reason) {
  return expect(call).rejects.toMatchObject({ reason });
}
