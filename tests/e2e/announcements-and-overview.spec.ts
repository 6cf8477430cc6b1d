import { runJobs } from '@liftgate/functions/src/jobs/run-jobs';

import { getDevServices } from '../../dev/functions/dev-services';
import { addDriver, addMember, addRider } from '../../dev/seed/builders/communities';
import { createRide } from '../../dev/seed/builders/rides';
import { getField } from './support/communities';
import { expect, test } from './support/fixtures';
import { getButton, getShownText } from './support/locators';
import { pressButton } from './support/user-actions';

const TITLE = 'Gate closed <b>Friday</b> & $t(title) {{name}}';

test('an announcement reaches a member’s Home and inbox, until it is removed', async ({
  community,
  openPhone,
}) => {
  const member = await openPhone(await addMember(community));
  const admin = await openPhone(community.admin, { path: 'admin?tab=announcements' });

  await pressButton(admin, 'New announcement');
  await getField(admin, 'Title').fill(TITLE);
  await getField(admin, 'Message (optional)').fill('Please use the north gate.');
  await pressButton(admin, 'Post announcement');
  await pressButton(admin, 'Yes, post');
  await expect(getShownText(member, TITLE)).toBeVisible();

  await pressButton(member, 'Dismiss announcement');
  await expect(member.getByText(TITLE)).toHaveCount(0);

  await runJobs(getDevServices());
  await pressButton(member, 'Notifications, 1 unread');
  await getShownText(member, TITLE).click();
  await expect(getShownText(member, 'Please use the north gate.')).toBeVisible();

  await pressButton(admin, `Remove ${TITLE}`);
  await pressButton(admin, 'Yes, remove');
  await expect(getShownText(member, 'No announcements')).toBeVisible();
});

test('Home notifies a member of changed rules until they read them', async ({
  community,
  openPhone,
}) => {
  const page = await openPhone(await addMember(community));

  await community.admin.api.admin.updateSettings({ rulesText: 'Dogs travel in the boot.' });
  await pressButton(page, 'Read rules');
  await expect(getShownText(page, 'Dogs travel in the boot.')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Where to?')).toBeVisible();
  await expect(page.getByText('The rules have changed')).toHaveCount(0);
});

test('Overview counts a completed ride and an expired request', async ({
  community,
  openPhone,
}) => {
  const [rider, driver] = [await addRider(community), await addDriver(community)];
  const page = await openPhone(community.admin, { path: 'admin?tab=overview' });
  await expect(getShownText(page, 'No rides to count yet')).toBeVisible();

  const { distanceKm } = await createRide({ rider, driver, status: 'completed' });
  await createRide({ rider, status: 'expired' });

  await expect(page.getByTestId('monthly-rides')).toHaveText('1');
  await expect(getShownText(page, '1 of 2 requests')).toBeVisible();
  await expect(getShownText(page, `${distanceKm.toFixed(1)} km`)).toBeVisible();
});
