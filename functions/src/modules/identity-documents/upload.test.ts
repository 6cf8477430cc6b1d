import { randomUUID } from 'node:crypto';

import { CHUNK_SIZE_BYTES, MAX_DOCUMENT_SIZE_BYTES } from '@liftgate/domain/identity-document';
import { DAY_MS } from '@liftgate/domain/time';
import { describe, expect, test } from 'vitest';

import {
  createApprovedApplicant,
  createCommunityScenario,
  createPdfBytes,
  createRejectedApplicant,
  expectRefusal,
  submitApplication,
  uploadDocument,
} from '../../../../tests/support/applications';
import { createUser } from '../../../../tests/support/members';
import { createTestBackend } from '../../../../tests/support/test-backend';
import { runJobs } from '../../jobs/run-jobs';

const JPEG_BYTES = Buffer.from('ffd8ffe000104a46494600010100000100010000', 'hex');
const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  'base64',
);

/** Starts an upload of two chunks, and sends the first. */
async function startPartialUpload({ api }) {
  const documentId = randomUUID();
  const sizeBytes = CHUNK_SIZE_BYTES + 3;
  const base64 = createPdfBytes(CHUNK_SIZE_BYTES).toString('base64');
  await api.identityDocuments.startUpload({ documentId, fileName: 'id.pdf', sizeBytes });
  await api.identityDocuments.uploadChunk({ documentId, chunkIndex: 0, base64 });
  return documentId;
}

describe('uploading', () => {
  test.each([
    ['image/jpeg', JPEG_BYTES],
    ['image/png', PNG_BYTES],
  ])('detects %s by content, whatever the file is named', async (contentType, bytes) => {
    const user = await createUser(createTestBackend());

    expect(await uploadDocument(user, bytes, 'scan.pdf')).toMatchObject({ contentType });
  });

  test.each([
    ['documentEmpty', Buffer.alloc(0)],
    ['documentTooLarge', Buffer.alloc(MAX_DOCUMENT_SIZE_BYTES + 1)],
    ['documentTypeUnsupported', Buffer.from('<html>A web page</html>')],
    ['documentTypeUnsupported', Buffer.from('GIF89a picture')],
    ['documentTypeUnsupported', PNG_BYTES.subarray(0, 10)],
  ])('refuses a file with %s', async (reason, bytes) => {
    const user = await createUser(createTestBackend());

    await expectRefusal(uploadDocument(user, bytes), reason);
  });

  test('cannot complete with a chunk missing', async () => {
    const user = await createUser(createTestBackend());
    const documentId = await startPartialUpload(user);

    await expectRefusal(
      user.api.identityDocuments.completeUpload({ documentId }),
      'documentIncomplete',
    );
  });

  test('an incomplete document cannot be submitted', async () => {
    const { backend, founder } = await createCommunityScenario();
    const user = await createUser(backend);
    const documentId = await startPartialUpload(user);

    await expectRefusal(
      submitApplication(user, founder.inviteCode, { documentId }),
      'documentIncomplete',
    );
  });

  test.each([
    ['longer than the declared size', { chunkIndex: 1, base64: 'QUJDREVG' }],
    ['past the declared size', { chunkIndex: 2, base64: 'QUJD' }],
  ])('refuses a chunk that is %s', async (_description, chunk) => {
    const user = await createUser(createTestBackend());
    const documentId = await startPartialUpload(user);

    await expectRefusal(
      user.api.identityDocuments.uploadChunk({ documentId, ...chunk }),
      'invalidInput',
    );
  });

  test('refuses a chunk for another user’s upload', async () => {
    const backend = createTestBackend();
    const documentId = await startPartialUpload(await createUser(backend));
    const { api } = await createUser(backend);

    await expectRefusal(
      api.identityDocuments.uploadChunk({ documentId, chunkIndex: 1, base64: 'QUJD' }),
      'documentUnavailable',
    );
  });

  test('a completed document cannot change', async () => {
    const { backend, subject } = await createCommunityScenario();
    const chunks = await backend.listDocuments('identityDocumentChunks');

    await subject.api.identityDocuments.uploadChunk({
      documentId: subject.documentId,
      chunkIndex: 0,
      base64: createPdfBytes().toString('base64'),
    });

    expect(await backend.listDocuments('identityDocumentChunks')).toEqual(chunks);
  });
});

describe('deleting', () => {
  test('a new upload replaces one that was never submitted', async () => {
    const backend = createTestBackend();
    const user = await createUser(backend);
    await startPartialUpload(user);

    const { id } = await uploadDocument(user);

    expect(await backend.listDocuments('identityDocuments')).toMatchObject([{ id }]);
    expect(await backend.listDocuments('identityDocumentChunks')).toHaveLength(1);
  });

  test('an abandoned upload goes after a day', async () => {
    const backend = createTestBackend();
    await startPartialUpload(await createUser(backend));

    backend.clock.advanceTime(DAY_MS);
    await runJobs(backend);

    expect(await backend.listDocuments('identityDocuments')).toEqual([]);
    expect(await backend.listDocuments('identityDocumentChunks')).toEqual([]);
  });

  test('a document stays while its application is pending', async () => {
    const { backend } = await createCommunityScenario();

    backend.clock.advanceTime(60 * DAY_MS);
    await runJobs(backend);

    expect(await backend.listDocuments('identityDocumentChunks')).toHaveLength(1);
  });

  test.each([
    ['an approval', createApprovedApplicant],
    ['a rejection', createRejectedApplicant],
  ])('a document goes exactly 30 days after %s', async (_decision, createSubject) => {
    const { backend } = await createCommunityScenario(createSubject);

    backend.clock.advanceTime(30 * DAY_MS - 1);
    await runJobs(backend);
    expect(await backend.listDocuments('identityDocumentChunks')).toHaveLength(1);

    backend.clock.advanceTime(1);
    await runJobs(backend);
    expect(await backend.listDocuments('identityDocumentChunks')).toEqual([]);
  });
});
