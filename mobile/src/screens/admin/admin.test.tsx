import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFirestoreError } from '../../../tests/memory-store';
import { renderScreen } from '../../../tests/render-screen';
import { createApplication, ID_DOCUMENT } from '../../../tests/sample-applications';
import {
  COMMUNITY_ID,
  createMembership,
  DRIVER_ID,
  NOW_MS,
  RIDER_ID,
} from '../../../tests/sample-documents';
import { createRefusal } from '../../../tests/test-api';
import { fillField, pressButton } from '../../../tests/user-actions';
import { AdminScreen } from './admin-screen';
import { CommunitySettingsScreen } from './community-settings-screen';
import { ManageMemberScreen } from './manage-member-screen';

const ADMIN = createMembership({ role: 'admin' });
const JONAS = createMembership({ userId: DRIVER_ID, name: 'Jonas Keller', unit: '3' });
const SAMIR = createApplication();
const EVA = createApplication({ userId: 'eva', name: 'Eva Hoffmann', submittedAt: NOW_MS });
const SAMIR_REFERENCE = { userId: SAMIR.userId, submittedAt: SAMIR.submittedAt };

/** Renders `Screen` for an admin. `handler` answers the API call named by `procedure`. */
async function renderForAdmin(Screen, { members = [], documents, procedure, ...options } = {}) {
  const handler = jest.fn();
  const view = await renderScreen(Screen, {
    documents: { memberships: [ADMIN, ...members], ...documents },
    api: { [procedure]: handler },
    ...options,
  });
  return { ...view, handler };
}

test('Admin closes to an admin who is demoted', async () => {
  const { putDocuments } = await renderForAdmin(AdminScreen, { members: [SAMIR] });

  await putDocuments({ memberships: [{ ...ADMIN, role: 'member' }] });

  expect(screen.getByText('For admins only')).toBeOnTheScreen();
  expect(screen.queryByText('Samir Aziz')).toBeNull();
});

describe('Applicants', () => {
  const renderApplicants = (procedure, members = [SAMIR, EVA]) =>
    renderForAdmin(AdminScreen, { members, procedure });

  test('approves the oldest application after a confirmation', async () => {
    const { handler } = await renderApplicants('admin.approveApplication');

    await pressButton('Approve');
    await pressButton('Yes, approve');

    expect(handler).toHaveBeenCalledWith(SAMIR_REFERENCE);
  });

  test('moves on to the next applicant after a decision', async () => {
    const { putDocuments, handler } = await renderApplicants('admin.approveApplication');
    await putDocuments({ memberships: [{ ...SAMIR, status: 'approved' }] });

    await pressButton('Approve');
    await pressButton('Yes, approve');

    expect(handler).toHaveBeenCalledWith({ userId: EVA.userId, submittedAt: EVA.submittedAt });
  });

  test('rejects with a suggested reason', async () => {
    const { handler } = await renderApplicants('admin.rejectApplication');

    await pressButton('Reject');
    await pressButton('Unit not found');
    await pressButton('Reject application');

    expect(handler).toHaveBeenCalledWith({ ...SAMIR_REFERENCE, reason: 'Unit not found' });
  });

  test('keeps the reason when the rejection fails', async () => {
    const { handler } = await renderApplicants('admin.rejectApplication');
    handler.mockRejectedValue(createRefusal('applicationChanged'));

    await pressButton('Reject');
    await fillField('Reason', 'Expired ID');
    await pressButton('Reject application');

    expect(await screen.findByRole('alert')).toHaveTextContent(/just been decided/);
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Expired ID');
  });

  test('names the members who already live in the unit', async () => {
    await renderApplicants(undefined, [createApplication({ unit: '14 b' })]);

    expect(await screen.findByText('Already in unit 14 b: Maya Okafor')).toBeOnTheScreen();
  });

  test('opens a PDF at its signed URL', async () => {
    const { handler, services } = await renderApplicants('identityDocuments.createViewPath');
    handler.mockReturnValue({ path: '/identity-documents/token' });

    await pressButton('View passport.pdf');

    expect(services.documentViewer.openPdf).toHaveBeenCalledWith(
      'https://api.example.com/identity-documents/token',
    );
  });

  test('opens a photo inside the app', async () => {
    const idDocument = { ...ID_DOCUMENT, fileName: 'photo.jpg', contentType: 'image/jpeg' };
    const { navigate } = await renderApplicants(undefined, [createApplication({ idDocument })]);

    await pressButton('View photo.jpg');

    expect(navigate).toHaveBeenCalledWith('DocumentImage', {
      documentId: ID_DOCUMENT.id,
      title: 'Samir Aziz',
    });
  });
});

