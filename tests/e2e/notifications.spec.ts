import { devClock } from '../../dev/functions/dev-clock';
import { getDevServices } from '../../dev/functions/dev-services';
import { addDriver, addRider } from '../../dev/seed/builders/communities';
import { sendMessage } from '../../dev/seed/builders/messages';
import { createRide } from '../../dev/seed/builders/rides';
import { getLocalTime } from '../../dev/seed/builders/time';
import { expect, test } from './support/fixtures';
import { getButton, getShownText } from './support/locators';
import { openLink } from './support/phone';
import { pressButton } from './support/user-actions';

const listAlertBodies = (page) =>
  page.evaluate(() => notificationCentre.alerts.map(({ body }) => body));
const countReminders = (page) => page.evaluate(() => notificationCentre.reminders.length);

async function listOwnedDocuments(collection, { id }) {
  const query = getDevServices().database.collection(collection).where('userId', '==', id);
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

test('alerts both of a user’s phones, and only one after the other signs out', async ({
  community,
  openPhone,
}) => {
  const [rider, driver] = [await addRider(community), await addDriver(community)];
  const ride = await createRide({ rider, driver, status: 'matched' });
  const phones = [await openPhone(rider), await openPhone(rider)];
  const [keptPhone, signedOutPhone] = phones;
  for (const page of phones) await expect(getButton(page, /^Notifications, 1/)).toBeVisible();

  await sendMessage(driver, ride.id, 'First');
  for (const page of phones) await expect.poll(() => listAlertBodies(page)).toEqual(['First']);

  await openLink(signedOutPhone, 'account');
  await pressButton(signedOutPhone, 'Sign out');
  await signedOutPhone.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(getShownText(signedOutPhone, 'Sign in or join')).toBeVisible();
  await sendMessage(driver, ride.id, 'Second');

  await expect.poll(() => listAlertBodies(keptPhone)).toEqual(['First', 'Second']);
  expect(await listAlertBodies(signedOutPhone)).toEqual(['First']);
  expect(await listOwnedDocuments('deviceTokens', rider)).toHaveLength(1);
});

test('a 07:40 ride cancelled at 07:00 is free, alerts the driver once and drops its reminders', async ({
  community,
  openPhone,
}) => {
  const [rider, driver] = [await addRider(community), await addDriver(community)];
  const scheduledAt = getLocalTime(1, '07:40');
  const ride = await createRide({ rider, driver, status: 'matched', scheduledAt });
  devClock.advanceTime(getLocalTime(1, '07:00') - devClock.getTime());
  const phones = [await openPhone(rider), await openPhone(driver)];
  const [, driverPage] = phones;
  for (const page of phones) await expect.poll(() => countReminders(page)).toBe(1);
  await expect(getButton(driverPage, /^Notifications, 1/)).toBeVisible();

  await rider.api.rides.cancelRide({
    rideId: ride.id,
    reason: 'plansChanged',
    expectedFeeMinor: 0,
  });

  for (const page of phones) await expect.poll(() => countReminders(page)).toBe(0);
  await expect.poll(() => listAlertBodies(driverPage)).toHaveLength(1);
  expect((await getDevServices().database.doc(`transactions/${ride.id}`).get()).exists).toBe(false);
  await driverPage.evaluate(() => notificationCentre.openAlert(notificationCentre.alerts[0]));
  await expect(getShownText(driverPage, 'Cancelled')).toBeVisible();
});
