import { SAMPLE_WAYPOINTS } from '../../dev/fakes/server/sample-waypoints';
import { updateDevState } from '../../dev/functions/dev-state';
import { addDriver, addMember, addRider } from '../../dev/seed/builders/communities';
import { createPastRide, createRide } from '../../dev/seed/builders/rides';
import { getLocalTime } from '../../dev/seed/builders/time';
import { PROFILES } from '../../dev/seed/profiles';
import { expect, test } from '../e2e/support/fixtures';
import { setLocationPermission } from '../e2e/support/location';
import { getButton } from '../e2e/support/locators';
import { openLink } from '../e2e/support/phone';
import { openRequestForm } from '../e2e/support/rides';
import { pressButton } from '../e2e/support/user-actions';
import { capture, captureWhenShown } from './support/capture';

const SMALL = { small: true };
const LONG_WAYPOINT = {
  ...SAMPLE_WAYPOINTS.shoppingCentre,
  address: 'Lindetalcenter, east entrance beside the multi-storey car park, Juri-Gagarin-Ring',
};

test('Home and Request ride for a new member', async ({ community, openPhone }) => {
  const rider = await addMember(community, PROFILES.maya);
  await rider.api.accounts.updateHome({ home: SAMPLE_WAYPOINTS.home });
  const page = await openPhone(rider);
  await expect(getButton(page, /^Ride to/).first()).toBeVisible();
  await captureWhenShown(page, 'Add a card', 'home-new-member', SMALL);

  await openRequestForm(page, 'Flughafen Trollenhagen');
  await captureWhenShown(page, 'Your fuel share', 'request-ride-no-card', SMALL);
  await pressButton(page, /^Note for your driver/);
  await captureWhenShown(page, 'Done', 'request-ride-note');
  await page.getByLabel('Your note').fill('Two suitcases');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await captureWhenShown(page, 'Discard your changes?', 'request-ride-discard');
  await pressButton(page, 'Discard');

  await openLink(page, 'drive');
  await captureWhenShown(page, 'No open requests', 'drive-empty');
});

test('Request ride', async ({ community, openPhone }) => {
  const page = await openPhone(await addRider(community));
  await pressButton(page, /^Request a ride/);
  await captureWhenShown(page, /^Choose both ends/, 'request-ride-no-destination');
  await pressButton(page, 'Back');

  await openRequestForm(page, 'Flughafen Trollenhagen');
  await captureWhenShown(page, 'Your fuel share', 'request-ride', SMALL);
  await pressButton(page, 'When, Now');
  await captureWhenShown(page, 'Pickup time', 'request-ride-time');
  await pressButton(page, 'Done');
  await page.context().setOffline(true);
  await captureWhenShown(page, /^You’re offline/, 'request-ride-offline');
  await page.context().setOffline(false);

  updateDevState({ routing: 'failing' });
  await pressButton(page, 'Increase seats');
  await captureWhenShown(page, 'Unavailable', 'request-ride-unavailable');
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
  await captureWhenShown(page, '2 offers', 'home', SMALL);
  await pressButton(page, 'Show more details');
  await capture(page, 'home-expanded');
  await pressButton(page, 'See all upcoming rides');
  await captureWhenShown(page, 'Riding and driving', 'upcoming-rides', SMALL);

  await openLink(page, `rides/${waitingRide.id}`);
  await captureWhenShown(page, 'Asking your neighbours', 'ride-waiting', SMALL);
  await openLink(page, `rides/${ride.id}`);
  await captureWhenShown(page, PROFILES.longName.name, 'ride-offers', SMALL);
  await pressButton(page, 'Accept Jonas’s offer');
  await captureWhenShown(page, 'Your driver', 'ride-matched', SMALL);
  await pressButton(page, 'Cancel ride');
  await captureWhenShown(page, 'Free to cancel', 'cancel-ride');
  await page.getByRole('radio', { name: 'Plans changed' }).click();
  await pressButton(page, 'Confirm cancellation');
  await captureWhenShown(page, 'Request again', 'ride-cancelled');

  await openLink(page, `rides/${pastRide.id}`);
  await captureWhenShown(page, 'Rate this ride', 'ride-completed');
  await openLink(page, `rides/${expiredRide.id}`);
  await captureWhenShown(page, 'Expired', 'ride-expired');
  await openLink(page, 'rides/missing');
  await captureWhenShown(page, 'This ride isn’t available', 'ride-missing');

  await openLink(
    page,
    `rides/${(await createRide({ rider, driver, status: 'driverArriving' })).id}`,
  );
  await captureWhenShown(page, 'Track your ride', 'ride-driver-arriving');
  await pressButton(page, 'Cancel ride');
  await captureWhenShown(page, /^Late cancellation fee/, 'cancel-ride-fee', SMALL);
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
  await captureWhenShown(page, 'Offer sent', 'drive', SMALL);
  await page.context().setOffline(true);
  await captureWhenShown(page, /^You’re offline/, 'drive-offline');
  await page.context().setOffline(false);
  await page.getByRole('tab', { name: 'My offers' }).click();
  await captureWhenShown(page, 'Confirmed', 'drive-offers');
  await openLink(page, `rides/${ride.id}`);
  await captureWhenShown(page, 'Your rider', 'ride-matched-driver');

  await captureWhenShown(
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
      await captureWhenShown(page, /^Your (driver|rider)$/, `ride-status-${status}-${party}`);
      await pressButton(page, 'Back');
    }
  }

  await setLocationPermission(pages.rider, 'denied');
  await pressButton(pages.rider, 'Show my position');
  await captureWhenShown(pages.rider, 'Open Settings', 'home-location-denied');
});
