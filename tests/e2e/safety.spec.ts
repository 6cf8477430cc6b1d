import { addDriver, addRider } from '../../dev/seed/builders/communities';
import { createRide } from '../../dev/seed/builders/rides';
import { getDevServices } from '../../dev/functions/dev-services';
import { expect, test } from './support/fixtures';
import { getButton, getShownText } from './support/locators';
import { openLink } from './support/phone';
import { openRequestForm } from './support/rides';
import { pressButton } from './support/user-actions';

test('a parent books for a child, whose trip starts with the boarding code', async ({
  community,
  openPhone,
}) => {
  const rider = await addRider(community);
  const driver = await addDriver(community);
  const riderPhone = await openPhone(rider);
  await openRequestForm(riderPhone, 'Albert-Einstein-Gymnasium');
  await pressButton(riderPhone, 'For someone else');
  await riderPhone.getByLabel('Passenger’s name').fill('Ada');
  await riderPhone.getByRole('switch', { name: 'They’re a child' }).click();
  await pressButton(riderPhone, 'Done');
  await pressButton(riderPhone, 'Ask my neighbours');

  const driverPhone = await openPhone(driver, { path: 'drive' });
  await expect(getShownText(driverPhone, 'For a child')).toBeVisible();
  await expect(driverPhone.getByText(/\bAda\b/)).toHaveCount(0);
  await pressButton(driverPhone, /^Offer/);
  await pressButton(riderPhone, /^Accept/);
  const codeLabel = await riderPhone
    .getByRole('img', { name: /^Boarding code/ })
    .getAttribute('aria-label');

  const rides = getDevServices().database.collection('rides');
  const [{ id: rideId }] = (await rides.where('riderId', '==', rider.id).get()).docs;
  await openLink(riderPhone, `rides/${rideId}/tracking`);
  await openLink(driverPhone, `rides/${rideId}/tracking`);
  await expect(getShownText(driverPhone, 'Collect Ada')).toBeVisible();
  for (const label of ['Start driving', 'Arrived', 'Start trip']) {
    await pressButton(driverPhone, label);
  }
  await driverPhone.getByLabel('4-digit code').fill(codeLabel);
  await pressButton(driverPhone, 'Check code and start');
  await expect(getButton(driverPhone, 'Complete trip')).toBeVisible();
  await driver.api.trips.completeTrip({ rideId });

  await expect(getShownText(riderPhone, 'Ada has arrived')).toBeVisible();
  await openLink(riderPhone, 'notifications');
  await expect(getShownText(riderPhone, 'Ada has been picked up')).toBeVisible();
  await expect(getShownText(riderPhone, 'Ada has been dropped off')).toBeVisible();
});

test('an admin’s safety settings reach a ride, whose rider confirms the pickup', async ({
  community,
  openPhone,
}) => {
  const rider = await addRider(community);
  const driver = await addDriver(community);
  const { id: rideId } = await createRide({ rider, driver, status: 'driverArriving' });
  await driver.api.trips.markArrived({ rideId });
  const adminPhone = await openPhone(community.admin, { path: 'admin/safety' });
  await adminPhone.getByRole('switch', { name: 'Boarding code on every ride' }).click();
  await adminPhone.getByLabel('Gatehouse phone').fill('0171 3920099');
  await pressButton(adminPhone, 'Save');
  await expect(getShownText(adminPhone, 'Safety settings saved')).toBeVisible();

  const riderPhone = await openPhone(rider, { path: `rides/${rideId}/tracking` });
  await pressButton(riderPhone, 'Confirm without the code');
  await pressButton(riderPhone, 'Yes, confirm');
  await expect(getShownText(riderPhone, /^You’ve confirmed the pickup/)).toBeVisible();
  await driver.api.trips.startTrip({ rideId });

  await pressButton(riderPhone, 'Safety');
  await expect(getButton(riderPhone, /^Call 112/)).toBeVisible();
  await expect(getButton(riderPhone, 'Call the gatehouse, +49 171 3920099')).toBeVisible();
  const sharedMessage = new Promise((resolve) => {
    riderPhone.once('dialog', (dialog) => dialog.dismiss().then(() => resolve(dialog.message())));
  });
  await pressButton(riderPhone, /^Share this trip/);
  expect(await sharedMessage).toMatch(/Jonas Keller.*NB JK 482.*arrive at \d\d:\d\d/);
});
