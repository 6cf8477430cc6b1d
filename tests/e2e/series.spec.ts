import { DateTime } from 'luxon';

import { SAMPLE_WAYPOINTS } from '../../dev/fakes/server/sample-waypoints';
import { devClock } from '../../dev/functions/dev-clock';
import { addDriver, addRider } from '../../dev/seed/builders/communities';
import { createWeeklySeries } from '../../dev/seed/builders/series';
import { SAMPLE_TIME_ZONE } from '../../dev/seed/builders/time';
import { expect, test } from './support/fixtures';
import { getButton, getShownText } from './support/locators';
import { openRequestForm } from './support/rides';
import { pressButton } from './support/user-actions';

/** Sets the server's clock to noon on the coming Saturday, and returns the Monday after it. */
function startOnSaturday(): DateTime {
  const monday = DateTime.now().setZone(SAMPLE_TIME_ZONE).plus({ days: 9 }).startOf('week');
  devClock.setTime(monday.minus({ days: 2 }).set({ hour: 12 }).toMillis());
  return monday;
}

test('a weekly series on Mon and Wed has rides for 7 days, and cancelling one leaves the other', async ({
  community,
  openPhone,
}) => {
  const monday = startOnSaturday();
  const page = await openPhone(await addRider(community));
  await openRequestForm(page, 'Flughafen Trollenhagen');
  await page.getByRole('tab', { name: 'Weekly' }).click();
  await pressButton(page, /^Starting/);
  await page.getByTestId('date-time-input').fill(`${monday.toISODate()}T07:40`);
  await pressButton(page, 'Done');
  await page.getByRole('checkbox', { name: 'Wednesday' }).click();

  await pressButton(page, 'Ask my neighbours');

  await expect(getShownText(page, 'Mon, Wed at 07:40')).toBeVisible();
  await expect(getButton(page, /^Skip /)).toHaveCount(2);

  await getButton(page, /^Skip /)
    .first()
    .click();
  await pressButton(page, 'Skip this ride');

  await expect(getButton(page, new RegExp(`\\b${monday.day} .*07:40, Skipped$`))).toBeVisible();
  await expect(getButton(page, /07:40, No offers yet/)).toHaveCount(1);
});

test('one regular offer and one acceptance confirm each ride on the driver’s days', async ({
  community,
  openPhone,
}) => {
  startOnSaturday();
  const rider = await addRider(community);
  const seriesId = await createWeeklySeries(
    rider,
    { pickup: SAMPLE_WAYPOINTS.home, destination: SAMPLE_WAYPOINTS.school, seats: 1 },
    { weekdays: [1, 2, 3, 4, 5], timeOfDay: '07:40' },
  );
  const driverPage = await openPhone(await addDriver(community), { path: 'drive' });
  await pressButton(driverPage, 'Offer to drive Maya’s repeating ride');
  await driverPage.getByRole('checkbox', { name: 'Friday' }).click();
  await pressButton(driverPage, 'Offer every week');
  const riderPage = await openPhone(rider, { path: `series/${seriesId}` });

  await pressButton(riderPage, 'Accept Jonas as your regular driver');

  await expect(getButton(riderPage, /Confirmed · Jonas/)).toHaveCount(4);
  await expect(getButton(riderPage, /No offers yet/)).toHaveCount(1);
  await expect(getButton(driverPage, /^Skip /)).toHaveCount(4);
});