describe('Members', () => {
  const renderMember = (procedure, member = JONAS) =>
    renderForAdmin(ManageMemberScreen, {
      members: [member],
      params: { userId: member.userId },
      procedure,
    });

  test.each(['KELL', 'unit 3'])('the search %j leaves only the matching member', async (text) => {
    await renderForAdmin(AdminScreen, { members: [JONAS], params: { tab: 'members' } });
    await screen.findByText('Maya Okafor');

    await fillField('Search by name or unit', text);

    await waitFor(() => expect(screen.queryByText('Maya Okafor')).toBeNull());
    expect(await screen.findByText('Jonas Keller')).toBeOnTheScreen();
  });

  test('a search among 2,000 members reads one page', async () => {
    const members = Array.from({ length: 2000 }, (_value, index) =>
      createMembership({ userId: `user-${index}`, name: `Resident ${index}`, unit: `H${index}` }),
    );
    const { services } = await renderForAdmin(AdminScreen, { members, params: { tab: 'members' } });
    const watchQuery = jest.spyOn(services.store, 'watchQuery');

    await fillField('Search by name or unit', 'h 1987');

    expect(await screen.findByText('Resident 1987')).toBeOnTheScreen();
    expect(watchQuery.mock.lastCall[0]).toMatchObject({
      where: expect.arrayContaining([['searchKeys', 'array-contains', 'h1987']]),
      limit: 30,
    });
  });

  test.each([
    ['admin.promoteMember', JONAS, 'Make admin', 'Yes, make admin'],
    ['admin.demoteMember', { ...JONAS, role: 'admin' }, 'Remove as admin', 'Yes, remove'],
    ['admin.reinstateMember', { ...JONAS, status: 'suspended' }, 'Reinstate', 'Yes, reinstate'],
  ])('calls %s after a confirmation', async (procedure, member, label, confirmLabel) => {
    const { handler } = await renderMember(procedure, member);

    await pressButton(label);
    await pressButton(confirmLabel);

    expect(handler).toHaveBeenCalledWith({ userId: DRIVER_ID });
  });

  test('does not suspend without a reason', async () => {
    const { handler } = await renderMember('admin.suspendMember');

    await pressButton('Suspend');
    await pressButton('Suspend member');

    expect(screen.getByRole('alert')).toHaveTextContent('Please fill this in.');
    expect(handler).not.toHaveBeenCalled();
  });
});

describe('Rules', () => {
  const renderSettings = () =>
    renderForAdmin(CommunitySettingsScreen, { procedure: 'admin.updateSettings' });

  test('saves only what changed, and reads a decimal comma', async () => {
    const { handler } = await renderSettings();

    await fillField('Base fare', '3,20');
    await pressButton('Increase Fuel share');
    await pressButton('Save');

    expect(handler).toHaveBeenCalledWith({ baseFare: 3.2, shareRate: 0.26 });
  });

  test('prices the sample ride as the admin types', async () => {
    await renderSettings();

    await fillField('Per kilometre', '3');

    expect(screen.getByText('Ride-hail would cost €39.50')).toBeOnTheScreen();
  });
});

describe('Invite code', () => {
  const renderInvite = (options) =>
    renderForAdmin(AdminScreen, {
      params: { tab: 'invite' },
      documents: { inviteCodes: { [COMMUNITY_ID]: { code: 'K7MQ2XPD' } } },
      ...options,
    });

  test('shares a link that opens Join with the code', async () => {
    const { services } = await renderInvite();

    await pressButton('Share');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('liftgate://join?code=K7MQ2XPD'),
    );
  });

  test('rotates after a confirmation', async () => {
    const { handler } = await renderInvite({ procedure: 'admin.rotateInviteCode' });

    await pressButton('Get a new code');
    await pressButton('Replace code');

    expect(handler).toHaveBeenCalledWith({ currentCode: 'K7MQ2XPD' });
  });

  test('offers a retry when the code cannot be loaded', async () => {
    await renderInvite({ failures: { inviteCodes: createFirestoreError('internal') } });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

test('Activity names the subject and the reason of an action', async () => {
  const entry = {
    id: 'entry-1',
    communityId: COMMUNITY_ID,
    action: 'memberSuspended',
    actorId: RIDER_ID,
    subjectId: DRIVER_ID,
    note: 'Moved out',
    changedSettings: [],
    at: NOW_MS,
  };
  await renderForAdmin(AdminScreen, { members: [JONAS], documents: { auditEntries: [entry] } });

  await userEvent.press(screen.getByRole('tab', { name: 'Activity' }));

  expect(await screen.findByText('Suspended Jonas Keller')).toBeOnTheScreen();
  expect(screen.getByText('“Moved out”')).toBeOnTheScreen();
});
