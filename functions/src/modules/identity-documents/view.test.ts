import { once } from 'node:events';

import { MAX_DOCUMENT_SIZE_BYTES } from '@liftgate/domain/identity-document';
import { DAY_MS, MINUTE_MS } from '@liftgate/domain/time';
import { expect, onTestFinished, test } from 'vitest';

import {
  createApplicant,
  createApprovedApplicant,
  createCommunityScenario,
  createFounder,
  createPdfBytes,
  expectRefusal,
  submitApplication,
  uploadDocument,
} from '../../../../tests/support/applications';
import { createUser } from '../../../../tests/support/members';
import { createTestBackend } from '../../../../tests/support/test-backend';
import { createHttpApp } from '../../api/create-http-app';

async function fetchPath(backend, path, headers = {}) {
  const server = createHttpApp(backend).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return fetch(`http://127.0.0.1:${server.address().port}${path}`, { headers });
}

async function createViewPath(viewer, { documentId }) {
  return (await viewer.api.identityDocuments.createViewPath({ documentId })).path;
}

test('a 10 MiB PDF reaches the admin byte for byte', async () => {
  const { backend, founder, subject } = await createCommunityScenario((backend) =>
    createUser(backend),
  );
  const bytes = createPdfBytes(MAX_DOCUMENT_SIZE_BYTES);
  const { id: documentId } = await uploadDocument(subject, bytes);
  await submitApplication(subject, founder.inviteCode, { documentId });

  const response = await fetchPath(backend, await createViewPath(founder, { documentId }));

  expect(Buffer.from(await response.arrayBuffer()).equals(bytes)).toBe(true);
});

test('the uploader gets their document, with headers that forbid caching and sniffing', async () => {
  const { backend, subject } = await createCommunityScenario();

  const response = await fetchPath(backend, await createViewPath(subject, subject));

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'application/pdf',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

test.each([
  ['another applicant', createApplicant],
  ['a member', createApprovedApplicant],
  ['an admin of another community', (backend) => createFounder(backend)],
  ['a user with no membership', (backend) => createUser(backend)],
])('%s gets no URL', async (_kind, createViewer) => {
  const { backend, founder, subject } = await createCommunityScenario();
  const viewer = await createViewer(backend, founder);

  await expectRefusal(createViewPath(viewer, subject), 'documentUnavailable');
});

test('an admin gets no URL for an upload that was not submitted', async () => {
  const { founder, subject } = await createCommunityScenario();
  const { id: documentId } = await uploadDocument(subject);

  await expectRefusal(createViewPath(founder, { documentId }), 'documentUnavailable');
});

test('no URL is issued 30 days after the decision, even before the job runs', async () => {
  const { backend, founder, subject } = await createCommunityScenario(createApprovedApplicant);

  backend.clock.advanceTime(30 * DAY_MS);

  await expectRefusal(createViewPath(founder, subject), 'documentUnavailable');
});

test.each([
  [5 * MINUTE_MS - 1000, 200],
  [5 * MINUTE_MS, 403],
])('after %i ms a URL gets status %i', async (ageMs, expectedStatus) => {
  const { backend, founder, subject } = await createCommunityScenario();
  const path = await createViewPath(founder, subject);

  backend.clock.advanceTime(ageMs);

  expect((await fetchPath(backend, path)).status).toBe(expectedStatus);
});

test.each([
  ['a changed signature', (path) => path.slice(0, -1) + (path.endsWith('A') ? 'B' : 'A')],
  ['no signature', (path) => path.replace(/[^.]+$/, '')],
  ['a changed payload', (path) => path.replace('.eyJ', '.eyK')],
  ['no token', (path) => path.replace(/[^/]+$/, 'document')],
])('a URL with %s is refused', async (_alteration, alterPath) => {
  const { backend, founder, subject } = await createCommunityScenario();

  const response = await fetchPath(backend, alterPath(await createViewPath(founder, subject)));

  expect(response.status).toBe(403);
});

test('a URL stops working when its admin is demoted', async () => {
  const { backend, founder, subject } = await createCommunityScenario();
  const admin = await createApprovedApplicant(backend, founder);
  await founder.api.admin.promoteMember({ userId: admin.id });
  const path = await createViewPath(admin, subject);

  await founder.api.admin.demoteMember({ userId: admin.id });

  expect((await fetchPath(backend, path)).status).toBe(403);
});

test('a URL stops working when the application is withdrawn', async () => {
  const { backend, founder, subject } = await createCommunityScenario();
  const path = await createViewPath(founder, subject);

  await subject.api.communities.withdrawApplication();

  expect((await fetchPath(backend, path)).status).toBe(403);
});

test('a refusal is in the language of the browser', async () => {
  const response = await fetchPath(createTestBackend(), '/identity-documents/expired', {
    'accept-language': 'es-MX,en;q=0.5',
  });

  expect(await response.text()).toMatch(/^Este enlace venció/);
});
