import { addDriver, addRider } from '../../dev/seed/builders/communities';
import { sendMessage } from '../../dev/seed/builders/messages';
import { createPastRide, createRide } from '../../dev/seed/builders/rides';
import { getLocalTime } from '../../dev/seed/builders/time';
import { expect, test } from '../e2e/support/fixtures';
import { getButton } from '../e2e/support/locators';
import { openLink } from '../e2e/support/phone';
import { pressButton } from '../e2e/support/user-actions';
import { capture } from './support/capture';

test('notifications', async ({ community, openPhone }) => {
  const [rider, driver] = [await addRider(community), await addDriver(community)];
  await createPastRide({ rider, driver, scheduledAt: getLocalTime(-1, '07:40') });
  const page = await openPhone(rider, { path: 'notifications' });
  await pressButton(page, 'Mark all as read');
  const scheduledAt = getLocalTime(1, '07:40');
  const ride = await createRide({ rider, driver, status: 'matched', scheduledAt });
  await sendMessage(driver, ride.id, 'See you at the gatehouse. Does Ada need a booster seat?');
  await expect(page.getByText('booster seat')).toBeVisible();
  await capture(page, 'notifications', { small: true });

  await page.evaluate(() => (notificationCentre.areAlertsAllowed = false));
  await openLink(page, 'notifications/settings');
  await page.getByLabel('Neighbours’ requests').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await capture(page, 'notification-settings', { small: true });
});

test('no notifications', async ({ community, openPhone }) => {
  const page = await openPhone(community.admin, { path: 'notifications' });
  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await capture(page, 'notifications-empty');
});
