import { SAMPLE_WAYPOINTS } from '../../dev/fakes/server/sample-waypoints';
import { getDevServices } from '../../dev/functions/dev-services';
import { addDriver, addRider } from '../../dev/seed/builders/communities';
import { createWeeklySeries, offerRegularDrive } from '../../dev/seed/builders/series';
import { getLocalDate } from '../../dev/seed/builders/time';
import { PROFILES } from '../../dev/seed/profiles';
import { expect, test } from '../e2e/support/fixtures';
import { getButton } from '../e2e/support/locators';
import { openLink } from '../e2e/support/phone';
import { openRequestForm } from '../e2e/support/rides';
import { pressButton } from '../e2e/support/user-actions';
import { captureScrolledTo } from './support/capture';

const SMALL = { small: true };
const TRIP = { pickup: SAMPLE_WAYPOINTS.home, destination: SAMPLE_WAYPOINTS.school, seats: 2 };
const SCHEDULE = { weekdays: [1, 2, 3, 4, 5], timeOfDay: '07:40' };

async function acceptRegularDriver(rider, driver, seriesId) {
  const offer = await getDevServices().database.doc(`seriesOffers/${seriesId}_${driver.id}`).get();
  const { createdAt } = offer.data();
  await rider.api.seriesOffers.acceptSeriesOffer({ seriesId, driverId: driver.id, createdAt });
}

test('requesting a series', async ({ community, openPhone }) => {
  const page = await openPhone(await addRider(community));
  await openRequestForm(page, 'Flughafen Trollenhagen');
  await captureScrolledTo(page, 'Your fuel share', 'series-request-once');
  await page.getByRole('tab', { name: 'Weekly' }).click();
  await page.getByRole('checkbox', { checked: false }).first().click();
  await captureScrolledTo(page, 'Until', 'series-request-weekly', SMALL);
  await pressButton(page, 'Back');

  await openLink(page, 'history');
  await page.getByRole('tab', { name: 'Repeating' }).click();
  await captureScrolledTo(page, 'No repeating rides', 'series-history-empty');
  await openLink(page, 'series/unknown');
  await captureScrolledTo(page, 'This repeating ride isn’t available', 'series-missing');
});

test('a series without a route', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  const seriesId = await createWeeklySeries(rider, TRIP, SCHEDULE);
  await getDevServices()
    .database.doc(`rideSeries/${seriesId}`)
    .update({ holdReason: 'pickupOffRoad' });
  const page = await openPhone(rider, { path: `series/${seriesId}` });
  await captureScrolledTo(page, 'No new rides for now', 'series-on-hold');
});

test('the rider’s series', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  const driver = await addDriver(community);
  const seriesId = await createWeeklySeries(rider, TRIP, SCHEDULE);
  const page = await openPhone(rider, { path: `series/${seriesId}` });
  await captureScrolledTo(page, 'No regular driver yet', 'series-new');

  await offerRegularDrive(driver, seriesId, [1, 2, 3]);
  await acceptRegularDriver(rider, driver, seriesId);
  await offerRegularDrive(await addDriver(community, PROFILES.longName), seriesId, [4, 5]);
  await captureScrolledTo(page, PROFILES.longName.name, 'series-offers', SMALL);
  await getButton(page, /^Skip /)
    .last()
    .click();
  await captureScrolledTo(page, 'Skip this ride?', 'series-skip');
  await pressButton(page, 'Skip this ride');
  await captureScrolledTo(page, 'End repeating ride', 'series-rides');

  await pressButton(page, /^Change time/);
  await pressButton(page, 'Increase seats');
  await captureScrolledTo(page, 'You’ll both need to agree again', 'series-change', SMALL);
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await pressButton(page, /^Pause for a while/);
  await captureScrolledTo(page, 'Pause rides', 'series-pause');
  await pressButton(page, 'Back');

  await getButton(page, /Confirmed · Jonas/)
    .first()
    .click();
  await captureScrolledTo(page, 'Part of a repeating ride', 'series-occurrence');
  await pressButton(page, /^Part of a repeating ride/);

  await getDevServices().database.doc(`paymentAccounts/${rider.id}`).update({ card: null });
  await rider.api.series.pauseSeries({
    seriesId,
    startDate: getLocalDate(22),
    endDate: getLocalDate(26),
  });
  await captureScrolledTo(page, 'On hold', 'series-on-hold');
  await pressButton(page, 'End repeating ride');
  await captureScrolledTo(page, 'End this repeating ride?', 'series-end');
  await pressButton(page, /^End, but keep/);
  await captureScrolledTo(page, 'Ended', 'series-ended');

  await openLink(page, 'history');
  await page.getByRole('tab', { name: 'Repeating' }).click();
  await captureScrolledTo(page, 'Mon–Fri at 07:40', 'series-history');
});

test('the driver’s series', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  const driver = await addDriver(community);
  const seriesId = await createWeeklySeries(rider, TRIP, SCHEDULE);
  const page = await openPhone(driver, { path: 'drive' });
  await captureScrolledTo(page, PROFILES.maya.name, 'series-drive-request');
  await pressButton(page, 'Offer to drive Maya’s repeating ride');
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await captureScrolledTo(page, 'Drive every week', 'series-drive-offer', SMALL);
  await pressButton(page, 'Offer every week');
  await captureScrolledTo(page, 'Withdraw regular offer', 'series-drive-pending');

  await acceptRegularDriver(rider, driver, seriesId);
  await expect(getButton(page, /^Skip /).nth(2)).toBeVisible();
  await captureScrolledTo(page, 'Regular driver', 'series-drive-arrangement');

  await rider.api.series.changeSeries({
    ...SCHEDULE,
    seriesId,
    pattern: 'weekly',
    timeOfDay: '08:15',
    seats: TRIP.seats,
    fromDate: getLocalDate(1),
    expectedContributionMinor: (await rider.api.rides.getQuote(TRIP)).contributionMinor,
  });
  await captureScrolledTo(page, 'This ride has changed', 'series-drive-changed');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'My offers' }).click();
  await captureScrolledTo(page, 'Agree again', 'series-drive-offers');
  await openLink(page, 'series/unknown/drive');
  await captureScrolledTo(page, 'No driver needed right now', 'series-drive-empty');
});
