import { SAMPLE_WAYPOINTS } from '../../dev/fakes/server/sample-waypoints';
import { createRide } from '../../dev/seed/builders/rides';
import { seedCommunity } from '../../dev/seed/seed';
import { expect, test } from '../e2e/support/fixtures';
import { openLink } from '../e2e/support/phone';
import { getButton, getShownText } from '../e2e/support/rides';
import { capture } from './support/capture';
import { writePing } from './support/pings';

async function captureWith(page, text, name) {
  await expect(getShownText(page, text)).toBeVisible();
  await capture(page, `sample-${name}`, { small: true });
}

// The README's pictures come from this scenario.
test('a community with five months of history', async ({ openPhone }) => {
  const { helga, maya, jonas } = await seedCommunity();

  const adminPage = await openPhone(helga);
  await captureWith(adminPage, /applicants waiting$/, 'home-admin');
  await openLink(adminPage, 'admin');
  await captureWith(adminPage, 'Approve', 'admin');
  await adminPage.close();

  const page = await openPhone(maya);
  await captureWith(page, '2 offers', 'home');
  await getButton(page, /^Ride to Airport/).click();
  await captureWith(page, 'Your fuel share', 'request');
  await getButton(page, 'Back').click();
  await getButton(page, /2 offers, from/).click();
  await captureWith(page, 'Choose your driver', 'offers');

  await openLink(page, 'drive');
  await captureWith(page, 'Offer', 'drive');
  await openLink(page, 'history');
  await captureWith(page, 'Completed', 'history');
  await openLink(page, 'wallet');
  await captureWith(page, 'Statement', 'wallet');
  await openLink(page, 'profile');
  await captureWith(page, 'karma', 'profile');

  const ride = await createRide({ rider: maya, driver: jonas, status: 'driverArriving' });
  await openLink(page, `rides/${ride.id}/tracking`);
  await writePing(ride, { ...SAMPLE_WAYPOINTS.station, heading: 250 });
  await captureWith(page, /reaches you at/, 'tracking');
});
