import { SAMPLE_WAYPOINTS } from '../../dev/fakes/server/sample-waypoints';
import { addRider } from '../../dev/seed/builders/communities';
import { createRide } from '../../dev/seed/builders/rides';
import { expect, test } from '../e2e/support/fixtures';
import { getButton, getShownText } from '../e2e/support/locators';
import { openRequestForm } from '../e2e/support/rides';
import { pressButton } from '../e2e/support/user-actions';
import { capture } from './support/capture';

const LAKE = { lat: 53.51, lng: 13.22 };
const SEARCH_URL_PATTERN = '**/addresses.searchAddresses*';

test('address search', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  await createRide({ rider, destination: SAMPLE_WAYPOINTS.school });
  const page = await openPhone(rider);
  const searchField = page.getByLabel('Search for an address');

  await pressButton(page, 'Where to?');
  await expect(getShownText(page, 'Recent')).toBeVisible();
  await expect(getShownText(page, 'Flughafen Trollenhagen')).toBeVisible();
  await capture(page, 'address-suggestions', { small: true });

  await page.route(SEARCH_URL_PATTERN, () => {}, { times: 1 });
  await searchField.fill('dorf');
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await capture(page, 'address-loading');

  await searchField.fill('dorfstr 5');
  await expect(getShownText(page, 'Dorfstraße 5')).toBeVisible();
  await capture(page, 'address-results');

  await searchField.fill('school');
  await expect(getShownText(page, /^Überregionales/)).toBeVisible();
  await capture(page, 'address-results-long', { small: true });

  await searchField.fill('Brandenburger Tor, Berlin');
  await expect(getShownText(page, /^We cover Neubrandenburg/)).toBeVisible();
  await capture(page, 'address-no-match', { small: true });

  await page.route(SEARCH_URL_PATTERN, (route) => route.abort());
  await searchField.fill('station');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture(page, 'address-error');

  await page.context().setOffline(true);
  await searchField.fill('airport');
  await expect(getShownText(page, 'You’re offline')).toBeVisible();
  await capture(page, 'address-offline');
});

test('pickup on the map', async ({ community, openPhone }) => {
  const page = await openPhone(await addRider(community));
  const labelField = page.getByLabel('Name of this spot');
  await openRequestForm(page, 'Flughafen Trollenhagen');
  await pressButton(page, /^Pickup: /);

  await page.evaluate(() => globalThis.locationSimulator.setPermission('denied'));
  await pressButton(page, 'Use my location');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await capture(page, 'address-location-denied');

  await pressButton(page, 'Choose on map');
  await expect(labelField).not.toHaveValue('');
  await capture(page, 'address-map', { small: true });

  const initialLabel = await labelField.inputValue();
  await page.mouse.move(150, 300);
  await page.mouse.down();
  await page.mouse.move(260, 270, { steps: 4 });
  await page.mouse.up();
  await expect(labelField).toHaveValue(new RegExp(`^(?!${initialLabel}$).+`));
  await capture(page, 'address-map-moved');

  await pressButton(page, 'Back');
  await page.evaluate((position) => {
    globalThis.locationSimulator.setPermission('granted');
    globalThis.locationSimulator.setPosition(position);
  }, LAKE);
  await pressButton(page, 'Use my location');
  await expect(getShownText(page, /^We don’t know a street here/)).toBeVisible();
  await capture(page, 'address-map-no-street', { small: true });

  await labelField.fill('Boat');
  await pressButton(page, 'Confirm pickup');
  await expect(getShownText(page, 'Unavailable')).toBeVisible();
  await capture(page, 'address-off-road');
});
