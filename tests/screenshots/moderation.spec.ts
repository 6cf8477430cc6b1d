import { addDriver, addRider } from '../../dev/seed/builders/communities';
import { sendLicence, sendReport } from '../../dev/seed/builders/moderation';
import { createRide } from '../../dev/seed/builders/rides';
import { getDevServices } from '../../dev/functions/dev-services';
import { getField } from '../e2e/support/communities';
import { expect, test } from '../e2e/support/fixtures';
import { getShownText } from '../e2e/support/locators';
import { openLink } from '../e2e/support/phone';
import { pressButton } from '../e2e/support/user-actions';
import { capture, captureWhenShown } from './support/capture';

/** Adds a rider and a driver who have shared a ride and reviewed each other. */
async function addReviewedPair(community) {
  const [rider, driver] = await Promise.all([addRider(community), addDriver(community)]);
  const { id: rideId } = await createRide({ rider, driver, status: 'completed' });
  await rider.api.ratings.rateRide({ rideId, stars: 4, comment: 'On time, but a little fast.' });
  await driver.api.ratings.rateRide({ rideId, stars: 2, comment: 'Kept me waiting at 14B.' });
  return { rider, driver, rideId };
}

test('reporting and blocking', async ({ community, openPhone }) => {
  const { rider, driver } = await addReviewedPair(community);
  await createRide({ rider, driver, status: 'matched' });
  const page = await openPhone(rider, { path: `members/${rider.id}` });
  await captureWhenShown(page, 'Kept me waiting at 14B.', 'moderation-review-flag');

  await openLink(page, `members/${driver.id}`);
  await pressButton(page, 'More options');
  await captureWhenShown(page, 'Block Jonas', 'moderation-member-menu');
  await pressButton(page, /^Block Jonas/);
  await captureWhenShown(page, 'Block Jonas?', 'moderation-block-confirm', { small: true });
  await pressButton(page, /^Block and pay/);
  await captureWhenShown(page, /^You’ve blocked Jonas/, 'moderation-member-blocked');

  await pressButton(page, 'More options');
  await pressButton(page, /^Report Jonas/);
  await page.getByRole('radio', { name: 'Unsafe driving' }).click();
  await getField(page, 'Tell us more').fill('He was on his phone all the way to the school.');
  await capture(page, 'moderation-report', { small: true });
  await pressButton(page, 'Send report');
  await expect(getShownText(page, /^Report sent/)).toBeVisible();

  await openLink(page, 'blocked');
  await captureWhenShown(page, 'Unblock', 'moderation-blocked-list');
  await openLink(page, `members/${community.admin.id}`);
  await pressButton(page, 'More options');
  await pressButton(page, /^Report Helga/);
  await captureWhenShown(page, 'Helga is the only admin', 'moderation-report-sole-admin');
});

test('the report queue', async ({ community, openPhone }) => {
  const { rider, driver, rideId } = await addReviewedPair(community);
  const page = await openPhone(community.admin, { path: 'admin?tab=reports' });
  await captureWhenShown(page, 'Nothing to review', 'moderation-queue-empty');

  const reportId = await sendReport(rider, {
    kind: 'ride',
    targetId: rideId,
    category: 'unsafeDriving',
    details: 'He was on his phone all the way to the school, and went through an amber light.',
  });
  await sendReport(rider, {
    kind: 'review',
    targetId: `${rideId}_${driver.id}`,
    category: 'personalData',
    details: 'It gives away my unit number.',
  });
  await captureWhenShown(page, 'Reports 2', 'moderation-queue', { small: true });
  await pressButton(page, /^Shares private details/);
  await captureWhenShown(page, 'Kept me waiting at 14B.', 'moderation-resolve');

  const reply = 'Thanks, Maya. I’ve spoken to Jonas.';
  await community.admin.api.admin.resolveReport({ reportId, outcome: 'actionTaken', reply });
  await captureWhenShown(await openPhone(rider, { path: 'reports' }), reply, 'moderation-sent');
});

test('licence checks', async ({ community, openPhone }) => {
  const { admin } = community.admin.api;
  const [rider, driver] = await Promise.all([addRider(community), addDriver(community)]);
  await admin.updateSafetySettings({ isLicenceCheckRequired: true });
  const ride = await createRide({ rider });
  const page = await openPhone(driver, { path: 'drive' });
  await captureWhenShown(page, 'Licence check needed', 'licence-drive');

  await pressButton(page, /Send your licence/);
  await pressButton(page, 'Send for checking');
  await captureWhenShown(page, 'Please choose the date.', 'licence-form', { small: true });

  await sendLicence(driver, '2060-05-31');
  const adminPage = await openPhone(community.admin, { path: 'admin?tab=licences' });
  await captureWhenShown(adminPage, driver.name, 'licence-queue');

  const licence = await getDevServices().database.doc(`driverLicences/${driver.id}`).get();
  await admin.approveLicence({ userId: driver.id, submittedAt: licence.get('submittedAt') });
  await openLink(page, 'licence');
  await captureWhenShown(page, 'Licence checked', 'licence-status');

  await driver.api.offers.offerRide({ rideId: ride.id });
  const riderPage = await openPhone(rider, { path: `rides/${ride.id}` });
  await captureWhenShown(riderPage, 'Licence checked', 'licence-badge');

  await openLink(adminPage, 'admin?tab=members');
  await pressButton(adminPage, new RegExp(`^${driver.name}`));
  await captureWhenShown(adminPage, 'Revoke licence check', 'licence-member');
  await pressButton(adminPage, 'Revoke licence check');
  await pressButton(adminPage, 'It’s no longer valid');
  await capture(adminPage, 'licence-revoke');
  await pressButton(adminPage, /^Revoke$/);
  await captureWhenShown(page, 'Licence check revoked', 'licence-revoked');
});
