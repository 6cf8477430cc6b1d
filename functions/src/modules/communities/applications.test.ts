import { HOUR_MS, MINUTE_MS } from '@liftgate/domain/time';
import { describe, expect, test } from 'vitest';

import {
  createApprovedApplicant,
  createCommunityScenario,
  createFounder,
  createRejectedApplicant,
  expectRefusal,
  submitApplication,
  uploadDocument,
} from '../../../../tests/support/applications';
import { createUser } from '../../../../tests/support/members';

const UNKNOWN_CODE = 'ABCD2345';
const createVisitorScenario = () => createCommunityScenario((backend) => createUser(backend));
const lookUpCode = (user, inviteCode) => user.api.communities.getCommunityPreview({ inviteCode });

async function useUpLookups(user) {
  for (let count = 0; count < 10; count += 1) {
    await expectRefusal(lookUpCode(user, UNKNOWN_CODE), 'inviteCodeUnknown');
  }
}

describe('looking up an invite code', () => {
  test('returns only the name, the rules and the country, however the code is typed', async () => {
    const { founder, subject } = await createVisitorScenario();
    const typedCode = founder.inviteCode.toLowerCase().replace(/^.{4}/, ' $&-');

    expect(await lookUpCode(subject, typedCode)).toEqual({
      name: 'Linden Park',
      rulesText: 'Be on time.',
      countryCode: 'DE',
    });
  });

  test('refuses even the right code after 10 failures in an hour', async () => {
    const { founder, subject } = await createVisitorScenario();
    await useUpLookups(subject);

    await expectRefusal(lookUpCode(subject, founder.inviteCode), 'rateLimited');
  });

  test('applies the same limit to applications', async () => {
    const { founder, subject } = await createVisitorScenario();
    await useUpLookups(subject);

    await expectRefusal(submitApplication(subject, founder.inviteCode), 'rateLimited');
  });

  test('works again an hour later', async () => {
    const { backend, founder, subject } = await createVisitorScenario();
    await useUpLookups(subject);

    backend.clock.advanceTime(HOUR_MS);

    expect(await lookUpCode(subject, founder.inviteCode)).toMatchObject({ name: 'Linden Park' });
  });

  test('needs a code from a user who has not applied', async () => {
    const { subject } = await createVisitorScenario();

    await expectRefusal(lookUpCode(subject, null), 'inviteCodeUnknown');
  });
});

describe('applying', () => {
  test('creates a pending membership that neighbours cannot see', async () => {
    const { backend, subject, getMembership } = await createCommunityScenario();

    expect(await getMembership()).toMatchObject({
      status: 'pending',
      role: 'member',
      phone: '+491713920047',
      idDocument: { fileName: 'passport.pdf', contentType: 'application/pdf', sizeBytes: 1024 },
    });
    expect(await backend.getDocument(`users/${subject.id}`)).toMatchObject({ communityId: null });
  });

  test('notifies the admins once, even after a retry', async () => {
    const { backend, founder, subject } = await createCommunityScenario();

    await submitApplication(subject, founder.inviteCode, { documentId: subject.documentId });

    expect(await backend.listDocuments('notifications')).toMatchObject([
      { userId: founder.id, type: 'applicationReceived' },
    ]);
  });

  test.each([
    [{ phone: '555' }, { reason: 'phoneInvalid' }],
    [{ hasAcceptedRules: false }, { code: 'BAD_REQUEST' }],
    [{ name: '  ' }, { code: 'BAD_REQUEST' }],
    [{ role: 'admin' }, { code: 'BAD_REQUEST' }],
  ])('refuses %j', async (overrides, expectedError) => {
    const { founder, subject } = await createVisitorScenario();

    await expect(submitApplication(subject, founder.inviteCode, overrides)).rejects.toMatchObject(
      expectedError,
    );
  });

  test('refuses a document that someone else uploaded', async () => {
    const { backend, founder, subject } = await createVisitorScenario();
    const { id: documentId } = await uploadDocument(await createUser(backend));

    await expectRefusal(
      submitApplication(subject, founder.inviteCode, { documentId }),
      'documentUnavailable',
    );
  });

  test('refuses a second community while an application is pending', async () => {
    const { backend, subject } = await createCommunityScenario();
    const { inviteCode } = await createFounder(backend);

    await expectRefusal(submitApplication(subject, inviteCode), 'alreadyInCommunity');
  });
});

describe('resubmitting', () => {
  test('needs no code, so a rotation does not prevent it', async () => {
    const { founder, subject, getMembership } =
      await createCommunityScenario(createRejectedApplicant);
    await founder.api.admin.rotateInviteCode({ currentCode: founder.inviteCode });

    await submitApplication(subject, null, { unit: '22A' });

    expect(await getMembership()).toMatchObject({
      status: 'pending',
      unit: '22A',
      isResubmission: true,
      rejectReason: null,
    });
  });

  test('deletes the replaced document at once', async () => {
    const { backend, subject } = await createCommunityScenario(createRejectedApplicant);

    const { documentId } = await submitApplication(subject, null);

    expect(await backend.listDocuments('identityDocuments')).toMatchObject([{ id: documentId }]);
    expect(await backend.listDocuments('identityDocumentChunks')).toHaveLength(1);
  });

  test('keeps a reused document until the next decision', async () => {
    const { backend, subject } = await createCommunityScenario(createRejectedApplicant);

    await submitApplication(subject, null, { documentId: subject.documentId });

    expect(await backend.listDocuments('identityDocuments')).toMatchObject([{ deleteAt: null }]);
  });

  test('refuses a decision on the earlier version', async () => {
    const { backend, founder, subject } = await createCommunityScenario(createRejectedApplicant);
    backend.clock.advanceTime(MINUTE_MS);
    await submitApplication(subject, null);

    await expectRefusal(
      founder.api.admin.approveApplication(subject.application),
      'applicationChanged',
    );
  });
});

describe('withdrawing', () => {
  test('blanks the application and deletes its document', async () => {
    const { backend, subject, getMembership } = await createCommunityScenario();

    await subject.api.communities.withdrawApplication();

    expect(await getMembership()).toMatchObject({ status: 'left', name: '', phone: '' });
    expect(await backend.listDocuments('identityDocumentChunks')).toEqual([]);
  });

  test('is refused once the application is approved', async () => {
    const { subject } = await createCommunityScenario(createApprovedApplicant);

    await expectRefusal(subject.api.communities.withdrawApplication(), 'applicationChanged');
  });
});
