import { SAMPLE_WAYPOINTS } from '../../dev/fakes/server/sample-waypoints';
import { createRide } from '../../dev/seed/builders/rides';
import { seedCommunity } from '../../dev/seed/seed';
import { test } from '../e2e/support/fixtures';
import { openLink } from '../e2e/support/phone';
import { pressButton } from '../e2e/support/user-actions';
import { captureWhenShown } from './support/capture';
import { writePing } from './support/pings';

async function captureSample(page, text, name) {
  await captureWhenShown(page, text, `sample-${name}`, { small: true });
}

// The README's pictures come from this scenario.
test('a community with five months of history', async ({ openPhone }) => {
  const { helga, maya, jonas } = await seedCommunity();

  const adminPage = await openPhone(helga);
  await captureSample(adminPage, /applicants waiting$/, 'home-admin');
  await openLink(adminPage, 'admin');
  await captureSample(adminPage, 'Approve', 'admin');
  await adminPage.close();

  const page = await openPhone(maya);
  await captureSample(page, '2 offers', 'home');
  await pressButton(page, /^Ride to Airport/);
  await captureSample(page, 'Your fuel share', 'request');
  await pressButton(page, 'Back');
  await pressButton(page, /2 offers, from/);
  await captureSample(page, 'Choose your driver', 'offers');

  await openLink(page, 'drive');
  await captureSample(page, 'Offer', 'drive');
  await openLink(page, 'history');
  await captureSample(page, 'Completed', 'history');
  await openLink(page, 'wallet');
  await captureSample(page, 'Statement', 'wallet');
  await openLink(page, 'profile');
  await captureSample(page, 'karma', 'profile');

  const ride = await createRide({ rider: maya, driver: jonas, status: 'driverArriving' });
  await openLink(page, `rides/${ride.id}/tracking`);
  await writePing(ride, { ...SAMPLE_WAYPOINTS.station, heading: 250 });
  await captureSample(page, /reaches you at/, 'tracking');
});
