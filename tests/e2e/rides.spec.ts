import { SAMPLE_WAYPOINTS } from '../../dev/fakes/server/sample-waypoints';
import { updateDevState } from '../../dev/functions/dev-state';
import { addDriver, addMember, addRider } from '../../dev/seed/builders/communities';
import { createRide } from '../../dev/seed/builders/rides';
import { PROFILES } from '../../dev/seed/profiles';
import { expect, test } from './support/fixtures';
import { getButton, getShownText } from './support/locators';
import { openRequestForm } from './support/rides';
import { pressButton } from './support/user-actions';

test('quotes 24.50 and a fuel share of 6.15 for 10 km, 20 min and one seat', async ({
  community,
  openPhone,
}) => {
  updateDevState({ routing: 'fake' });
  const page = await openPhone(await addRider(community));

  await openRequestForm(page, 'Flughafen Trollenhagen');

  await expect(getShownText(page, '10.0 km · 20 min')).toBeVisible();
  await expect(getShownText(page, '€24.50')).toBeVisible();
  await expect(getShownText(page, '€6.15')).toBeVisible();
});

test('quotes a fuel share of 9.20 for the same trip with three seats', async ({
  community,
  openPhone,
}) => {
  updateDevState({ routing: 'fake' });
  const page = await openPhone(await addRider(community));
  await openRequestForm(page, 'Flughafen Trollenhagen');

  await pressButton(page, 'Increase seats');
  await pressButton(page, 'Increase seats');

  await expect(getShownText(page, '€9.20')).toBeVisible();
});

test('matches the accepted offer and declines the other', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  const ride = await createRide({ rider, driver: await addDriver(community, PROFILES.jonas) });
  const driverPage = await openPhone(await addDriver(community, PROFILES.priya), { path: 'drive' });
  await pressButton(driverPage, /^Offer to drive Maya/);
  const riderPage = await openPhone(rider, { path: `rides/${ride.id}` });
  await expect(getButton(riderPage, 'Accept Priya’s offer')).toBeVisible();

  await pressButton(riderPage, 'Accept Jonas’s offer');

  await expect(getShownText(riderPage, 'Confirmed')).toBeVisible();
  await expect(getShownText(riderPage, PROFILES.jonas.vehicle.plate)).toBeVisible();
  await driverPage.getByRole('tab', { name: 'My offers' }).click();
  await expect(getShownText(driverPage, 'No longer needed')).toBeVisible();
});

test('disables the request under the offline banner until the phone reconnects', async ({
  community,
  openPhone,
}) => {
  const page = await openPhone(await addRider(community));
  await openRequestForm(page, 'Flughafen Trollenhagen');
  const submitButton = getButton(page, 'Ask my neighbours');
  await expect(submitButton).toBeEnabled();

  await page.context().setOffline(true);
  await expect(getShownText(page, /^You’re offline/)).toBeVisible();
  await expect(submitButton).toBeDisabled();

  await page.context().setOffline(false);
  await expect(submitButton).toBeEnabled();
});

test('keeps the request while the rider adds a card', async ({ community, openPhone }) => {
  updateDevState({ routing: 'fake' });
  const page = await openPhone(await addMember(community));
  await openRequestForm(page, 'Flughafen Trollenhagen');
  await pressButton(page, 'Increase seats');

  await pressButton(page, 'Add a card');
  await pressButton(page, /^Visa 4242/);

  await expect(getButton(page, 'Ask my neighbours')).toBeEnabled();
  await expect(getShownText(page, '€7.65')).toBeVisible();
});

test('books Walter-Karbe-Weg 1 to the airport on real roads, at about 10.7 km', async ({
  community,
  openPhone,
}) => {
  const page = await openPhone(await addRider(community));
  await openRequestForm(page, 'Flughafen Trollenhagen');
  await pressButton(page, /^Pickup:/);
  await page.getByLabel('Search for an address').fill(SAMPLE_WAYPOINTS.home.address);
  await getButton(page, /^Walter-Karbe-Weg 1\b/)
    .first()
    .click();

  await pressButton(page, 'Ask my neighbours');

  await expect(getShownText(page, 'Asking your neighbours')).toBeVisible();
  await expect(getShownText(page, 'Walter-Karbe-Weg 1')).toBeVisible();
  await expect(getShownText(page, /^10\.[5-9] km$/)).toBeVisible();
});

test('expands the sheet over the map on a drag, and collapses it on a tap', async ({
  community,
  openPhone,
}) => {
  const page = await openPhone(await addRider(community));
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(getButton(page, /^Ride to/).first()).toBeVisible();
  const handle = getButton(page, /^Show more/);
  const getHandleTop = async () => (await handle.boundingBox()).y;
  await handle.hover();
  const restingTop = await getHandleTop();

  await page.mouse.down();
  await page.mouse.move(160, restingTop - 40, { steps: 8 });
  await page.mouse.up();
  await expect.poll(getHandleTop).toBeLessThan(restingTop - 100);

  await handle.click();
  await expect.poll(getHandleTop).toBe(restingTop);
});
