import { readFile } from 'node:fs/promises';

import { CHARGE_RETRY_DELAY_MS } from '@liftgate/domain/payment-rules';
import { runJobs } from '@liftgate/functions/src/jobs/run-jobs';

import { TEST_CARDS } from '../../dev/fakes/server/test-cards';
import { devClock } from '../../dev/functions/dev-clock';
import { getDevServices } from '../../dev/functions/dev-services';
import { updateDevState } from '../../dev/functions/dev-state';
import { addDriver, addRider } from '../../dev/seed/builders/communities';
import { createRide } from '../../dev/seed/builders/rides';
import { expect, test } from './support/fixtures';
import { getButton, getShownText } from './support/locators';
import { openLink } from './support/phone';
import { pressButton } from './support/user-actions';

/** On the routing fake, each ride costs 6.15. */
async function addParties(community) {
  updateDevState({ routing: 'fake' });
  return { rider: await addRider(community), driver: await addDriver(community) };
}

async function rateFiveStars(page): Promise<void> {
  await page.getByRole('radio', { name: '5 stars' }).click();
  await pressButton(page, 'Send rating · +2 karma');
  await expect(getShownText(page, 'Thank you! +2 karma')).toBeVisible();
}

test('completing a ride charges the card, fills both wallets and gives the driver 10 karma', async ({
  community,
  openPhone,
}) => {
  const { rider, driver } = await addParties(community);
  const ride = await createRide({ rider, driver, status: 'inProgress' });
  const riderPage = await openPhone(rider, { path: 'wallet' });
  const driverPage = await openPhone(driver, { path: `rides/${ride.id}/tracking` });

  await pressButton(driverPage, 'Complete trip');

  await expect(getButton(riderPage, /^Rode with Jonas, .*−€6\.15, Paid$/)).toBeVisible();
  await openLink(driverPage, 'wallet');
  await expect(getButton(driverPage, /^Drove Maya, .*\+€6\.15, Paid$/)).toBeVisible();
  await expect(driverPage.getByTestId('monthly-earnings')).toHaveText('€6.15');
  await openLink(driverPage, 'karma');
  await expect(driverPage.getByTestId('karma-total')).toHaveText('10');
});

test('two five-star ratings update both averages and give each party 2 and 3 karma', async ({
  community,
  openPhone,
}) => {
  const { rider, driver } = await addParties(community);
  await createRide({ rider, driver, status: 'completed' });
  const riderPage = await openPhone(rider);
  const driverPage = await openPhone(driver);

  await rateFiveStars(riderPage);
  await rateFiveStars(driverPage);

  for (const [page, expectedKarma] of [
    [riderPage, '5'],
    [driverPage, '15'],
  ]) {
    await openLink(page, 'profile');
    await expect(getShownText(page, '5.0')).toBeVisible();
    await pressButton(page, /^Karma,/);
    await expect(page.getByTestId('karma-total')).toHaveText(expectedKarma);
    await expect(getButton(page, /^You rated a ride, .*\+2$/)).toBeVisible();
    await expect(getButton(page, /^You got five stars, .*\+3$/)).toBeVisible();
  }
});

test('a rider whose charge fails twice changes card and pays with Pay now', async ({
  community,
  openPhone,
}) => {
  const { rider, driver } = await addParties(community);
  await rider.api.payments.saveCard({ token: TEST_CARDS.declining.token });
  await createRide({ rider, driver, status: 'completed' });
  const page = await openPhone(rider, { path: 'wallet' });
  await expect(page.getByText(/Next try: /)).toBeVisible();
  devClock.advanceTime(CHARGE_RETRY_DELAY_MS);
  await runJobs(getDevServices());
  await expect(page.getByText(/Pay now to request more rides/)).toBeVisible();

  await pressButton(page, 'Change card');
  await pressButton(page, 'Replace card');
  await pressButton(page, /^Mastercard 4444/);
  await pressButton(page, 'Pay now');

  await expect(getButton(page, /^Rode with Jonas, .*−€6\.15, Paid$/)).toBeVisible();
  await expect(getButton(page, 'Pay now')).toBeHidden();
});

test('a direct payment is paid once the driver confirms it', async ({ community, openPhone }) => {
  updateDevState({ paymentMode: 'direct' });
  const { rider, driver } = await addParties(community);
  await createRide({ rider, driver, status: 'completed' });
  const riderPage = await openPhone(rider, { path: 'wallet' });
  await expect(riderPage.getByText('DE89 3704 0044 0532 0130 00')).toBeVisible();
  const driverPage = await openPhone(driver, { path: 'wallet' });

  await pressButton(driverPage, 'Mark as received');
  await pressButton(driverPage, 'Yes, I have it');

  await expect(getButton(riderPage, /^Rode with Jonas, .*−€6\.15, Paid$/)).toBeVisible();
});

test('a driver downloads a statement', async ({ community, openPhone }) => {
  const { rider, driver } = await addParties(community);
  await createRide({ rider, driver, status: 'completed' });
  const page = await openPhone(driver, { path: 'wallet' });
  const download = page.waitForEvent('download');

  await pressButton(page, 'Statement');
  await pressButton(page, 'This year');

  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toContain(',Fuel share,Maya Okafor,Paid,EUR,6.15,6.15,');
});
