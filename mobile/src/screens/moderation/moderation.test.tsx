import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../tests/render-screen';
import { ID_DOCUMENT } from '../../../tests/sample-applications';
import {
  COMMUNITY_ID,
  createCommunity,
  createMatchedRide,
  createMembership,
  createOpenRequest,
  DRIVER_ID,
  NOW_MS,
  RIDER_ID,
} from '../../../tests/sample-documents';
import { createRating } from '../../../tests/sample-payments';
import { createRefusal } from '../../../tests/test-api';
import { fillField, pressButton } from '../../../tests/user-actions';
import { AdminScreen } from '../admin/admin-screen';
import { ManageMemberScreen } from '../admin/manage-member-screen';
import { DriveScreen } from '../drive/drive-screen';
import { SubmitLicenceScreen } from '../licences/submit-licence-screen';
import { MemberProfileScreen } from '../profile/member-profile-screen';
import { ReportScreen } from './report-screen';

const ADMIN = createMembership({ role: 'admin' });
const CHECKED_COMMUNITY = createCommunity({
  safety: { ...createCommunity().safety, isLicenceCheckRequired: true },
});

function createLicence(overrides = {}) {
  return {
    userId: RIDER_ID,
    communityId: COMMUNITY_ID,
    status: 'pending',
    document: ID_DOCUMENT,
    expiryDate: '2030-05-31',
    approvedExpiryDate: null,
    submittedAt: NOW_MS,
    rejectReason: null,
    ...overrides,
  };
}

async function renderReport({ supportEmail = null, submitReport = jest.fn() } = {}) {
  const view = await renderScreen(ReportScreen, {
    params: { kind: 'member', targetId: DRIVER_ID },
    api: {
      'reports.getReportRoute': () => ({ subjectId: DRIVER_ID, supportEmail }),
      'reports.submitReport': submitReport,
    },
  });
  return { ...view, submitReport };
}

function renderDrive(options) {
  return renderScreen(DriveScreen, {
    api: { 'payments.getPaymentMode': () => 'card' },
    ...options,
  });
}

