import { SAMPLE_WAYPOINTS } from '../../dev/fakes/server/sample-waypoints';
import { addDriver, addRider } from '../../dev/seed/builders/communities';
import { createPastRide, createRide } from '../../dev/seed/builders/rides';
import { getLocalTime } from '../../dev/seed/builders/time';
import { PROFILES } from '../../dev/seed/profiles';
import { expect, test } from './support/fixtures';
import { getShownText } from './support/locators';
import { openLink } from './support/phone';
import { restartOffline, waitUntilStored } from './support/restart';
import { pressButton } from './support/user-actions';

test('delivers messages written offline once and in order, across a restart', async ({
  community,
  openPhone,
}) => {
  const [rider, driver] = [await addRider(community), await addDriver(community)];
  const path = `rides/${(await createRide({ rider, driver, status: 'matched' })).id}/chat`;
  const [page, driverPage] = [await openPhone(rider, { path }), await openPhone(driver, { path })];
  await waitUntilStored(page, driver.name);
  await page.context().setOffline(true);
  for (const body of ['First', 'Second']) {
    await page.getByLabel('Message Jonas').fill(body);
    await pressButton(page, 'Send');
  }

  const reconnect = await restartOffline(page);
  await openLink(page, path);
  await expect(page.getByText('Waiting to send')).toHaveCount(2);
  await reconnect();

  await expect(page.getByText(/Waiting to send|Sending|Not sent/)).toHaveCount(0);
  await expect(driverPage.getByRole('group', { name: /^Maya, / })).toHaveCount(2);
  const getTop = async (body) => (await getShownText(driverPage, body).boundingBox()).y;
  expect(await getTop('First')).toBeLessThan(await getTop('Second'));
});

test('keeps history and the active ride readable after an offline restart, then goes live', async ({
  community,
  openPhone,
}) => {
  const [rider, driver] = [await addRider(community), await addDriver(community)];
  const destination = SAMPLE_WAYPOINTS.station;
  await createPastRide({ rider, driver, destination, scheduledAt: getLocalTime(-2, '07:40') });
  const ride = await createRide({ rider, driver, status: 'driverArriving' });
  const page = await openPhone(rider, { path: 'history' });
  for (const text of [destination.address, ride.id, driver.name]) await waitUntilStored(page, text);

  const reconnect = await restartOffline(page);

  await page.getByRole('tab', { name: 'History' }).click();
  await expect(getShownText(page, /^You’re offline/)).toBeVisible();
  await expect(getShownText(page, destination.address)).toBeVisible();
  await page.getByTestId('active-ride-bar').click();
  await expect(getShownText(page, PROFILES.jonas.vehicle.plate)).toBeVisible();

  await driver.api.trips.markArrived({ rideId: ride.id });
  await reconnect();
  await expect(getShownText(page, /Jonas (has arrived|is here)/)).toBeVisible();
});
