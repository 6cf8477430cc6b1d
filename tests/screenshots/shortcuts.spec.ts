import { SAMPLE_WAYPOINTS } from '../../dev/fakes/server/sample-waypoints';
import { addDriver, addRider } from '../../dev/seed/builders/communities';
import { createPastRide, createRide } from '../../dev/seed/builders/rides';
import { saveAddresses, trustDriver } from '../../dev/seed/builders/shortcuts';
import { getLocalTime } from '../../dev/seed/builders/time';
import { PROFILES } from '../../dev/seed/profiles';
import { expect, test } from '../e2e/support/fixtures';
import { getButton, getShownText } from '../e2e/support/locators';
import { openLink } from '../e2e/support/phone';
import { pressButton } from '../e2e/support/user-actions';
import { capture, captureScrolledTo } from './support/capture';

const SMALL = { small: true };

async function pickAddress(page, address) {
  await page.getByLabel('Search for an address').fill(address);
  await getButton(page, new RegExp(`^${address}`))
    .first()
    .click();
}

test('saved addresses', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  const page = await openPhone(rider, { path: 'saved-places' });
  await captureScrolledTo(page, 'No saved places yet', 'saved-addresses-empty');

  await saveAddresses(rider);
  await pressButton(page, 'Back');
  await expect(getButton(page, /^Ride to School, /)).toBeVisible();
  await capture(page, 'home-saved-addresses');
  await pressButton(page, 'Add a place');
  await pickAddress(page, 'Lindetalcenter');
  await page.getByRole('radio', { name: 'Shops' }).click();
  await captureScrolledTo(page, 'Save this place', 'saved-address-new', SMALL);
  await pressButton(page, 'Save place');
  await pressButton(page, 'Where to?');
  await captureScrolledTo(page, 'Saved', 'address-search-saved');
  await pressButton(page, 'Back');

  await openLink(page, 'saved-places');
  await captureScrolledTo(page, /^These appear on Home/, 'saved-addresses');
  await pressButton(page, /^Shops, /);
  await page.context().setOffline(true);
  await captureScrolledTo(page, /^You’re offline/, 'saved-address-edit-offline');
  await page.context().setOffline(false);
});

test('trusted drivers', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  const driver = await addDriver(community);
  const ride = await createPastRide({ rider, driver, scheduledAt: getLocalTime(-1, '07:40') });
  const page = await openPhone(rider, { path: 'trusted-drivers' });
  await captureScrolledTo(page, 'No trusted drivers yet', 'trusted-drivers-empty');

  await openLink(page, `rides/${ride.id}`);
  await captureScrolledTo(page, 'Add return trip', 'ride-rebooking');
  await pressButton(page, 'Rate this ride');
  await page.getByRole('radio', { name: /^5/ }).click();
  await captureScrolledTo(page, 'Trust Jonas as a driver', 'rate-trust');
  await page.getByRole('switch', { name: 'Trust Jonas as a driver' }).click();

  await openLink(page, `members/${driver.id}`);
  await captureScrolledTo(page, 'Trust Jonas with children', 'member-trusted', SMALL);
  await trustDriver(rider, await addDriver(community, PROFILES.longName), true);
  await openLink(page, 'trusted-drivers');
  await captureScrolledTo(page, PROFILES.longName.name, 'trusted-drivers', SMALL);
  await openLink(page, 'profile');
  await captureScrolledTo(page, 'Going my way', 'profile-shortcuts');
});

test('rebooking', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  const driver = await addDriver(community);
  await createPastRide({ rider, driver, scheduledAt: getLocalTime(-1, '07:40') });
  const ride = await createRide({ rider, status: 'cancelled' });
  const page = await openPhone(rider, { path: `rides/${ride.id}` });
  await captureScrolledTo(page, 'Request again', 'ride-request-again');

  await openLink(page, 'history');
  await captureScrolledTo(page, 'Book again', 'history-book-again', SMALL);
});

test('commutes', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  const daysToMonday = 8 - new Date(getLocalTime(0, '12:00')).getUTCDay();
  await createRide({ rider, scheduledAt: getLocalTime(daysToMonday, '08:10') });
  await createRide({
    rider,
    destination: SAMPLE_WAYPOINTS.airport,
    scheduledAt: getLocalTime(daysToMonday, '07:30'),
  });
  const page = await openPhone(await addDriver(community), { path: 'drive' });
  await captureScrolledTo(page, 'See who’s going your way', 'drive-no-commute');
  await pressButton(page, 'See who’s going your way');
  await captureScrolledTo(page, 'Where do you drive anyway?', 'commutes-empty');

  await pressButton(page, 'Add a commute');
  await pressButton(page, 'Save commute');
  await captureScrolledTo(page, /^Choose where you start/, 'commute-invalid', SMALL);
  await pressButton(page, 'Destination: Where to?');
  await pickAddress(page, 'Lindetalcenter');
  await pressButton(page, 'Save commute');
  await captureScrolledTo(page, 'Add the way back', 'commutes', SMALL);
  await pressButton(page, /^Edit your commute, /);
  await captureScrolledTo(page, 'Remove commute', 'commute-edit');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Least detour' }).click();
  await expect(getShownText(page, 'On your way')).toBeVisible();
  await capture(page, 'drive-detours', SMALL);
});
