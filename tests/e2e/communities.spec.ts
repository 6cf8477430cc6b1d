import { addApplicant, addMember, addRider } from '../../dev/seed/builders/communities';
import { createPerson } from '../../dev/seed/builders/people';
import { createRide } from '../../dev/seed/builders/rides';
import { PROFILES } from '../../dev/seed/profiles';
import {
  chooseFile,
  chooseGate,
  fillResidentFields,
  getField,
  SAMPLE_PDF,
  sendApplication,
} from './support/communities';
import { expect, test } from './support/fixtures';
import { waitForSignInCode } from './support/inbox';
import { getShownText } from './support/locators';
import { openLink } from './support/phone';
import { pressButton } from './support/user-actions';

test('a new user creates a community, becomes its admin and sees an 8-character code', async ({
  openPhone,
}) => {
  const email = `founder-${Date.now()}@example.com`;
  const page = await openPhone(null);
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Email me a code');
  await page.getByLabel('Sign-in code').fill(await waitForSignInCode(email));

  await pressButton(page, 'Create a community');
  await getField(page, 'Community name').fill('Linden Park');
  await chooseGate(page);
  await expect(getShownText(page, 'Euro · EUR')).toBeVisible();
  await fillResidentFields(page, PROFILES.helga);
  await pressButton(page, 'Create community');

  await expect(page.getByRole('heading', { name: 'You’re the admin' })).toBeVisible();
  await expect(page.getByTestId('invite-code')).toHaveText(/^[A-HJKMNP-Z2-9]{8}$/);
});

test('a second user applies with a PDF, is pending, and the admin can view it', async ({
  community,
  openPhone,
}) => {
  const page = await openPhone(await createPerson(PROFILES.samir));
  await pressButton(page, 'Join a community');
  await getField(page, 'Invite code').fill(community.inviteCode.toLowerCase());
  await pressButton(page, 'Continue');
  await fillResidentFields(page, PROFILES.samir);
  await chooseFile(page, 'PDF file', SAMPLE_PDF);
  await sendApplication(page);
  await expect(getShownText(page, 'An admin is checking your ID')).toBeVisible();

  const adminPage = await openPhone(community.admin);
  await pressButton(adminPage, /^1 applicant waiting/);
  await expect(getShownText(adminPage, 'Samir Aziz')).toBeVisible();
  const documentRequest = adminPage
    .context()
    .waitForEvent('request', (request) => request.url().includes('/identity-documents/'));
  await pressButton(adminPage, 'View passport.pdf');

  const response = await adminPage.request.get((await documentRequest).url());
  expect(await response.body()).toEqual(SAMPLE_PDF.buffer);
});

test('a rejected applicant sees the reason and resubmits', async ({ community, openPhone }) => {
  const page = await openPhone(await addApplicant(community));
  const adminPage = await openPhone(community.admin, { path: 'admin' });

  await pressButton(adminPage, 'Reject');
  await getField(adminPage, 'Reason').fill('Unit not found');
  await pressButton(adminPage, 'Reject application');
  await expect(getShownText(page, 'Unit not found')).toBeVisible();
  await pressButton(page, 'Edit and resubmit');
  await getField(page, 'Unit or house number').fill('22A');
  await sendApplication(page);

  await expect(getShownText(page, 'An admin is checking your ID')).toBeVisible();
  await expect(getShownText(adminPage, 'Resubmitted')).toBeVisible();
  await expect(adminPage.getByText(/^Unit 22A/)).toBeVisible();
});

test('a pending user sees no rides and no community data', async ({ community, openPhone }) => {
  const ride = await createRide({ rider: await addRider(community), status: 'open' });
  const page = await openPhone(await addApplicant(community), { path: 'home' });
  await expect(page.getByRole('heading', { name: 'Almost there' })).toBeVisible();

  for (const path of ['drive', `rides/${ride.id}`, 'admin']) await openLink(page, path);

  await expect(page.getByRole('heading', { name: 'Almost there' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page.getByText(/Maya|Helga|Walter-Karbe-Weg/)).toHaveCount(0);
});

test('approval moves the applicant to Home with no restart', async ({ community, openPhone }) => {
  const page = await openPhone(await addApplicant(community));
  await expect(page.getByRole('heading', { name: 'Almost there' })).toBeVisible();
  const adminPage = await openPhone(community.admin, { path: 'admin' });

  await pressButton(adminPage, 'Approve');
  await pressButton(adminPage, 'Yes, approve');

  await expect(getShownText(page, 'Where to?')).toBeVisible();
});

test('a member found by search and suspended loses access at once', async ({
  community,
  openPhone,
}) => {
  const page = await openPhone(await addMember(community, PROFILES.lena));
  await expect(getShownText(page, 'Where to?')).toBeVisible();
  const adminPage = await openPhone(community.admin, { path: 'admin?tab=members' });

  await getField(adminPage, 'Search by name or unit').fill('BRAN');
  await expect(adminPage.getByRole('button', { name: /^Helga Winter/ })).toHaveCount(0);
  await pressButton(adminPage, /^Lena Brandt/);
  await pressButton(adminPage, 'Suspend');
  await pressButton(adminPage, 'Moved out');
  await pressButton(adminPage, 'Suspend member');

  await expect(getShownText(page, 'Your membership is suspended')).toBeVisible();
  await expect(getShownText(page, 'Moved out')).toBeVisible();
});
