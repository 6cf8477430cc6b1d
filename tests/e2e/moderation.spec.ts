import { addDriver, addRider } from '../../dev/seed/builders/communities';
import { createRide } from '../../dev/seed/builders/rides';
import { chooseFile, getField, SAMPLE_PDF } from './support/communities';
import { expect, test } from './support/fixtures';
import { getButton, getShownText } from './support/locators';
import { openLink } from './support/phone';
import { pressButton } from './support/user-actions';

test('a report reaches the admin, and the outcome reaches the reporter', async ({
  community,
  openPhone,
}) => {
  const [rider, driver] = await Promise.all([addRider(community), addDriver(community)]);
  const ride = await createRide({ rider, driver, status: 'matched' });
  const riderPage = await openPhone(rider, { path: `rides/${ride.id}` });
  const adminPage = await openPhone(community.admin, { path: 'home' });

  await pressButton(riderPage, 'Report a problem');
  await riderPage.getByRole('radio', { name: 'Unsafe driving' }).click();
  await getField(riderPage, 'Tell us more').fill('He was on his phone.');
  await pressButton(riderPage, 'Send report');

  await pressButton(adminPage, /^1 report to review/);
  await pressButton(adminPage, /^Unsafe driving, Ride with Jonas/);
  await adminPage.getByRole('radio', { name: /^Action taken/ }).click();
  await getField(adminPage, 'Reply to the reporter (optional)').fill('I have spoken to him.');
  await pressButton(adminPage, 'Close report');
  await expect(getShownText(adminPage, 'Nothing to review')).toBeVisible();

  await openLink(riderPage, 'notifications');
  await pressButton(riderPage, /An admin has reviewed your report/);
  await expect(getShownText(riderPage, 'Action taken')).toBeVisible();
  await expect(getShownText(riderPage, 'I have spoken to him.')).toBeVisible();
});

test("a block takes a request off the other person's list until it is undone", async ({
  community,
  openPhone,
}) => {
  const [rider, driver] = await Promise.all([addRider(community), addDriver(community)]);
  await createRide({ rider });
  const driverPage = await openPhone(driver, { path: 'drive' });
  const riderPage = await openPhone(rider, { path: `members/${driver.id}` });
  await expect(getShownText(driverPage, rider.name)).toBeVisible();

  await pressButton(riderPage, 'More options');
  await pressButton(riderPage, /^Block Jonas/);
  await pressButton(riderPage, 'Block');
  await expect(getShownText(driverPage, rider.name)).toBeHidden();

  await openLink(riderPage, 'blocked');
  await pressButton(riderPage, 'Unblock Jonas');
  await expect(getShownText(driverPage, rider.name)).toBeVisible();
});

test('a driver offers with a badge once an admin has checked their licence', async ({
  community,
  openPhone,
}) => {
  const [rider, driver] = await Promise.all([addRider(community), addDriver(community)]);
  await community.admin.api.admin.updateSafetySettings({ isLicenceCheckRequired: true });
  const ride = await createRide({ rider });
  const driverPage = await openPhone(driver, { path: 'drive' });
  const offerButton = getButton(driverPage, /^Offer to drive/);
  await expect(offerButton).toBeDisabled();

  await pressButton(driverPage, /Send your licence/);
  await chooseFile(driverPage, 'PDF file', SAMPLE_PDF);
  await pressButton(driverPage, /^Expiry date/);
  await driverPage.getByTestId('date-time-input').fill('2060-05-31');
  await pressButton(driverPage, 'Done');
  await pressButton(driverPage, 'Send for checking');
  await expect(getShownText(driverPage, 'Waiting for an admin')).toBeVisible();

  const adminPage = await openPhone(community.admin, { path: 'admin?tab=licences' });
  await pressButton(adminPage, 'Approve');
  await pressButton(adminPage, 'Approve licence');
  await offerButton.click();

  const riderPage = await openPhone(rider, { path: `rides/${ride.id}` });
  await expect(getShownText(riderPage, 'Licence checked')).toBeVisible();
});
