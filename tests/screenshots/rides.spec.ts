import { SAMPLE_WAYPOINTS } from '../../dev/fakes/server/sample-waypoints';
import { updateDevState } from '../../dev/functions/dev-state';
import { addDriver, addMember, addRider } from '../../dev/seed/builders/communities';
import { createPastRide, createRide } from '../../dev/seed/builders/rides';
import { getLocalTime } from '../../dev/seed/builders/time';
import { PROFILES } from '../../dev/seed/profiles';
import { expect, test } from '../e2e/support/fixtures';
import { setLocationPermission } from '../e2e/support/location';
import { openLink } from '../e2e/support/phone';
import { getButton, getShownText, openRequestForm } from '../e2e/support/rides';
import { capture } from './support/capture';

const SMALL = { small: true };
const LONG_WAYPOINT = {
  ...SAMPLE_WAYPOINTS.shoppingCentre,
  address: 'Lindetalcenter, east entrance beside the multi-storey car park, Juri-Gagarin-Ring',
};

async function captureWith(page, text, name, options?) {
  await expect(getShownText(page, text)).toBeVisible();
  await capture(page, name, options);
}

test('Home and Request ride for a new member', async ({ community, openPhone }) => {
  const rider = await addMember(community, PROFILES.maya);
  await rider.api.accounts.updateHome({ home: SAMPLE_WAYPOINTS.home });
  const page = await openPhone(rider);
  await expect(getButton(page, /^Ride to/).first()).toBeVisible();
  await captureWith(page, 'Add a card', 'home-new-member', SMALL);

  await openRequestForm(page, 'Flughafen Trollenhagen');
  await captureWith(page, 'Your fuel share', 'request-ride-no-card', SMALL);
  await getButton(page, /^Note for your driver/).click();
  await captureWith(page, 'Done', 'request-ride-note');
  await page.getByLabel('Your note').fill('Two suitcases');
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await captureWith(page, 'Discard your changes?', 'request-ride-discard');
  await getButton(page, 'Discard').click();

  await openLink(page, 'drive');
  await captureWith(page, 'No open requests', 'drive-empty');
});

test('Request ride', async ({ community, openPhone }) => {
  const page = await openPhone(await addRider(community));
  await getButton(page, /^Request a ride/).click();
  await captureWith(page, /^Choose both ends/, 'request-ride-no-destination');
  await getButton(page, 'Back').click();

  await openRequestForm(page, 'Flughafen Trollenhagen');
  await captureWith(page, 'Your fuel share', 'request-ride', SMALL);
  await getButton(page, 'When, Now').click();
  await captureWith(page, 'Pickup time', 'request-ride-time');
  await getButton(page, 'Done').click();
  await page.context().setOffline(true);
  await captureWith(page, /^You’re offline/, 'request-ride-offline');
  await page.context().setOffline(false);

  updateDevState({ routing: 'failing' });
  await getButton(page, 'Increase seats').click();
  await captureWith(page, 'Unavailable', 'request-ride-unavailable');
});

test('the rider’s rides', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  await rider.api.accounts.updateHome({ home: SAMPLE_WAYPOINTS.home });
  const driver = await addDriver(community);
  const otherDriver = await addDriver(community, PROFILES.longName);
  const pastRide = await createPastRide({ rider, driver, scheduledAt: getLocalTime(-1, '07:40') });
  const expiredRide = await createRide({ rider, status: 'expired' });
  const ride = await createRide({ rider, driver, seats: 2, scheduledAt: getLocalTime(1, '07:40') });
  await otherDriver.api.offers.offerRide({ rideId: ride.id });
  const waitingRide = await createRide({
    rider,
    destination: LONG_WAYPOINT,
    scheduledAt: getLocalTime(3, '17:30'),
  });

  const page = await openPhone(rider);
  await expect(getButton(page, /^Ride to/).first()).toBeVisible();
  await captureWith(page, '2 offers', 'home', SMALL);
  await getButton(page, 'Show more details').click();
  await capture(page, 'home-expanded');
  await getButton(page, 'See all upcoming rides').click();
  await captureWith(page, 'Riding and driving', 'upcoming-rides');

  await openLink(page, `rides/${waitingRide.id}`);
  await captureWith(page, 'Asking your neighbours', 'ride-waiting', SMALL);
  await openLink(page, `rides/${ride.id}`);
  await captureWith(page, PROFILES.longName.name, 'ride-offers', SMALL);
  await getButton(page, 'Accept Jonas’s offer').click();
  await captureWith(page, 'Your driver', 'ride-matched', SMALL);
  await getButton(page, 'Cancel ride').click();
  await captureWith(page, 'Free to cancel', 'cancel-ride');
  await page.getByRole('radio', { name: 'Plans changed' }).click();
  await getButton(page, 'Confirm cancellation').click();
  await captureWith(page, 'Request again', 'ride-cancelled');

  await openLink(page, `rides/${pastRide.id}`);
  await captureWith(page, 'Rate this ride', 'ride-completed');
  await openLink(page, `rides/${expiredRide.id}`);
  await captureWith(page, 'Expired', 'ride-expired');
  await openLink(page, 'rides/missing');
  await captureWith(page, 'This ride isn’t available', 'ride-missing');

  await openLink(
    page,
    `rides/${(await createRide({ rider, driver, status: 'driverArriving' })).id}`,
  );
  await captureWith(page, 'Track your ride', 'ride-driver-arriving');
  await getButton(page, 'Cancel ride').click();
  await captureWith(page, /^Late cancellation fee/, 'cancel-ride-fee', SMALL);
});

test('the driver’s rides', async ({ community, openPhone }) => {
  const driver = await addDriver(community);
  const rider = await addRider(community);
  const otherRider = await addRider(community, PROFILES.longName);
  await createRide({
    rider: otherRider,
    destination: LONG_WAYPOINT,
    scheduledAt: getLocalTime(1, '05:30'),
  });
  await createRide({ rider, driver, seats: 2, scheduledAt: getLocalTime(1, '07:40') });
  const scheduledAt = getLocalTime(2, '08:00');
  const note = 'Two children and a booster seat.';
  const ride = await createRide({ rider, driver, status: 'matched', seats: 3, scheduledAt, note });

  const page = await openPhone(driver, { path: 'drive' });
  await captureWith(page, 'Offer sent', 'drive', SMALL);
  await page.context().setOffline(true);
  await captureWith(page, /^You’re offline/, 'drive-offline');
  await page.context().setOffline(false);
  await page.getByRole('tab', { name: 'My offers' }).click();
  await captureWith(page, 'Confirmed', 'drive-offers');
  await openLink(page, `rides/${ride.id}`);
  await captureWith(page, 'Your rider', 'ride-matched-driver');

  await captureWith(
    await openPhone(await addMember(community), { path: 'drive' }),
    'Add vehicle',
    'drive-not-ready',
  );
});

test('the later statuses of a ride, for each party', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  const driver = await addDriver(community);
  const pages = { rider: await openPhone(rider), driver: await openPhone(driver) };

  for (const status of ['completed', 'cancelled', 'inProgress'] as const) {
    const ride = await createRide({ rider, driver, status });
    for (const [party, page] of Object.entries(pages)) {
      await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
      await openLink(page, `rides/${ride.id}`);
      await captureWith(page, /^Your (driver|rider)$/, `ride-status-${status}-${party}`);
      await getButton(page, 'Back').click();
    }
  }

  await setLocationPermission(pages.rider, 'denied');
  await getButton(pages.rider, 'Show my position').click();
  await captureWith(pages.rider, 'Open Settings', 'home-location-denied');
});
