import { addDriver, addRider } from '../../dev/seed/builders/communities';
import { sendLicence, sendReport } from '../../dev/seed/builders/moderation';
import { createRide } from '../../dev/seed/builders/rides';
import { getDevServices } from '../../dev/functions/dev-services';
import { getField } from '../e2e/support/communities';
import { expect, test } from '../e2e/support/fixtures';
import { getButton, getShownText } from '../e2e/support/locators';
import { openLink } from '../e2e/support/phone';
import { capture } from './support/capture';

async function captureWithText(page, text: string | RegExp, name: string, options = {}) {
  await expect(getShownText(page, text)).toBeVisible();
  await capture(page, name, options);
}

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
  await captureWithText(page, 'Kept me waiting at 14B.', 'moderation-review-flag');

  await openLink(page, `members/${driver.id}`);
  await getButton(page, 'More options').click();
  await captureWithText(page, 'Block Jonas', 'moderation-member-menu');
  await getButton(page, /^Block Jonas/).click();
  await captureWithText(page, 'Block Jonas?', 'moderation-block-confirm', { small: true });
  await getButton(page, /^Block and pay/).click();
  await captureWithText(page, /^You’ve blocked Jonas/, 'moderation-member-blocked');

  await getButton(page, 'More options').click();
  await getButton(page, /^Report Jonas/).click();
  await page.getByRole('radio', { name: 'Unsafe driving' }).click();
  await getField(page, 'Tell us more').fill('He was on his phone all the way to the school.');
  await capture(page, 'moderation-report', { small: true });
  await getButton(page, 'Send report').click();
  await expect(getShownText(page, /^Report sent/)).toBeVisible();

  await openLink(page, 'blocked');
  await captureWithText(page, 'Unblock', 'moderation-blocked-list');
  await openLink(page, `members/${community.admin.id}`);
  await getButton(page, 'More options').click();
  await getButton(page, /^Report Helga/).click();
  await captureWithText(page, 'Helga is the only admin', 'moderation-report-sole-admin');
});

test('the report queue', async ({ community, openPhone }) => {
  const { rider, driver, rideId } = await addReviewedPair(community);
  const page = await openPhone(community.admin, { path: 'admin?tab=reports' });
  await captureWithText(page, 'Nothing to review', 'moderation-queue-empty');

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
  await captureWithText(page, 'Reports 2', 'moderation-queue', { small: true });
  await getButton(page, /^Shares private details/).click();
  await captureWithText(page, 'Kept me waiting at 14B.', 'moderation-resolve');

  const reply = 'Thanks, Maya. I’ve spoken to Jonas.';
  await community.admin.api.admin.resolveReport({ reportId, outcome: 'actionTaken', reply });
  await captureWithText(await openPhone(rider, { path: 'reports' }), reply, 'moderation-sent');
});

test('licence checks', async ({ community, openPhone }) => {
  const { admin } = community.admin.api;
  const [rider, driver] = await Promise.all([addRider(community), addDriver(community)]);
  await admin.updateSafetySettings({ isLicenceCheckRequired: true });
  const ride = await createRide({ rider });
  const page = await openPhone(driver, { path: 'drive' });
  await captureWithText(page, 'Licence check needed', 'licence-drive');

  await getButton(page, /Send your licence/).click();
  await getButton(page, 'Send for checking').click();
  await captureWithText(page, 'Please choose the date.', 'licence-form', { small: true });

  await sendLicence(driver, '2060-05-31');
  const adminPage = await openPhone(community.admin, { path: 'admin?tab=licences' });
  await captureWithText(adminPage, driver.name, 'licence-queue');

  const licence = await getDevServices().database.doc(`driverLicences/${driver.id}`).get();
  await admin.approveLicence({ userId: driver.id, submittedAt: licence.get('submittedAt') });
  await openLink(page, 'licence');
  await captureWithText(page, 'Licence checked', 'licence-status');

  await driver.api.offers.offerRide({ rideId: ride.id });
  const riderPage = await openPhone(rider, { path: `rides/${ride.id}` });
  await captureWithText(riderPage, 'Licence checked', 'licence-badge');

  await openLink(adminPage, 'admin?tab=members');
  await getButton(adminPage, new RegExp(`^${driver.name}`)).click();
  await captureWithText(adminPage, 'Revoke licence check', 'licence-member');
  await getButton(adminPage, 'Revoke licence check').click();
  await getButton(adminPage, 'It’s no longer valid').click();
  await capture(adminPage, 'licence-revoke');
  await getButton(adminPage, /^Revoke$/).click();
  await captureWithText(page, 'Licence check revoked', 'licence-revoked');
});
