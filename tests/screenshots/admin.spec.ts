import { addApplicant, addMember, submitApplication } from '../../dev/seed/builders/communities';
import { PROFILES } from '../../dev/seed/profiles';
import { getField } from '../e2e/support/communities';
import { expect, test } from '../e2e/support/fixtures';
import { getButton, getShownText } from '../e2e/support/locators';
import { pressButton } from '../e2e/support/user-actions';
import { capture } from './support/capture';

function openTab(page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

test('applicants', async ({ community, openPhone }) => {
  const { admin } = community.admin.api;
  const page = await openPhone(community.admin, { path: 'admin' });
  await expect(getShownText(page, 'Nobody is waiting')).toBeVisible();
  await capture(page, 'admin-applicants-empty');

  await addMember(community, { ...PROFILES.lena, unit: PROFILES.samir.unit });
  await addApplicant(community, PROFILES.samir);
  const eva = await addApplicant(community, PROFILES.eva);
  await admin.rejectApplication({ ...eva.application, reason: 'ID is hard to read' });
  await submitApplication(eva, null);
  await addApplicant(community, PROFILES.longName);
  await expect(getShownText(page, 'Applicants 3')).toBeVisible();
  await capture(page, 'admin-applicants', { small: true });

  await pressButton(page, 'Reject');
  await pressButton(page, 'Unit not found');
  await capture(page, 'admin-reject', { small: true });

  await pressButton(page, 'Cancel');
  await page.context().setOffline(true);
  await capture(page, 'admin-offline');

  await page.context().setOffline(false);
  await pressButton(page, 'Back');
  await expect(getShownText(page, '3 applicants waiting')).toBeVisible();
  await capture(page, 'admin-home-card');
});

test('members and activity', async ({ community, openPhone }) => {
  const { admin } = community.admin.api;
  const jonas = await addMember(community, PROFILES.jonas);
  const daniel = await addMember(community, PROFILES.daniel);
  await addMember(community, PROFILES.maya);
  await addMember(community, PROFILES.longName);
  await admin.promoteMember({ userId: jonas.id });
  await admin.suspendMember({ userId: daniel.id, reason: 'Moved out' });
  await admin.updateSettings({ shareRate: 0.3, baseFare: 3 });
  const page = await openPhone(community.admin, { path: 'admin?tab=activity' });
  await expect(getShownText(page, 'Suspended Daniel Lind')).toBeVisible();
  await capture(page, 'admin-activity');

  await openTab(page, 'Members');
  await expect(getShownText(page, 'Maya Okafor')).toBeVisible();
  await capture(page, 'admin-members', { small: true });

  await pressButton(page, /^Maya Okafor/);
  await expect(getButton(page, 'Make admin')).toBeVisible();
  await capture(page, 'admin-member');

  await pressButton(page, 'Back');
  await openTab(page, 'Suspended');
  await pressButton(page, /^Daniel Lind/);
  await expect(getButton(page, 'Reinstate')).toBeVisible();
  await capture(page, 'admin-member-suspended');

  await pressButton(page, 'Back');
  await openTab(page, 'Admins');
  await expect(page.getByRole('button', { name: /^Jonas Keller/ })).toBeVisible();
  await getField(page, 'Search by name or unit').fill('Zoe');
  await expect(getShownText(page, 'No one found')).toBeVisible();
  await capture(page, 'admin-members-no-match');
});

test('rules and invite code', async ({ community, openPhone }) => {
  const page = await openPhone(community.admin, { path: 'admin?tab=invite' });
  await expect(page.getByTestId('invite-code')).toBeVisible();
  await capture(page, 'admin-invite', { small: true });

  await openTab(page, 'Rules');
  await capture(page, 'admin-rules');

  await pressButton(page, 'Edit rules');
  await expect(getField(page, 'Base fare')).toBeVisible();
  await capture(page, 'admin-settings', { small: true });
});
