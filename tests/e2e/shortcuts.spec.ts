import { approximateCoordinates } from '@liftgate/domain/geography';
import type { Page } from '@playwright/test';

import { SAMPLE_WAYPOINTS } from '../../dev/fakes/server/sample-waypoints';
import { getDevServices } from '../../dev/functions/dev-services';
import { addDriver, addRider } from '../../dev/seed/builders/communities';
import { createRide } from '../../dev/seed/builders/rides';
import { saveAddresses, saveCommute } from '../../dev/seed/builders/shortcuts';
import { getLocalTime } from '../../dev/seed/builders/time';
import { expect, test } from './support/fixtures';
import { getShownText } from './support/locators';
import { openLink } from './support/phone';
import { openRequestForm } from './support/rides';
import { pressButton } from './support/user-actions';

const { gate, home, school, station } = SAMPLE_WAYPOINTS;

/** Counts the taps and the typed fields that the page receives from now on. */
async function recordInput(page: Page) {
  const record = await page.evaluateHandle(() => {
    const events = { tapCount: 0, fields: new Set() };
    addEventListener('pointerdown', () => events.tapCount++, true);
    addEventListener('input', ({ target }) => events.fields.add(target), true);
    return events;
  });
  return () => record.evaluate(({ tapCount, fields }) => ({ tapCount, fieldCount: fields.size }));
}

test('requests a saved destination from Home in 2 taps', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  await saveAddresses(rider);
  const page = await openPhone(rider);
  const getInputCounts = await recordInput(page);

  await pressButton(page, /^Ride to School, /);
  await pressButton(page, 'Ask my neighbours');

  await expect(getShownText(page, 'Asking your neighbours')).toBeVisible();
  expect(await getInputCounts()).toEqual({ tapCount: 2, fieldCount: 0 });
});

test('requests a new destination from Home in 3 taps and one typed field', async ({
  community,
  openPhone,
}) => {
  const page = await openPhone(await addRider(community));
  const getInputCounts = await recordInput(page);

  await openRequestForm(page, 'Lindetalcenter');
  await pressButton(page, 'Ask my neighbours');

  await expect(getShownText(page, 'Asking your neighbours')).toBeVisible();
  expect(await getInputCounts()).toEqual({ tapCount: 3, fieldCount: 1 });
});

test('posts a cancelled request again in one tap', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  const ride = await createRide({ rider, status: 'cancelled' });
  const page = await openPhone(rider, { path: `rides/${ride.id}` });

  await pressButton(page, 'Request again');

  await expect(getShownText(page, 'Asking your neighbours')).toBeVisible();
});

test('matches a trusted driver’s offer with no answer from the rider', async ({
  community,
  openPhone,
}) => {
  const rider = await addRider(community);
  const driver = await addDriver(community);
  const ride = await createRide({ rider, scheduledAt: getLocalTime(1, '07:40') });
  const page = await openPhone(rider, { path: `members/${driver.id}` });
  await page.getByRole('switch', { name: 'Trust Jonas as a driver' }).click();
  const trust = getDevServices().database.doc(`trustedDrivers/${rider.id}_${driver.id}`);
  await expect.poll(async () => (await trust.get()).exists).toBe(true);
  await openLink(page, `rides/${ride.id}`);

  await driver.api.offers.offerRide({ rideId: ride.id });

  await expect(getShownText(page, 'Confirmed')).toBeVisible();
  await expect(getShownText(page, driver.vehicle.plate)).toBeVisible();
});

test('shows the minutes that the road router adds to a commute', async ({
  community,
  openPhone,
}) => {
  const driver = await addDriver(community);
  await saveCommute(driver, { origin: gate, destination: station });
  const ride = await createRide({
    rider: await addRider(community),
    pickup: home,
    destination: school,
    scheduledAt: getLocalTime(1, '07:40'),
  });
  const getMinutes = async (from, to) =>
    (await getDevServices().routing.getRoute(from, to)).durationMin;
  // The gate is within the approximation error of the pickup, so that leg adds nothing.
  const withRideMin =
    ride.durationMin + (await getMinutes(approximateCoordinates(school), station));
  const expectedDetourMin = Math.round(withRideMin - (await getMinutes(gate, station)));

  const page = await openPhone(driver, { path: 'drive' });

  expect(expectedDetourMin).toBeGreaterThan(0);
  await expect(getShownText(page, `+${expectedDetourMin} min`)).toBeVisible();
});