async function chooseCategory(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

describe('reports', () => {
  test('"Something else" needs a description', async () => {
    const { submitReport } = await renderReport();

    await chooseCategory('Something else');
    await pressButton('Send report');

    expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
    expect(submitReport).not.toHaveBeenCalled();
  });

  test('a refused report keeps its text', async () => {
    const refusal = createRefusal('reportSubjectDeleted');
    await renderReport({ submitReport: jest.fn().mockRejectedValue(refusal) });

    await chooseCategory('Unsafe driving');
    await fillField('Tell us more', 'Too fast');
    await pressButton('Send report');

    expect(await screen.findByText(/has deleted their account/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Too fast')).toBeOnTheScreen();
  });

  test('gives the support address first when the subject is the only admin', async () => {
    const { services } = await renderReport({ supportEmail: 'help@example.com' });

    await pressButton(/Email support/);

    expect(services.links.openUrl).toHaveBeenCalledWith('mailto:help@example.com');
  });

  test("an admin's queue and its count leave out a report about them", async () => {
    const report = {
      communityId: COMMUNITY_ID,
      kind: 'member',
      category: 'other',
      status: 'open',
      outcome: null,
      createdAt: NOW_MS,
    };
    const reports = [
      { ...report, id: 'about-admin', subjectId: RIDER_ID, details: 'Hidden' },
      { ...report, id: 'about-driver', subjectId: DRIVER_ID, details: 'Shown' },
    ];

    await renderScreen(AdminScreen, {
      params: { tab: 'reports' },
      documents: { memberships: [ADMIN], reports },
    });

    expect(await screen.findByText('Shown')).toBeOnTheScreen();
    expect(screen.queryByText('Hidden')).toBeNull();
    expect(screen.getByRole('tab', { name: 'Reports 1' })).toBeOnTheScreen();
  });

  test("a review's flag opens a report on it", async () => {
    const rating = createRating({ fromId: DRIVER_ID, toId: RIDER_ID, isPublished: true });
    const { navigate } = await renderScreen(MemberProfileScreen, {
      params: { userId: RIDER_ID },
      documents: { ratings: [rating] },
    });

    await pressButton('Report this review');

    expect(navigate).toHaveBeenCalledWith('Report', { kind: 'review', targetId: rating.id });
  });
});

describe('blocks', () => {
  test('says what happens to a matched ride before blocking', async () => {
    const blockMember = jest.fn();
    await renderScreen(MemberProfileScreen, {
      params: { userId: DRIVER_ID },
      documents: { rides: [createMatchedRide()] },
      api: { 'blocks.blockMember': blockMember },
    });

    await pressButton('More options');
    await pressButton(/^Block Jonas/);
    expect(await screen.findByText(/ride together is cancelled/)).toBeOnTheScreen();
    await pressButton('Block');

    await waitFor(() =>
      expect(blockMember).toHaveBeenCalledWith({ userId: DRIVER_ID, expectedFeeMinor: 0 }),
    );
  });

  test('shows the late cancellation fee before blocking', async () => {
    const blockMember = jest.fn();
    const ride = createMatchedRide({ scheduledAt: NOW_MS, contributionMinor: 615 });
    await renderScreen(MemberProfileScreen, {
      params: { userId: DRIVER_ID },
      documents: { rides: [ride] },
      api: { 'blocks.blockMember': blockMember },
    });

    await pressButton('More options');
    await pressButton(/^Block Jonas/);
    await pressButton('Block and pay €3.10');

    await waitFor(() =>
      expect(blockMember).toHaveBeenCalledWith({ userId: DRIVER_ID, expectedFeeMinor: 310 }),
    );
  });

  test('prompts again when the fee started during the confirmation', async () => {
    const refusal = createRefusal('cancellationFeeChanged', { feeMinor: 310 });
    await renderScreen(MemberProfileScreen, {
      params: { userId: DRIVER_ID },
      api: { 'blocks.blockMember': jest.fn().mockRejectedValue(refusal) },
    });

    await pressButton('More options');
    await pressButton(/^Block Jonas/);
    await pressButton('Block');

    expect(await screen.findByRole('button', { name: 'Block and pay €3.10' })).toBeOnTheScreen();
  });

  test("a hidden member's request leaves Drive", async () => {
    const { putDocuments } = await renderDrive({
      userId: DRIVER_ID,
      documents: { openRequests: [createOpenRequest()] },
    });
    await screen.findByText('Maya Okafor');

    await putDocuments({ hiddenMembers: { [DRIVER_ID]: { userIds: [RIDER_ID] } } });

    await waitFor(() => expect(screen.queryByText('Maya Okafor')).toBeNull());
  });
});

describe('licences', () => {
  test.each([
    ['Licence check needed', null],
    ['Waiting for an admin', createLicence()],
    ['The admin wrote: “Blurred”', createLicence({ status: 'rejected', rejectReason: 'Blurred' })],
    ['Licence check revoked', createLicence({ status: 'revoked', rejectReason: 'Banned' })],
    ['Licence expired', createLicence({ status: 'approved', expiryDate: '2027-01-13' })],
    ['Licence expires soon', createLicence({ status: 'approved', expiryDate: '2027-02-13' })],
  ])('Drive says "%s"', async (expectedText, licence) => {
    await renderDrive({
      documents: { communities: [CHECKED_COMMUNITY], driverLicences: { [RIDER_ID]: licence } },
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('the form needs a document and a date', async () => {
    await renderScreen(SubmitLicenceScreen);

    await pressButton('Send for checking');

    expect(await screen.findByText('Add a photo or PDF of your licence.')).toBeOnTheScreen();
    expect(screen.getByText('Please choose the date.')).toBeOnTheScreen();
  });

  test('an admin revokes an approved licence with a reason', async () => {
    const revokeLicence = jest.fn();
    await renderScreen(ManageMemberScreen, {
      params: { userId: DRIVER_ID },
      documents: {
        communities: [CHECKED_COMMUNITY],
        memberships: [ADMIN, createMembership({ userId: DRIVER_ID })],
        driverLicences: [
          createLicence({
            userId: DRIVER_ID,
            status: 'approved',
            approvedExpiryDate: '2030-05-31',
          }),
        ],
      },
      api: { 'admin.revokeLicence': revokeLicence },
    });

    await pressButton('Revoke licence check');
    await pressButton('Approved by mistake');
    await pressButton('Revoke');

    expect(revokeLicence).toHaveBeenCalledWith({
      userId: DRIVER_ID,
      submittedAt: NOW_MS,
      reason: 'Approved by mistake',
    });
    expect(await screen.findByText(/can no longer offer rides$/)).toBeOnTheScreen();
  });

  test('an admin cannot decide on their own licence while another admin exists', async () => {
    await renderScreen(AdminScreen, {
      params: { tab: 'licences' },
      documents: {
        communities: [CHECKED_COMMUNITY],
        memberships: [ADMIN, createMembership({ userId: DRIVER_ID, role: 'admin' })],
        driverLicences: [createLicence()],
      },
    });

    expect(await screen.findByText(/another admin needs to check it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });
});
